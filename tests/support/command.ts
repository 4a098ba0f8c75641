import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, vi } from 'vitest';

import { run } from '@/cli/program';
import { newId } from '@/server/util/ids';

import { scratchDatabase, scratchFolder } from './database';

/** Runs `volleyrank` in this process, with these settings and no others. */
export async function volleyrank(env, ...args) {
  const printed = { out: '', err: '' };
  const into = (stream) => ({ write: (text) => (printed[stream] += text) });
  const language = env.LANG?.startsWith('ko') ? 'ko' : 'en';
  const code = await run(args, { env, language, stdout: into('out'), stderr: into('err') });
  return { code, ...printed };
}

/** What a command that fails in one line, with no stack trace, looks like. */
export const failsWith = (words) => ({
  code: 1,
  out: '',
  err: expect.toSatisfy(
    (err) => err.includes(words) && err.trim().split('\n').length === 1,
    `one line with: ${words}`,
  ),
});

/** A folder that lasts for one test. */
export function testFolder() {
  const folder = scratchFolder();
  onTestFinished(folder.remove);
  return folder.path;
}

/** An operator's terminal for one test: on the database that `env` names, or else on an empty one. */
export async function openTerminal({ env = undefined, postgres = undefined } = {}) {
  if (!env) {
    const scratch = await scratchDatabase({ postgres });
    onTestFinished(scratch.remove);
    env = scratch.env;
  }
  const folder = testFolder();
  const terminal = {
    env,
    folder,
    run: (...args) => volleyrank(env, ...args),
    /** Imports files given as text or bytes. Their names are `teams.csv` and `matches.csv` in messages. */
    async import(files, ...options) {
      const prefix = join(folder, newId());
      const args = Object.entries(files).flatMap(([kind, content]) => {
        writeFileSync(`${prefix}${kind}.csv`, content);
        return [`--${kind}`, `${prefix}${kind}.csv`];
      });
      const result = await terminal.run('import', ...args, ...options);
      return { ...result, out: result.out.replaceAll(prefix, ''), err: result.err.replaceAll(prefix, '') };
    },
    /** The rows that `rankings` prints, each as its cells. */
    async table(...args) {
      const { out, err } = await terminal.run('rankings', ...args);
      expect(err).toBe('');
      return out
        .trim()
        .split('\n')
        .slice(2)
        .map((line) => line.trim().split(/ {2,}/));
    },
  };
  return terminal;
}

/** Runs `volleyrank` as a process of its own, which ends with the test. */
export function spawnVolleyrank(env, ...args) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'cli/main.ts', ...args], { env });
  const exited = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const stop = () => (child.kill(), exited);
  onTestFinished(stop);
  return {
    exited,
    stop,
    output: () => output,
    /** Waits for output that matches, and gives the pattern's group. */
    printed: (pattern) =>
      vi.waitFor(() => (expect(output).toMatch(pattern), pattern.exec(output)[1]), { timeout: 50_000 }),
  };
}
