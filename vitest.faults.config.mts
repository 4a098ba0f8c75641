import { defineConfig } from 'vitest/config';

import usual from './vitest.config.mts';

/** The fault run: see docs/reliability.md. One test at a time, since they measure time and memory. */
export default defineConfig({
  ...usual,
  test: {
    ...usual.test,
    include: ['tests/faults/*.fault.ts'],
    fileParallelism: false,
    reporters: ['verbose'],
    testTimeout: 120_000,
  },
});
