import { toIso } from '@/domain/koreaTime';
import { RESULT_WITHIN, type OfferStatus } from '@/domain/offer';

import { eachDue, type Job } from './job';
import type { Reader } from '../db/database';
import { expireOffer } from '../matches/booking';
import { loadOffer } from '../matches/offerRecords';
import { closeUnanswered, voidMatch } from '../matches/results';
import { dueReminders, remind } from '../tournaments/follows';

const startedAgo =
  (status: OfferStatus, age: number) =>
  ({ db, now }: Reader, limit: number): Promise<{ id: string }[]> =>
    db
      .selectFrom('offers')
      .select('id')
      .where('status', '=', status)
      .where('startAt', '<=', toIso(now - age))
      .limit(limit)
      .execute();

/** Oldest first, which is the order in which they would have been confirmed had the server been running. */
const unansweredResults = ({ db, now }: Reader, limit: number): Promise<{ id: string }[]> =>
  db
    .selectFrom('offers')
    .select('id')
    .where('status', '=', 'resultPending')
    .where('answerDueAt', '<=', toIso(now))
    .orderBy('answerDueAt')
    .limit(limit)
    .execute();

export const DEADLINE_JOBS: readonly Job[] = [
  eachDue('Confirming unanswered results', unansweredResults, async (tx, { id }) =>
    closeUnanswered(tx, await loadOffer(tx, id)),
  ),
  eachDue('Closing unbooked offers', startedAgo('open', 0), async (tx, { id }) =>
    expireOffer(tx, await loadOffer(tx, id)),
  ),
  eachDue('Voiding matches with no result', startedAgo('booked', RESULT_WITHIN), async (tx, { id }) =>
    voidMatch(tx, await loadOffer(tx, id)),
  ),
  eachDue('Reminding followers', dueReminders, remind),
];
