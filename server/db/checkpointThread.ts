import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

/** Inline, because the source and the bundle would keep a script of its own at different paths. */
const SCRIPT = `
  const { driver, file } = require('node:worker_threads').workerData;
  const connection = new (require(driver))(file, { fileMustExist: true });
  connection.pragma('synchronous = FULL');
  connection.pragma('wal_checkpoint');
  connection.close();`;

/** Copies a SQLite file's write-ahead log into it on another thread, while this one serves requests. */
export async function checkpointOnThread(file: string): Promise<void> {
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  await once(new Worker(SCRIPT, { eval: true, execArgv: [], workerData: { driver, file } }), 'exit');
}
