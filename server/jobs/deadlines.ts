import { toIso } from '@/domain/koreaTime';
import { ANSWER_WITHIN, RESULT_WITHIN, type OfferStatus } from '@/domain/offer';

import { eachDue, type Job } from './job';
import type { Reader } from '../db/database';
import { loadOffer, moveOffer } from '../matches/offerRecords';
import { settle, voidMatch } from '../matches/results';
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
const unansweredResults = ({ db, now }: Reader, limit: number): Promise<{ offerId: string }[]> =>
  db
    .selectFrom('results')
    .select('offerId')
    .where('confirmedAt', 'is', null)
    .where('disputeReason', 'is', null)
    .where('enteredAt', '<=', toIso(now - ANSWER_WITHIN))
    .orderBy('enteredAt')
    .limit(limit)
    .execute();

export const DEADLINE_JOBS: readonly Job[] = [
  eachDue('Confirming unanswered results', unansweredResults, async (tx, { offerId }) =>
    settle(tx, await loadOffer(tx, offerId)),
  ),
  eachDue('Closing unbooked offers', startedAgo('open', 0), async (tx, { id }) =>
    moveOffer(tx, await loadOffer(tx, id), { status: 'cancelled' }),
  ),
  eachDue('Voiding matches with no result', startedAgo('booked', RESULT_WITHIN), async (tx, { id }) =>
    voidMatch(tx, await loadOffer(tx, id)),
  ),
  eachDue('Reminding followers', dueReminders, remind),
];
