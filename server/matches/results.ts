import { toIso } from '@/domain/koreaTime';
import {
  answerDeadline,
  checkAnswering,
  checkEntering,
  OFFER_PROBLEMS,
  otherSide,
  sidesOf,
} from '@/domain/offer';
import { checkSets, setsToText } from '@/domain/sets';
import type { Confirmation, Dispute, MatchResult, NewResult, Offer, Review } from '@/types/matches';

import { requireCurator } from '../accounts/users';
import { audit } from '../audit';
import { saveAppearances } from './appearances';
import { alertSides, loadOffer, moveOffer, refuseStep, toResult } from './offerRecords';
import type { Reader, Tx } from '../db/database';
import type { ResultRow } from '../db/schema';
import { confirmMatches } from '../rankings/ledger';
import { Refusal } from '../refusal';
import { requireManager } from '../teams/roster';
import { newId } from '../util/ids';

async function loadResult({ db }: Reader, id: string): Promise<ResultRow> {
  const result = await db.selectFrom('results').selectAll().where('id', '=', id).executeTakeFirst();
  if (result) return result;
  throw new Refusal(404, {
    code: 'result_replaced',
    en: 'This result was corrected, or does not exist. Check the latest figures.',
    ko: '수정되었거나 존재하지 않는 결과입니다. 최신 결과를 확인하세요.',
  });
}

export const viewResult = async (reader: Reader, id: string): Promise<MatchResult> =>
  toResult(await loadResult(reader, id));

/** A correction takes a new id, so that a confirmation of the old figures is refused. */
export async function enterResult(
  tx: Tx,
  userId: string,
  offerId: string,
  input: NewResult,
): Promise<MatchResult> {
  const { teamId, sets, playerIds } = input;
  const offer = await loadOffer(tx, offerId);
  await requireManager(tx, userId, teamId);
  refuseStep(checkEntering(offer, teamId, tx.now));
  const problem = checkSets(sets, offer.format, offer);
  if (problem) throw new Refusal(400, problem, { setIndex: problem.setIndex });

  const id = newId();
  await tx.db.deleteFrom('results').where('offerId', '=', offerId).execute();
  await tx.db
    .insertInto('results')
    .values({
      id,
      offerId,
      sets: setsToText(sets),
      enteredBy: teamId,
      enteredByUserId: userId,
      enteredAt: toIso(tx.now),
      corrections: 0,
    })
    .execute();
  if (playerIds) await saveAppearances(tx, offerId, teamId, playerIds);
  await moveOffer(tx, offer, { status: 'resultPending' });
  await alertSides(tx, offer, 'resultEntered', { managersOf: otherSide(offer, teamId), except: userId });
  return viewResult(tx, id);
}

/** Makes an entered result final. `userId` is whoever did, if anyone. */
export async function settle(tx: Tx, offer: Offer, userId?: string): Promise<void> {
  const { hostTeamId, guestTeamId, result } = offer;
  if (!guestTeamId || !result) throw new Error('Only a match with a result can be settled');
  const [deltas] = await confirmMatches(tx, [
    {
      hostTeamId,
      guestTeamId,
      sets: result.sets,
      offerId: offer.id,
      playedAt: Date.parse(offer.startAt),
      confirmedAt: tx.now,
    },
  ]);
  await tx.db
    .updateTable('results')
    .set({ ...deltas, confirmedAt: toIso(tx.now) })
    .where('id', '=', result.id)
    .execute();
  await moveOffer(tx, offer, { status: 'confirmed' });
  await alertSides(tx, offer, 'resultConfirmed', { except: userId });
}

export async function voidMatch(tx: Tx, offer: Offer): Promise<void> {
  await moveOffer(tx, offer, { status: 'void' });
  await alertSides(tx, offer, 'matchVoided');
}

/** Loads a pending result for a manager of the team that did not enter it. */
async function loadToAnswer(
  tx: Tx,
  userId: string,
  id: string,
): Promise<{ offer: Offer; result: ResultRow; teamId: string }> {
  const result = await loadResult(tx, id);
  const offer = await loadOffer(tx, result.offerId);
  const teamId = otherSide(offer, result.enteredBy) ?? '';
  if (result.enteredByUserId === userId) refuseStep(OFFER_PROBLEMS.ownResult);
  refuseStep(checkAnswering(offer, teamId, await requireManager(tx, userId, teamId)));
  return { offer, result, teamId };
}

export async function confirmResult(
  tx: Tx,
  userId: string,
  id: string,
  { playerIds }: Confirmation,
): Promise<void> {
  const { offer, teamId } = await loadToAnswer(tx, userId, id);
  if (playerIds) await saveAppearances(tx, offer.id, teamId, playerIds);
  await settle(tx, offer, userId);
}

export async function disputeResult(tx: Tx, userId: string, id: string, { reason }: Dispute): Promise<void> {
  const { offer, result } = await loadToAnswer(tx, userId, id);
  if (tx.now >= answerDeadline(result)) refuseStep(OFFER_PROBLEMS.notPending);
  await tx.db.updateTable('results').set({ disputeReason: reason }).where('id', '=', id).execute();
  await moveOffer(tx, offer, { status: 'disputed' });
  await alertSides(tx, offer, 'resultDisputed', { managersOf: result.enteredBy });
  tx.announce({ kind: 'stale', topics: ['disputes'] });
}

/** Counts a team that the curator has left since the match, so leaving is no way to judge it. */
async function requireNeutral({ db }: Reader, userId: string, offer: Offer): Promise<void> {
  const membership = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('teamId', 'in', sidesOf(offer))
    .where('joinedAt', 'is not', null)
    .where((eb) => eb.or([eb('leftAt', 'is', null), eb('leftAt', '>=', offer.startAt)]))
    .executeTakeFirst();
  if (!membership) return;
  throw new Refusal(403, {
    code: 'own_match',
    en: "Another curator must review your own team's match.",
    ko: '소속 팀의 경기는 다른 큐레이터가 검토해야 합니다.',
  });
}

export async function reviewResult(tx: Tx, userId: string, id: string, { decision }: Review): Promise<void> {
  await requireCurator(tx, userId);
  const offer = await loadOffer(tx, (await loadResult(tx, id)).offerId);
  await requireNeutral(tx, userId, offer);
  if (offer.status !== 'disputed') refuseStep(OFFER_PROBLEMS.notPending);

  await (decision === 'confirm' ? settle(tx, offer) : voidMatch(tx, offer));
  await audit(tx, userId, 'reviewResult', offer.id, { decision });
  tx.announce({ kind: 'stale', topics: ['disputes'] });
}
