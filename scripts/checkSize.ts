// Exports the Android and iOS bundles, which proves that they compile for Hermes, and holds the app to
// its size budget. It reads the web build that is there.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { expoExport } from './expoExport';

/** The same measures of the model app, `octapf/matchpoint`. */
const MODEL_BYTES = { android: 7_792_209, web: 1_202_212 };
const BUDGET = 0.5;

function scriptsOf(folder: string, platform: string): Buffer[] {
  const scripts = join(folder, '_expo/static/js', platform);
  return readdirSync(scripts)
    .filter((name) => /\.(js|hbc)$/.test(name))
    .map((name) => readFileSync(join(scripts, name)));
}

const totalBytes = (files: Buffer[]): number => files.reduce((sum, file) => sum + file.length, 0);

function bytecodeBytes(platform: 'android' | 'ios'): number {
  const folder = mkdtempSync(join(tmpdir(), 'volleyrank-'));
  expoExport(platform, folder);
  const bytes = totalBytes(scriptsOf(folder, platform));
  rmSync(folder, { recursive: true });
  return bytes;
}

function report(name: string, bytes: number, modelBytes: number): void {
  console.log(`${name}: ${bytes} bytes, ${((100 * bytes) / modelBytes).toFixed(1)}% of the model app`);
  if (bytes > modelBytes * BUDGET) process.exitCode = 1;
}

const [android, ios] = [bytecodeBytes('android'), bytecodeBytes('ios')];
console.log(`iOS bytecode: ${ios} bytes`);
report('Android bytecode', android, MODEL_BYTES.android);
report(
  'Gzipped web script',
  totalBytes(scriptsOf('dist/web', 'web').map((script) => gzipSync(script))),
  MODEL_BYTES.web,
);
