import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';

import { MINUTE, toIso } from '@/domain/koreaTime';
import { sqliteFile } from '@/server/db/sqlite';
import { digest } from '@/server/util/ids';

import { openWorld, refused } from '../support/openWorld';
import { RELEASED_AT, releasedWorld } from '../support/released';
import { answerCode } from '../support/signIn';

it('carries a code on its way, wrong tries and a lock over from format 1', async () => {
  const { options, remove } = releasedWorld();
  onTestFinished(remove);
  const soon = toIso(Date.parse(RELEASED_AT) + 10 * MINUTE);
  const old = new Sqlite(sqliteFile(options.env.DATA_DIR));
  const addCode = old.prepare('insert into signInCodes values (?, ?, ?, ?, ?)');
  addCode.run('player1@example.com', digest('player1@example.com 123456'), soon, 0, null);
  addCode.run('clumsy@example.com', null, soon, 4, null);
  addCode.run('locked@example.com', null, RELEASED_AT, 5, soon);
  old.close();

  const world = await openWorld(options);
  expect((await answerCode(world, 'player1@example.com', '123456')).status).toBe(200);
  for (const contact of ['clumsy@example.com', 'locked@example.com'])
    expect(await answerCode(world, contact, '000000')).toMatchObject(refused(429, 'locked'));
});
