import { toIso } from '@/domain/koreaTime';
import type { Home } from '@/types/home';

import type { Reader } from './db/database';
import type { OpenOffers } from './matches/openOffers';
import { recommendOpponents } from './matches/recommendations';
import { selectOffersOfTeam, selectProposalsTo, toTeamOffers } from './matches/teamOffers';
import { loadViewer, type Viewer } from './matches/viewer';
import { closingSoonPage } from './tournaments/listing';
import { toPage } from './util/paging';

const MAX_AWAITING = 5;
/** Matches are read by start, so those that need a result come before any cut. */
const MAX_MATCHES_READ = 200;

type TeamNews = Omit<Home, 'closingSoon' | 'moreClosingSoon'>;

const NO_NEWS: TeamNews = {
  awaiting: [],
  moreAwaiting: false,
  joinRequests: 0,
  nextMatch: null,
  recommended: [],
  reach: [],
};

async function countJoinRequests({ db }: Reader, teamId: string): Promise<number> {
  const { count } = await db
    .selectFrom('memberships')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('teamId', '=', teamId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return Number(count);
}

async function teamNews(reader: Reader, open: OpenOffers, viewer: Viewer): Promise<TeamNews> {
  const teamId = viewer.team.id;
  const isManager = viewer.managedIds.includes(teamId);
  const [matches, proposals, joinRequests, { offers: recommended, reach }] = await Promise.all([
    selectOffersOfTeam(reader, teamId, ['booked', 'resultPending'])
      .orderBy('startAt')
      .limit(MAX_MATCHES_READ)
      .execute(),
    isManager
      ? selectProposalsTo(reader, teamId)
          .limit(MAX_AWAITING + 1)
          .execute()
      : [],
    isManager ? countJoinRequests(reader, teamId) : 0,
    recommendOpponents(reader, open, viewer),
  ]);
  const now = toIso(reader.now);
  const started = isManager ? matches.filter(({ startAt }) => startAt <= now) : [];
  const next = matches.filter(({ startAt }) => startAt > now).slice(0, 1);

  // Results come before proposals, since a result that nobody answers confirms itself.
  const offers = await toTeamOffers(reader, viewer, [...next, ...started, ...proposals]);
  const awaiting = toPage(
    offers.filter((offer) => offer.awaits),
    MAX_AWAITING,
  );
  return {
    awaiting: awaiting.items,
    moreAwaiting: awaiting.more,
    joinRequests,
    nextMatch: offers.find(({ id }) => id === next[0]?.id) ?? null,
    recommended,
    reach,
  };
}

export async function viewHome(
  reader: Reader,
  open: OpenOffers,
  userId: string,
  chosenTeamId?: string,
): Promise<Home> {
  const viewer = await loadViewer(reader, userId, chosenTeamId);
  const { items, more } = await closingSoonPage(reader, userId);
  return {
    ...(viewer ? await teamNews(reader, open, viewer) : NO_NEWS),
    closingSoon: items,
    moreClosingSoon: more,
  };
}
