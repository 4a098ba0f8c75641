import { isInReach, type Reach } from '@/domain/boardReach';
import { DAY, startOfDay, toIso } from '@/domain/koreaTime';
import { Offer, type Board, type BoardQuery } from '@/types/matches';

import { completeOffers, toBoardOffer } from './offerRecords';
import { scoresAround, take, type Listed, type OpenOffers } from './openOffers';
import { recommendOffers } from './recommendations';
import { selectProposalsTo } from './teamOffers';
import { loadViewer, type Viewer } from './viewer';
import type { Reader } from '../db/database';
import { toPage } from '../util/paging';

/** Past this, a time is written with a sign and no longer compares as text. */
const LAST_DAY = '9999-12-30';

interface Listing {
  /** One more than the limit, if there are that many. */
  offers: Offer[];
  reach: Reach;
}

const filterOf = ({ from, to, code }: BoardQuery): Reach => ({
  code,
  minStartAt: from && toIso(startOfDay(from)),
  maxStartAt: to && to < LAST_DAY ? toIso(startOfDay(to) + DAY - 1) : undefined,
});

function firstWithin({ now }: Reader, listed: Iterable<Listed>, filter: Reach, count: number): Offer[] {
  const after = toIso(now);
  const isWanted = ({ offer }: Listed): boolean =>
    offer.startAt > after && isInReach(toBoardOffer(offer), filter);
  return take(listed, count, isWanted).map(({ offer }) => offer);
}

function byStart(reader: Reader, open: OpenOffers, query: BoardQuery): Listing {
  const filter = filterOf(query);
  const offers = firstWithin(reader, open.soonest(), filter, query.limit + 1);
  return { offers, reach: { ...filter, maxStartAt: offers[query.limit]?.startAt ?? filter.maxStartAt } };
}

/** Proposals to the team come first, whatever their gap and division. */
async function byScore(
  reader: Reader,
  open: OpenOffers,
  { team }: Viewer,
  query: BoardQuery,
): Promise<Listing> {
  const received = await completeOffers(reader, await selectProposalsTo(reader, team.id).execute());
  const proposals = received.filter((offer) => isInReach(toBoardOffer(offer), filterOf(query)));

  const filter = { ...filterOf(query), division: team.division };
  const gap = query.gap === 'any' ? Infinity : query.gap;
  const wanted = query.limit + 1 - proposals.length;
  const closest = firstWithin(reader, open.closestTo(team.score, gap), filter, wanted);
  const firstLeftOut = closest[wanted - 1];
  const farthest = firstLeftOut ? Math.abs(firstLeftOut.host.score - team.score) : gap;
  return {
    offers: [...proposals.map((offer) => Offer.parse(offer)), ...closest],
    reach: { ...filter, ...scoresAround(team.score, farthest) },
  };
}

/** By closeness of score or, with no team, by start. The reply holds no field that its schema does not name. */
export async function listBoard(
  reader: Reader,
  open: OpenOffers,
  userId: string,
  query: BoardQuery,
): Promise<Board> {
  const viewer = await loadViewer(reader, userId, query.teamId);
  const { offers, reach } = viewer
    ? await byScore(reader, open, viewer, query)
    : byStart(reader, open, query);
  const strip = viewer && query.recommended ? await recommendOffers(reader, open, viewer) : undefined;
  return {
    ...toPage(offers, query.limit),
    recommended: strip?.offers ?? [],
    reach: [reach, ...(strip?.reach ?? [])],
  };
}
