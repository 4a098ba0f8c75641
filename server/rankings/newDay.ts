import { daysBetween, koreaDay, type Day } from '@/domain/koreaTime';
import { trendDay } from '@/domain/standings';

import { teamsConfirmedBetween } from './entrants';
import { latestChanges } from '../db/changes';
import type { Tx } from '../db/database';
import type { Db } from '../db/schema';

export const loggedDay = async (db: Db, upTo?: number): Promise<Day | undefined> =>
  (await latestChanges(db, { kind: 'day', limit: 1, upTo }))[0]?.day;

/**
 * A clock that has stepped back over midnight, or is behind another server's, does not bring yesterday back.
 * A logged day that is further ahead came from a clock that was wrong.
 */
export const isDayToLog = (logged: Day | undefined, today: Day): boolean =>
  logged === undefined || today > logged || daysBetween(today, logged) > 1;

/** Midnight is a logged change like any other, so the table follows from the log alone and from no clock. */
export async function logNewDay(tx: Tx, dayShown: Day): Promise<void> {
  const [logged, day] = [await loggedDay(tx.db), koreaDay(tx.now)];
  if (!isDayToLog(logged, day)) return;
  const teamIds = await teamsConfirmedBetween(tx.db, trendDay(logged ?? dayShown), trendDay(day));
  tx.announce({ kind: 'day', day, teamIds: [...new Set(teamIds)] });
}
