import { rmSync } from 'node:fs';

import { buildSync } from 'esbuild';

rmSync('dist/chunks', { recursive: true, force: true });

// Split, so that each command loads only the libraries it uses.
buildSync({
  entryPoints: { volleyrank: 'cli/main.ts' },
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  chunkNames: 'chunks/[name]-[hash]',
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
});
