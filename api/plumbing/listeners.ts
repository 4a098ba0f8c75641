import type { WebSocket } from 'ws';

import type { Session } from '@/server/accounts/sessions';
import { concerns, staleTopics, type Interest, type News } from '@/server/live/news';
import type { StaleTopics, Topic } from '@/types/live';

/** A bigger change reaches a program that watches nothing as a new version of the table alone. */
const MAX_TOPICS_UNASKED = 100;

/** A match may be a private proposal, so only someone who has its id hears of it. */
const isToldUnasked = (topic: Topic): boolean => !topic.startsWith('match:');

export type Untold = Omit<StaleTopics, 'topics'> & { spreadMs: number };

/** A signed-in socket: what its phone shows, and what it has yet to be told. */
export interface Listener {
  readonly socket: WebSocket;
  readonly session: Session;
  readonly readsLines: boolean;
  /** Undefined for a program that has sent no watch, and hears of everything. */
  interest: Interest | undefined;
  wantsScoresAtOnce: boolean;
  /** The version of the table that it was last told of. */
  version: number;
  untold: Untold | undefined;
}

function addTo<Key>(groups: Map<Key, Set<Listener>>, key: Key, listener: Listener): void {
  groups.set(key, (groups.get(key) ?? new Set<Listener>()).add(listener));
}

function removeFrom<Key>(groups: Map<Key, Set<Listener>>, key: Key, listener: Listener): void {
  const group = groups.get(key);
  if (group?.delete(listener) && group.size === 0) groups.delete(key);
}

/** This process's listeners, indexed so that news costs in proportion to those whom it may concern. */
export class Listeners {
  readonly all = new Set<Listener>();
  private readonly byUser = new Map<string, Set<Listener>>();
  private readonly byTopic = new Map<Topic, Set<Listener>>();
  private readonly hearingEverything = new Set<Listener>();

  add(listener: Listener): void {
    this.all.add(listener);
    this.hearingEverything.add(listener);
    addTo(this.byUser, listener.session.userId, listener);
  }

  remove(listener: Listener): void {
    this.all.delete(listener);
    removeFrom(this.byUser, listener.session.userId, listener);
    this.dropInterest(listener);
  }

  ofUser(userId: string): Listener[] {
    return [...(this.byUser.get(userId) ?? [])];
  }

  setInterest(listener: Listener, interest: Interest): void {
    this.dropInterest(listener, interest.topics);
    listener.interest = interest;
    for (const topic of interest.topics) addTo(this.byTopic, topic, listener);
  }

  /** Until its next watch. */
  mute(listener: Listener, topic: Topic): void {
    removeFrom(this.byTopic, topic, listener);
  }

  /** Those whom the news concerns, each with the topics that it makes stale for them. */
  audienceOf(news: News): Map<Listener, Topic[]> {
    const audience = new Map<Listener, Topic[]>();
    const unasked = news.topics.size <= MAX_TOPICS_UNASKED ? [...news.topics].filter(isToldUnasked) : [];
    const include = (listener: Listener): void => {
      const topics = listener.interest ? staleTopics(news, listener.interest) : unasked;
      if (topics.length > 0) audience.set(listener, topics);
    };

    if (news.userIds) {
      for (const userId of news.userIds) this.byUser.get(userId)?.forEach(include);
      return audience;
    }
    this.hearingEverything.forEach(include);
    for (const topic of news.topics)
      for (const listener of this.byTopic.get(topic) ?? [])
        if (listener.interest && concerns(news, listener.interest)) include(listener);
    return audience;
  }

  /** Most topics outlast a watch, and taking one out of a large set and putting it back is slow. */
  private dropInterest(listener: Listener, kept?: ReadonlySet<Topic>): void {
    this.hearingEverything.delete(listener);
    for (const topic of listener.interest?.topics ?? []) if (!kept?.has(topic)) this.mute(listener, topic);
  }
}
