#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { errorCode } from '@/server/db/engine';

import { run } from './program';

// `volleyrank rankings | head` closes the pipe early, which is no fault.
process.stdout.on('error', (error) => {
  if (errorCode(error) !== 'EPIPE') throw error;
});

void run(process.argv.slice(2), {
  env: process.env,
  language: new Intl.Locale(new Intl.NumberFormat().resolvedOptions().locale).language === 'ko' ? 'ko' : 'en',
  stdout: process.stdout,
  stderr: process.stderr,
  // Worked out here, since only this file lies at the same depth in `cli/` and in the bundle in `dist/`.
  webRoot: fileURLToPath(new URL('../dist/web', import.meta.url)),
}).then((code) => (process.exitCode = code));
