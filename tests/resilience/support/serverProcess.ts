import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished } from 'vitest';

import { apiClient } from '../../support/client';

export const FROM_SOURCE = ['--import', 'tsx', 'tests/resilience/support/fromSource.ts'];

/**
 * `volleyrank serve` as a process of its own, which ends with the test at the latest. `command` is
 * what follows `node`. The address is known once `ready` has resolved.
 */
export function spawnServer(command, env) {
  const child = spawn(process.execPath, [...command, 'serve'], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const exited = once(child, 'close').then(([code, signal]) => code ?? signal);
  const server = {
    pid: child.pid,
    url: undefined,
    output: '',
    /** The exit code, or the signal that ended it. */
    exited,
    as: (person?) => apiClient(() => server.url, person?.token),
    signal: (name) => void child.kill(name),
    kill() {
      child.kill('SIGKILL');
      return exited;
    },
    ready: new Promise((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text) => {
          server.output += text;
          server.url ??= /serving at (http:\S+)\n/.exec(server.output)?.[1];
          if (server.url) resolve(server);
        });
      }
      exited.then((how) => reject(new Error(`The server ended (${how}):\n${server.output}`)));
    }),
  };
  // A server that is killed as it starts has nobody waiting for it.
  server.ready.catch(() => undefined);
  onTestFinished(server.kill);
  return server;
}
