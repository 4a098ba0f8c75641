import fc from 'fast-check';

fc.configureGlobal({ seed: 20250301, numRuns: 200 });
