import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it, onTestFinished } from 'vitest';

import { swapSides } from '@/domain/sets';
import { Database, engineFor } from '@/server/db/database';
import { generateLeague, storeLeague } from '@/server/demo/league';
import { verifyLedger } from '@/server/record/verify';
import { digest } from '@/server/util/ids';

import { DATABASES, openLeague, report, timed } from './support/product';
import { seededDice } from '../resilience/support/dice';
import { apiClient } from '../support/client';

const KILLS = Number(process.env.FAULT_KILLS ?? 10);
/** Every table that a repair writes to. */
const TABLES = ['matches', 'repairs', 'ledger', 'adjustments', 'teams', 'auditLog', 'idempotencyKeys'];
const reason = '기록 오류';

async function fingerprint(db) {
  const tables = await Promise.all(TABLES.map((table) => db.selectFrom(table).selectAll().execute()));
  return digest(
    tables
      .flat()
      .map((row) => JSON.stringify(row))
      .sort()
      .join(),
  );
}

it.each(DATABASES)(
  `leaves a repair wholly done or wholly undone through ${KILLS} SIGKILLs on %s`,
  { timeout: 60_000 + KILLS * 15_000 },
  async (engineName) => {
    const league = await openLeague(engineName);
    const curator = league.teams[0].manager;
    const database = await Database.open(engineFor(league.env));
    onTestFinished(() => database.close());
    const season = generateLeague({ seed: 1, teams: 200, results: 3000, now: Date.now() });
    const teamIds = await database.write(async (tx) => {
      await tx.db.updateTable('users').set({ role: 'curator' }).where('id', '=', curator.id).execute();
      return storeLeague(tx, season);
    });

    /** In turn a correction, a void of the match just corrected, and a removal with all of a team's matches. */
    const repairOf = (number) =>
      [
        [`/matches/m${number + 1}/correct`, { reason, sets: swapSides(season.matches[number].sets) }],
        [`/matches/m${number}/void`, { reason }],
        [`/teams/${teamIds[number]}/remove`, { reason, voidMatches: true }],
      ][number % 3];
    const { below } = seededDice('repairs');
    const outcomes = { done: 0, undone: 0 };
    const took = [100, 100, 100];

    let server = await league.serve().ready;
    for (let number = 0; number < KILLS; number += 1) {
      const request = ['POST', ...repairOf(number), { 'idempotency-key': randomUUID() }];
      const send = () => apiClient(() => server.url, curator.token).call(...request);
      const before = await fingerprint(database.db);

      const sent = send().catch(() => undefined);
      await sleep(below(Math.ceil(1.5 * took[number % 3])));
      await server.kill();
      const wasAnswered = Boolean(await sent);
      // Takes the write lock, so the dead server's transaction has ended one way or the other.
      const after = await database.write(({ db }) => fingerprint(db));
      expect((await verifyLedger(database.db)).differences).toEqual([]);

      server = await league.serve().ready;
      const { result: again, ms } = await timed(send);
      expect(again.status, again.text).toBe(200);
      const finished = await fingerprint(database.db);
      expect(wasAnswered ? [finished] : [before, finished]).toContain(after);
      outcomes[after === finished ? 'done' : 'undone'] += 1;
      if (after === before) took[number % 3] = ms;
    }

    await server.kill();
    await league.verify();
    expect(outcomes.undone).toBeGreaterThan(0);
    report(`${outcomes.done} repairs were wholly done and ${outcomes.undone} wholly undone`);
  },
);
