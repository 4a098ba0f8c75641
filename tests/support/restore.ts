import { copyFileSync } from 'node:fs';

import { MINUTE } from '@/domain/koreaTime';
import { sqliteFile } from '@/server/db/sqlite';

/** Copies a world's SQLite database. The function that it gives puts the copy back, a minute later. */
export async function backUp(world) {
  const file = sqliteFile(world.env.DATA_DIR);
  async function whileStopped(from, to) {
    await world.stop();
    copyFileSync(from, to);
    world.skip(MINUTE);
    await world.start();
  }
  await whileStopped(file, `${file}.copy`);
  return () => whileStopped(`${file}.copy`, file);
}
