import { DAY, toIso } from '@/domain/koreaTime';
import { OFFER_STATUSES, UNDER_WAY } from '@/domain/offer';
import type { Problem } from '@/domain/problem';

import type { Reader } from '../db/database';
import { Refusal } from '../refusal';
import type { OfferQuery } from './teamOffers';

/*
 * What one account can cause, set above what a busy club needs. The daily limits count what was
 * cancelled too, since posting or booking and then cancelling reaches as many people.
 */
const MAX_OPEN_OFFERS = 200;
const MAX_POSTS_PER_DAY = 300;
const MAX_UNANSWERED_PER_OPPONENT = 10;
const MAX_PROPOSALS_PER_OPPONENT_PER_DAY = 20;
const MAX_PROPOSALS_RECEIVED = 100;
const MAX_FUTURE_BOOKINGS = 40;
const MAX_BOOKINGS_PER_DAY = 80;
const MAX_CORRECTIONS = 20;

const LIMITS = {
  openOffers: {
    code: 'too_many_offers',
    en: `A team, or one person, can have at most ${MAX_OPEN_OFFERS} open offers.`,
    ko: `한 팀이나 한 사람이 동시에 모집할 수 있는 경기는 ${MAX_OPEN_OFFERS}개까지입니다.`,
  },
  postsToday: {
    code: 'too_many_offers',
    en: `One person can post at most ${MAX_POSTS_PER_DAY} matches in 24 hours.`,
    ko: `한 사람이 24시간 동안 올릴 수 있는 경기는 ${MAX_POSTS_PER_DAY}개까지입니다.`,
  },
  unanswered: {
    code: 'too_many_proposals',
    en: `This team has yet to answer ${MAX_UNANSWERED_PER_OPPONENT} matches of yours. Wait for its answer first.`,
    ko: `이 팀이 아직 응답하지 않은 경기가 ${MAX_UNANSWERED_PER_OPPONENT}개 있습니다. 응답을 먼저 기다려 주세요.`,
  },
  proposalsToday: {
    code: 'too_many_proposals',
    en: `One person can send a team at most ${MAX_PROPOSALS_PER_OPPONENT_PER_DAY} matches in 24 hours.`,
    ko: `한 사람이 한 팀에 24시간 동안 보낼 수 있는 경기는 ${MAX_PROPOSALS_PER_OPPONENT_PER_DAY}개까지입니다.`,
  },
  proposalsReceived: {
    code: 'too_many_proposals',
    en: `This team already has ${MAX_PROPOSALS_RECEIVED} matches to answer. Try again later.`,
    ko: `이 팀에는 응답을 기다리는 경기가 이미 ${MAX_PROPOSALS_RECEIVED}개 있습니다. 나중에 다시 시도하세요.`,
  },
  futureBookings: {
    code: 'too_many_bookings',
    en: `One person can hold at most ${MAX_FUTURE_BOOKINGS} future bookings.`,
    ko: `한 사람이 예약해 둘 수 있는 경기는 ${MAX_FUTURE_BOOKINGS}개까지입니다.`,
  },
  bookingsToday: {
    code: 'too_many_bookings',
    en: `One person can book at most ${MAX_BOOKINGS_PER_DAY} matches in 24 hours.`,
    ko: `한 사람이 24시간 동안 예약할 수 있는 경기는 ${MAX_BOOKINGS_PER_DAY}개까지입니다.`,
  },
  corrections: {
    code: 'too_many_corrections',
    en: `A result can be corrected at most ${MAX_CORRECTIONS} times. Ask the other team to dispute it.`,
    ko: `결과는 ${MAX_CORRECTIONS}번까지 수정할 수 있습니다. 상대 팀에 이의 제기를 요청하세요.`,
  },
} satisfies Record<string, Problem>;

const allOffers = ({ db }: Reader): OfferQuery => db.selectFrom('offers').selectAll();

async function requireFewerThan(max: number, offers: OfferQuery, problem: Problem): Promise<void> {
  const { count } = await offers
    .clearSelect()
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  if (Number(count) >= max) throw new Refusal(409, problem);
}

const postedBy = (reader: Reader, userId: string): OfferQuery =>
  allOffers(reader).where('postedByUserId', '=', userId);

/** Naming every status lets the index go straight to the last 24 hours of each. */
const postedToday = (reader: Reader, userId: string): OfferQuery =>
  postedBy(reader, userId)
    .where('status', 'in', OFFER_STATUSES)
    .where('createdAt', '>', toIso(reader.now - DAY));

export async function requireRoomToPost(reader: Reader, userId: string, teamId: string): Promise<void> {
  for (const offers of [allOffers(reader).where('hostTeamId', '=', teamId), postedBy(reader, userId)])
    await requireFewerThan(MAX_OPEN_OFFERS, offers.where('status', '=', 'open'), LIMITS.openOffers);
  await requireFewerThan(MAX_POSTS_PER_DAY, postedToday(reader, userId), LIMITS.postsToday);
}

/** For a proposal, and for a match arranged elsewhere: both name their opponent and wait for its answer. */
export async function requireRoomToInvite(reader: Reader, userId: string, teamId: string): Promise<void> {
  const unanswered = allOffers(reader)
    .where('invitedTeamId', '=', teamId)
    .where('status', 'in', UNDER_WAY)
    .where('bookedAt', 'is', null);
  const fromMe = unanswered.where('postedByUserId', '=', userId);
  const today = postedToday(reader, userId).where('invitedTeamId', '=', teamId);
  await requireFewerThan(MAX_UNANSWERED_PER_OPPONENT, fromMe, LIMITS.unanswered);
  await requireFewerThan(MAX_PROPOSALS_PER_OPPONENT_PER_DAY, today, LIMITS.proposalsToday);
  await requireFewerThan(MAX_PROPOSALS_RECEIVED, unanswered, LIMITS.proposalsReceived);
}

export async function requireRoomToBook(reader: Reader, userId: string): Promise<void> {
  const booked = allOffers(reader).where('bookedByUserId', '=', userId);
  const ahead = booked.where('status', '=', 'booked').where('startAt', '>', toIso(reader.now));
  const today = booked.where('status', 'in', OFFER_STATUSES).where('bookedAt', '>', toIso(reader.now - DAY));
  await requireFewerThan(MAX_FUTURE_BOOKINGS, ahead, LIMITS.futureBookings);
  await requireFewerThan(MAX_BOOKINGS_PER_DAY, today, LIMITS.bookingsToday);
}

/** Each correction alerts the other team and restarts its 72 hours. */
export function requireRoomToCorrect(corrections: number): void {
  if (corrections > MAX_CORRECTIONS) throw new Refusal(409, LIMITS.corrections);
}
