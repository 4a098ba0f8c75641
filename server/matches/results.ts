import { toIso } from '@/domain/koreaTime';
import {
  answerDeadline,
  checkAnswering,
  checkEntering,
  checkListingPlayers,
  isAnswerOverdue,
  otherSide,
  sidesOf,
} from '@/domain/offer';
import { enteredMeanwhile, OFFER_PROBLEMS } from '@/domain/offerProblems';
import { checkSets, setsToText, type Format, type SetRule, type SetScore } from '@/domain/sets';
import type { Confirmation, Dispute, MatchResult, NewResult, Offer, Review } from '@/types/matches';

import { requireCurator } from '../accounts/users';
import { audit } from '../audit';
import { saveAppearances } from './appearances';
import { requireRoomToCorrect } from './limits';
import { alertSides, announceOffer, loadOffer, moveOffer, refuseStep, toResult } from './offerRecords';
import type { Reader, Tx } from '../db/database';
import type { ResultRow } from '../db/schema';
import { alertCurators, announceReviewList } from '../moderation/curators';
import { requireNeutral } from '../moderation/neutral';
import { changeRecord } from '../record/changeRecord';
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

export const hasSets = (result: MatchResult, sets: readonly SetScore[] = []): boolean =>
  setsToText(result.sets) === setsToText(sets);

export function requireWholeMatch(sets: readonly SetScore[], match: SetRule & { format: Format }): void {
  const problem = checkSets(sets, match.format, match);
  if (problem) throw new Refusal(400, problem, { setIndex: problem.setIndex });
}

/** Stores checked figures under a new id, so that a confirmation of any that they replace is refused. */
export async function storeResult(tx: Tx, userId: string, offer: Offer, input: NewResult): Promise<string> {
  const replaced = await tx.db
    .deleteFrom('results')
    .where('offerId', '=', offer.id)
    .returning('corrections')
    .executeTakeFirst();
  const corrections = replaced ? replaced.corrections + 1 : 0;
  requireRoomToCorrect(corrections);

  const [id, enteredAt] = [newId(), toIso(tx.now)];
  await tx.db
    .insertInto('results')
    .values({
      id,
      offerId: offer.id,
      sets: setsToText(input.sets),
      enteredBy: input.teamId,
      enteredByUserId: userId,
      enteredAt,
      corrections,
    })
    .execute();
  await saveAppearances(tx, offer, input);
  await moveOffer(tx, offer, {
    status: 'resultPending',
    answerDueAt: toIso(answerDeadline(offer, enteredAt)),
  });
  return id;
}

/** Enters a result, or corrects the one that this team entered. */
export async function enterResult(
  tx: Tx,
  userId: string,
  offerId: string,
  input: NewResult,
): Promise<MatchResult> {
  const { teamId, sets, expected } = input;
  const offer = await loadOffer(tx, offerId);
  const { result } = offer;
  await requireManager(tx, userId, teamId);

  // Two managers who send the same figures agree, and nothing needs restarting.
  if (
    expected &&
    result?.enteredBy === teamId &&
    hasSets(result, sets) &&
    !checkListingPlayers(offer, teamId, tx.now)
  ) {
    await saveAppearances(tx, offer, input);
    await announceOffer(tx, offer);
    return result;
  }

  refuseStep(checkEntering(offer, teamId, tx.now));
  requireWholeMatch(sets, offer);
  if (expected && result && expected.resultId !== result.id && !hasSets(result, expected.sets))
    throw new Refusal(409, enteredMeanwhile(setsToText(result.sets)), { current: { resultId: result.id } });

  const id = await storeResult(tx, userId, offer, input);
  await alertSides(tx, offer, result ? 'resultCorrected' : 'resultEntered', {
    managersOf: [otherSide(offer, teamId)],
    except: userId,
  });
  return viewResult(tx, id);
}

/** Puts an entered result in the record. `userId` is whoever confirmed it, if anyone. */
async function settle(tx: Tx, offer: Offer, userId?: string): Promise<void> {
  const { id, hostTeamId, guestTeamId, setPoints, decidingSetPoints, result } = offer;
  if (!guestTeamId || !result) throw new Error('Only a match with a result can be settled');
  const moves = await changeRecord(tx, [
    {
      kind: 'confirm',
      offerId: id,
      source: offer.arrangedElsewhere ? 'recorded' : 'booked',
      ...{ hostTeamId, guestTeamId, setPoints, decidingSetPoints },
      sets: result.sets,
      playedAt: Date.parse(offer.startAt),
    },
  ]);
  // A result moves no score only if the record has its match already, and it is then kept as void or as that match.
  const isVoid = moves.length === 0 && (await loadOffer(tx, id)).status === 'void';
  await announceOffer(tx, offer);
  await (isVoid
    ? alertSides(tx, offer, 'matchVoided')
    : alertSides(tx, offer, 'resultConfirmed', { except: userId }));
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
  if (offer.arrangedElsewhere && isAnswerOverdue(offer, tx.now)) refuseStep(OFFER_PROBLEMS.notPending);
  await saveAppearances(tx, offer, { teamId, playerIds });
  await settle(tx, offer, userId);
}

/** A match arranged elsewhere counts only if this team confirms it, so a curator has nothing to decide. */
export async function disputeResult(
  tx: Tx,
  userId: string,
  id: string,
  { reason, playerIds }: Dispute,
): Promise<void> {
  const { offer, result, teamId } = await loadToAnswer(tx, userId, id);
  if (isAnswerOverdue(offer, tx.now)) refuseStep(OFFER_PROBLEMS.notPending);
  await tx.db.updateTable('results').set({ disputeReason: reason }).where('id', '=', id).execute();
  await saveAppearances(tx, offer, { teamId, playerIds });
  await moveOffer(tx, offer, { status: offer.arrangedElsewhere ? 'void' : 'disputed' });
  await alertSides(tx, offer, 'resultDisputed', { managersOf: [result.enteredBy] });
  if (!offer.arrangedElsewhere) await alertCurators(tx, offer.hostTeamId);
}

/** Ends the wait for an answer: a booked match's result counts, and one arranged elsewhere does not. */
export async function closeUnanswered(tx: Tx, offer: Offer): Promise<void> {
  if (!offer.arrangedElsewhere) return settle(tx, offer);
  await moveOffer(tx, offer, { status: 'void' });
  await alertSides(tx, offer, 'matchLapsed', { managersOf: sidesOf(offer) });
}

export async function reviewResult(tx: Tx, userId: string, id: string, { decision }: Review): Promise<void> {
  await requireCurator(tx, userId);
  const offer = await loadOffer(tx, (await loadResult(tx, id)).offerId);
  await requireNeutral(tx, userId, sidesOf(offer), offer.startAt);
  if (offer.status !== 'disputed') refuseStep(OFFER_PROBLEMS.notPending);

  await (decision === 'confirm' ? settle(tx, offer) : voidMatch(tx, offer));
  await audit(tx, userId, 'reviewResult', offer.id, { decision });
  await announceReviewList(tx);
}
