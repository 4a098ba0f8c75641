import type { Reach } from '@/domain/boardReach';
import { DAY, startOfDay, toIso } from '@/domain/koreaTime';
import { provinceOf } from '@/domain/regions';
import type { Board, BoardQuery } from '@/types/matches';

import { completeOffers } from './offerRecords';
import { closest, distanceFrom, openOffers, openTo, scoresAround } from './openOffers';
import { recommendOffers } from './recommendations';
import type { OfferQuery } from './teamOffers';
import { loadViewer, type Viewer } from './viewer';
import type { Reader } from '../db/database';
import type { OfferRow } from '../db/schema';
import { toPage } from '../util/paging';

/** Past this, a time is written with a sign and no longer compares as text. */
const LAST_DAY = '9999-12-30';

interface Listing {
  /** One more than the limit, if there are that many. */
  rows: OfferRow[];
  reach: Reach;
}

const filterOf = ({ from, to, code }: BoardQuery): Reach => ({
  code,
  minStartAt: from && toIso(startOfDay(from)),
  maxStartAt: to && to < LAST_DAY ? toIso(startOfDay(to) + DAY - 1) : undefined,
});

function filtered(reader: Reader, { code, minStartAt, maxStartAt }: Reach): OfferQuery {
  let query = openOffers(reader);
  if (minStartAt) query = query.where('startAt', '>=', minStartAt);
  if (maxStartAt) query = query.where('startAt', '<=', maxStartAt);
  return code ? query.where(provinceOf(code) === code ? 'provinceCode' : 'districtCode', '=', code) : query;
}

async function byStart(reader: Reader, query: BoardQuery): Promise<Listing> {
  const filter = filterOf(query);
  const rows = await openTo(filtered(reader, filter), null)
    .orderBy('startAt')
    .limit(query.limit + 1)
    .execute();
  return { rows, reach: { ...filter, maxStartAt: rows[query.limit]?.startAt ?? filter.maxStartAt } };
}

/** Proposals to the team come first, whatever their gap and division. */
async function byScore(reader: Reader, { team }: Viewer, query: BoardQuery): Promise<Listing> {
  const filter = filterOf(query);
  const open = filtered(reader, filter);
  const gap = query.gap === 'any' ? Infinity : query.gap;
  const wanted = query.limit + 1;
  const proposals = await open
    .where('invitedTeamId', '=', team.id)
    .orderBy('startAt')
    .limit(wanted)
    .execute();
  const offers = await closest(openTo(open, team.division), team.score, gap, wanted - proposals.length);

  const rows = [...proposals, ...offers];
  const firstLeftOut = rows.length === wanted ? offers.at(-1) : undefined;
  const farthest = firstLeftOut ? distanceFrom(team.score, firstLeftOut) : gap;
  return { rows, reach: { ...filter, division: team.division, ...scoresAround(team.score, farthest) } };
}

/** By closeness of score or, with no team, by start. */
export async function listBoard(reader: Reader, userId: string, query: BoardQuery): Promise<Board> {
  const viewer = await loadViewer(reader, userId, query.teamId);
  const listing = await (viewer ? byScore(reader, viewer, query) : byStart(reader, query));
  const strip = viewer && query.recommended ? await recommendOffers(reader, viewer) : { rows: [], reach: [] };
  const { items, more } = toPage(listing.rows, query.limit);
  const offers = await completeOffers(reader, [...items, ...strip.rows]);
  return {
    items: offers.slice(0, items.length),
    more,
    recommended: offers.slice(items.length),
    reach: [listing.reach, ...strip.reach],
  };
}
