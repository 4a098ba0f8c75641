import type { Insertable } from 'kysely';

import { toIso } from '@/domain/koreaTime';
import {
  checkBooking,
  checkCancelling,
  checkDivision,
  checkReposting,
  checkStart,
  isLateCancel,
  otherSide,
  sidesOf,
} from '@/domain/offer';
import { clashOf, OFFER_PROBLEMS } from '@/domain/offerProblems';
import { checkDistrict } from '@/domain/regions';
import { checkSetRule, DEFAULT_SET_RULE, type SetRule } from '@/domain/sets';
import type { Cancellation, NewOffer, Offer } from '@/types/matches';

import { announceNearbyOffers, loadClashes } from './clashes';
import type { Tx } from '../db/database';
import { toFlag, type OfferRow } from '../db/schema';
import { Refusal, refuseIf } from '../refusal';
import { requireRoomToBook, requireRoomToInvite, requireRoomToPost } from './limits';
import { alertSides, announceOffer, loadOffer, moveOffer, refuseStep } from './offerRecords';
import { announceTeam, requireManager } from '../teams/roster';
import { loadManagedTeam, loadTeam } from '../teams/teams';
import { newId } from '../util/ids';

/** The rule that a request states, with the usual lengths for what it leaves out. */
export function statedRule({
  setPoints = DEFAULT_SET_RULE.setPoints,
  decidingSetPoints = DEFAULT_SET_RULE.decidingSetPoints,
}: Partial<SetRule>): SetRule {
  const rule = { setPoints, decidingSetPoints };
  refuseIf(400, checkSetRule(rule));
  return rule;
}

export async function insertOffer(
  tx: Tx,
  columns: Omit<Insertable<OfferRow>, 'id' | 'createdAt' | 'lateCancel'>,
): Promise<Offer> {
  const id = newId();
  await tx.db
    .insertInto('offers')
    .values({ ...columns, id, createdAt: toIso(tx.now), lateCancel: 0 })
    .execute();
  return loadOffer(tx, id);
}

export async function postOffer(tx: Tx, userId: string, input: NewOffer): Promise<string> {
  const { invitedTeamId = null, note = '', venue, provinceCode, districtCode, format } = input;
  const host = await loadManagedTeam(tx, userId, input.hostTeamId);
  const start = Date.parse(input.startAt);
  refuseIf(400, checkStart(start, tx.now) ?? checkDistrict(provinceCode, districtCode));
  const rule = statedRule(input);
  if (invitedTeamId === host.id) throw new Refusal(400, OFFER_PROBLEMS.ownOffer);
  await requireRoomToPost(tx, userId, host.id);
  if (invitedTeamId) await requireRoomToInvite(tx, userId, (await loadTeam(tx, invitedTeamId)).id);

  const offer = await insertOffer(tx, {
    ...{ invitedTeamId, note, venue, provinceCode, districtCode, format, ...rule },
    hostTeamId: host.id,
    startAt: toIso(start),
    status: 'open',
    arrangedElsewhere: 0,
    postedByUserId: userId,
  });
  await announceOffer(tx, offer);
  if (invitedTeamId) await alertSides(tx, offer, 'matchProposed', { managersOf: [invitedTeamId] });
  return offer.id;
}

/** Puts a cancelled match on the board as a new offer, for any team to book, and gives that offer's id. */
export async function repostOffer(tx: Tx, userId: string, id: string, teamId: string): Promise<string> {
  const offer = await loadOffer(tx, id);
  await requireManager(tx, userId, teamId);
  refuseStep(checkReposting(offer, teamId, tx.now));
  const repostedAs = await postOffer(tx, userId, { ...offer, invitedTeamId: null });
  await moveOffer(tx, offer, { status: offer.status, repostedAs });
  return repostedAs;
}

/** Atomic, as every write is: of managers who tap together, the first books and the rest are refused. */
export async function bookOffer(tx: Tx, userId: string, id: string, teamId: string): Promise<void> {
  const offer = await loadOffer(tx, id);
  refuseStep(checkBooking(offer, teamId, await requireManager(tx, userId, teamId), tx.now));
  const guest = await loadTeam(tx, teamId);
  refuseStep(checkDivision(offer, guest.division));
  const isBusy = await loadClashes(tx, [teamId, offer.hostTeamId], [offer.startAt]);
  const busy = [guest, offer.host].find((team) => isBusy(team.id, offer.startAt));
  if (busy) refuseStep(clashOf(busy.name));
  await requireRoomToBook(tx, userId);

  await moveOffer(tx, offer, {
    status: 'booked',
    guestTeamId: teamId,
    bookedByUserId: userId,
    bookedAt: toIso(tx.now),
  });
  const match = await loadOffer(tx, id);
  await announceNearbyOffers(tx, match);
  await alertSides(tx, match, 'matchBooked', { except: userId });
}

/** Cancels in one team's name, and tells those who were counting on the match. */
export async function callOff(tx: Tx, userId: string, offer: Offer, teamId: string): Promise<void> {
  const isLate = isLateCancel(offer, tx.now);
  await moveOffer(tx, offer, { status: 'cancelled', cancelledBy: teamId, lateCancel: toFlag(isLate) });
  if (isLate) announceTeam(tx, teamId);
  if (offer.status === 'open') {
    const kind = teamId === offer.hostTeamId ? 'proposalWithdrawn' : 'proposalDeclined';
    await alertSides(tx, offer, kind, { managersOf: [otherSide(offer, teamId)], except: userId });
  } else {
    await announceNearbyOffers(tx, offer);
    await alertSides(tx, offer, 'matchCancelled', { except: userId });
  }
}

/** Also how an invited team declines a proposal. */
export async function cancelOffer(
  tx: Tx,
  userId: string,
  id: string,
  { teamId, expected }: Cancellation,
): Promise<void> {
  const offer = await loadOffer(tx, id);
  await requireManager(tx, userId, teamId);
  refuseStep(checkCancelling(offer, teamId, tx.now));
  if (expected && expected.status !== offer.status) refuseStep(OFFER_PROBLEMS.bookedMeanwhile);
  await callOff(tx, userId, offer, teamId);
}

/** Ends an offer that reached its start unbooked. */
export async function expireOffer(tx: Tx, offer: Offer): Promise<void> {
  await moveOffer(tx, offer, { status: 'cancelled' });
  await alertSides(tx, offer, 'proposalExpired', { managersOf: sidesOf(offer) });
}
