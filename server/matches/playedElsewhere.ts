import { DAY, startOfDay, toIso } from '@/domain/koreaTime';
import { checkDayPlayed, hasStarted, otherSide, UNSETTLED } from '@/domain/offer';
import { OFFER_PROBLEMS } from '@/domain/offerProblems';
import { setsToText, swapSides } from '@/domain/sets';
import type { PlayedMatch } from '@/types/matches';

import type { Reader, Tx } from '../db/database';
import { compareWithRecord } from '../record/matches';
import { Refusal, refuseIf } from '../refusal';
import { insertOffer, statedRule } from './booking';
import { requireRoomToInvite, requireRoomToPost } from './limits';
import { alertSides, completeOffers, refuseStep } from './offerRecords';
import { hasSets, requireWholeMatch, storeResult } from './results';
import { selectOffersOfTeam } from './teamOffers';
import { requireManager } from '../teams/roster';
import { loadTeam } from '../teams/teams';

/** One match counts once: it may be in a sheet, booked in the app after all, or recorded by the other captain. */
async function requireUnknown(reader: Reader, { teamId, opponentId, day, sets }: PlayedMatch): Promise<void> {
  const result = { hostTeamId: teamId, guestTeamId: opponentId, playedOn: day, sets: setsToText(sets) };
  if ((await compareWithRecord(reader, result)).same.length > 0) refuseStep(OFFER_PROBLEMS.alreadyRecorded);

  const rows = await selectOffersOfTeam(reader, teamId, UNSETTLED)
    .where('startAt', '>=', toIso(startOfDay(day)))
    .where('startAt', '<', toIso(startOfDay(day) + DAY))
    .execute();
  for (const offer of await completeOffers(reader, rows)) {
    if (otherSide(offer, teamId) !== opponentId || !hasStarted(offer, reader.now)) continue;
    if (!offer.result) refuseStep(OFFER_PROBLEMS.bookedThatDay);
    else if (hasSets(offer.result, offer.hostTeamId === teamId ? sets : swapSides(sets)))
      refuseStep(OFFER_PROBLEMS.alreadyRecorded);
  }
}

/** Records a match that was arranged outside the app, for the other team to confirm. Gives the offer's id. */
export async function recordPlayedMatch(tx: Tx, userId: string, match: PlayedMatch): Promise<string> {
  const { teamId, opponentId, day, format } = match;
  const managedIds = await requireManager(tx, userId, teamId);
  if (managedIds.includes(opponentId)) throw new Refusal(400, OFFER_PROBLEMS.ownOpponent);
  const host = await loadTeam(tx, teamId);
  await loadTeam(tx, opponentId);
  refuseIf(400, checkDayPlayed(day, tx.now));
  const rule = statedRule(match);
  requireWholeMatch(match.sets, { format, ...rule });
  await requireUnknown(tx, match);
  await requireRoomToPost(tx, userId, teamId);
  await requireRoomToInvite(tx, userId, opponentId);

  const offer = await insertOffer(tx, {
    ...rule,
    format,
    hostTeamId: teamId,
    guestTeamId: opponentId,
    invitedTeamId: opponentId,
    startAt: toIso(startOfDay(day)),
    venue: '',
    provinceCode: host.provinceCode,
    districtCode: host.districtCode,
    note: '',
    status: 'resultPending',
    arrangedElsewhere: 1,
    postedByUserId: userId,
  });
  await storeResult(tx, userId, offer, match);
  await alertSides(tx, offer, 'matchRecorded', { managersOf: [opponentId] });
  return offer.id;
}
