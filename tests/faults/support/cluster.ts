import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { scratchFolder } from '../../support/database';

const output = (file, args, options?) => execFileSync(file, args, { encoding: 'utf8', ...options }).trim();

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
const owner = () =>
  process.getuid() === 0
    ? { uid: Number(output('id', ['-u', 'postgres'])), gid: Number(output('id', ['-g', 'postgres'])) }
    : { uid: process.getuid(), gid: process.getgid() };

/** A PostgreSQL server for one test, with the default settings, so commits are synced. */
export async function openCluster() {
  const folder = scratchFolder();
  const { uid, gid } = owner();
  chownSync(folder.path, uid, gid);
  const programs = output('pg_config', ['--bindir']);
  const run = (program, ...args) =>
    output(join(programs, program), ['--pgdata', 'data', ...args], { cwd: folder.path, uid, gid });
  const port = await freePort();
  let isRunning = false;

  const cluster = {
    port,
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start() {
      run('pg_ctl', 'start', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder.path}`);
      isRunning = true;
    },
    /** `fast` is an orderly stop, and `immediate` a crash. */
    stop(mode) {
      run('pg_ctl', 'stop', '--mode', mode);
      isRunning = false;
    },
  };
  onTestFinished(() => {
    if (isRunning) cluster.stop('immediate');
    folder.remove();
  });
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  cluster.start();
  return cluster;
}
