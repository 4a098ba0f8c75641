import { run } from '@/cli/program';

// The command's own entry awaits at its top level, which tsx cannot run in a CommonJS package.
void run(process.argv.slice(2), process).then((code) => (process.exitCode = code));
