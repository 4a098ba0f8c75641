import { isInReach, type BoardOffer, type Reach } from '@/domain/boardReach';
import type { Topic } from '@/types/live';

import { Trail } from './trail';
import { latestChanges, LOG_START, type LoggedChange } from '../db/changes';
import type { Db } from '../db/schema';

/** A few minutes of the busiest evening. A phone that was away for longer fetches what it shows again. */
const MAX_RECENT_CHANGES = 10_000;
/** A change that names this many teams or people takes as much room as one more change. */
const NAMES_PER_CHANGE = 20;

/** A logged change, as phones' reads see it. */
export interface News {
  position: number;
  topics: ReadonlySet<Topic>;
  /** Whom it is for, unless it is for anyone. */
  userIds?: ReadonlySet<string>;
  offer?: BoardOffer;
  hasLeft?: boolean;
}

/** What one socket's phone shows. */
export interface Interest {
  userId: string;
  topics: ReadonlySet<Topic>;
  board?: { offerIds: ReadonlySet<string>; reach: readonly Reach[] };
}

const NO_TOPICS: ReadonlySet<Topic> = new Set();
const BOARD: ReadonlySet<Topic> = new Set(['board']);

export function newsOf(change: LoggedChange): News {
  const { position } = change;
  switch (change.kind) {
    case 'stale':
      return { position, topics: new Set(change.topics), userIds: change.userIds && new Set(change.userIds) };
    case 'teams':
      return { position, topics: new Set(change.teamIds.map((id) => `team:${id}` as const)) };
    case 'board':
      return { position, topics: BOARD, offer: change.offer, hasLeft: change.hasLeft };
    default:
      return { position, topics: NO_TOPICS };
  }
}

/** Whether news on a topic that a phone watches can change what that phone shows. */
export function concerns({ userIds, offer, hasLeft }: News, { userId, board }: Interest): boolean {
  if (userIds) return userIds.has(userId);
  if (!offer || !board) return true;
  return board.offerIds.has(offer.id) || (!hasLeft && board.reach.some((reach) => isInReach(offer, reach)));
}

export function staleTopics(news: News, interest: Interest): Topic[] {
  if (!concerns(news, interest)) return [];
  const [fewer, more] =
    news.topics.size < interest.topics.size ? [news.topics, interest.topics] : [interest.topics, news.topics];
  const topics: Topic[] = [];
  for (const topic of fewer) if (more.has(topic)) topics.push(topic);
  return topics;
}

/** Read from the log, so that a phone can pick up where it left off on a server that has just started. */
export async function loadRecentNews(db: Db): Promise<{ seq: number; recent: Trail<News> }> {
  const changes = await latestChanges(db, { limit: MAX_RECENT_CHANGES });
  const { seq } = changes.at(-1) ?? LOG_START;
  // Pruning leaves gaps among the oldest.
  const [first = LOG_START, ...rest] = changes.filter(
    (change, index) => change.seq === seq - (changes.length - 1 - index),
  );
  const recent = new Trail<News>(
    first.position,
    MAX_RECENT_CHANGES,
    ({ topics, userIds }) => 1 + Math.floor((topics.size + (userIds?.size ?? 0)) / NAMES_PER_CHANGE),
  );
  for (const change of rest) recent.add(newsOf(change));
  return { seq, recent };
}
