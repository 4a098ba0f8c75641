import { toIso } from '@/domain/koreaTime';
import {
  checkBooking,
  checkCancelling,
  checkStart,
  isLateCancel,
  OFFER_PROBLEMS,
  otherSide,
  OVERLAP,
} from '@/domain/offer';
import { checkDistrict } from '@/domain/regions';
import { checkSetRule, DEFAULT_SET_RULE } from '@/domain/sets';
import type { NewOffer, Offer } from '@/types/matches';

import { alertSides, announceOffer, loadOffer, moveOffer, refuseStep } from './offerRecords';
import type { Reader, Tx } from '../db/database';
import { toFlag } from '../db/schema';
import { Refusal, refuseIf } from '../refusal';
import { selectOffersOfTeam } from './teamOffers';
import { announceTeam, requireManager } from '../teams/roster';
import { loadManagedTeam, loadTeam } from '../teams/teams';
import { newId } from '../util/ids';

const MAX_OPEN_OFFERS = 200;

async function requireRoomForOffer({ db }: Reader, teamId: string): Promise<void> {
  const open = await db
    .selectFrom('offers')
    .select('id')
    .where('hostTeamId', '=', teamId)
    .where('status', '=', 'open')
    .execute();
  if (open.length < MAX_OPEN_OFFERS) return;
  throw new Refusal(409, {
    code: 'too_many_offers',
    en: `A team can have at most ${MAX_OPEN_OFFERS} open offers.`,
    ko: `한 팀은 경기를 ${MAX_OPEN_OFFERS}개까지 모집할 수 있습니다.`,
  });
}

export async function postOffer(tx: Tx, userId: string, input: NewOffer): Promise<string> {
  const { invitedTeamId = null, note = '' } = input;
  const rule = {
    setPoints: input.setPoints ?? DEFAULT_SET_RULE.setPoints,
    decidingSetPoints: input.decidingSetPoints ?? DEFAULT_SET_RULE.decidingSetPoints,
  };
  const host = await loadManagedTeam(tx, userId, input.hostTeamId);
  const start = Date.parse(input.startAt);
  refuseIf(
    400,
    checkStart(start, tx.now) ?? checkDistrict(input.provinceCode, input.districtCode) ?? checkSetRule(rule),
  );
  if (invitedTeamId === host.id) throw new Refusal(400, OFFER_PROBLEMS.ownOffer);
  if (invitedTeamId) await loadTeam(tx, invitedTeamId);
  await requireRoomForOffer(tx, host.id);

  const id = newId();
  await tx.db
    .insertInto('offers')
    .values({
      ...input,
      ...rule,
      id,
      invitedTeamId,
      note,
      hostScore: host.score,
      startAt: toIso(start),
      status: 'open',
      createdAt: toIso(tx.now),
      lateCancel: 0,
      arrangedElsewhere: 0,
      postedByUserId: userId,
    })
    .execute();
  const offer = await loadOffer(tx, id);
  await announceOffer(tx, offer);
  if (invitedTeamId) await alertSides(tx, offer, 'matchProposed', { managersOf: invitedTeamId });
  return id;
}

async function requireFreeSlot(
  reader: Reader,
  team: { id: string; name: string },
  offer: Offer,
): Promise<void> {
  const start = Date.parse(offer.startAt);
  const clash = await selectOffersOfTeam(reader, team.id, [
    'booked',
    'resultPending',
    'disputed',
    'confirmed',
  ])
    .where('startAt', '>', toIso(start - OVERLAP))
    .where('startAt', '<', toIso(start + OVERLAP))
    .executeTakeFirst();
  if (!clash) return;
  throw new Refusal(409, {
    code: 'overlap',
    en: `${team.name} already has a match within 2 hours of this one.`,
    ko: `${team.name} 팀은 이 경기 전후 2시간 안에 다른 경기가 있습니다.`,
  });
}

/** Atomic, as every write is: of managers who tap together, the first books and the rest are refused. */
export async function bookOffer(tx: Tx, userId: string, id: string, teamId: string): Promise<void> {
  const offer = await loadOffer(tx, id);
  refuseStep(checkBooking(offer, teamId, await requireManager(tx, userId, teamId), tx.now));
  await requireFreeSlot(tx, await loadTeam(tx, teamId), offer);
  await requireFreeSlot(tx, offer.host, offer);

  await moveOffer(tx, offer, { status: 'booked', guestTeamId: teamId });
  await alertSides(tx, await loadOffer(tx, id), 'matchBooked', { except: userId });
}

/** Cancels in one team's name, and tells those who were counting on the match. */
export async function callOff(tx: Tx, userId: string, offer: Offer, teamId: string): Promise<void> {
  const isLate = isLateCancel(offer, tx.now);
  await moveOffer(tx, offer, { status: 'cancelled', cancelledBy: teamId, lateCancel: toFlag(isLate) });
  if (isLate) announceTeam(tx, teamId);
  const managersOf = offer.status === 'open' ? otherSide(offer, teamId) : undefined;
  await alertSides(tx, offer, 'matchCancelled', { managersOf, except: userId });
}

/** Also how an invited team declines a proposal. */
export async function cancelOffer(tx: Tx, userId: string, id: string, teamId: string): Promise<void> {
  const offer = await loadOffer(tx, id);
  await requireManager(tx, userId, teamId);
  refuseStep(checkCancelling(offer, teamId, tx.now));
  await callOff(tx, userId, offer, teamId);
}
