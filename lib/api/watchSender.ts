import {
  MAX_TOPIC_LENGTH,
  MAX_WATCHED_OFFERS,
  MAX_WATCHED_REACHES,
  MAX_WATCHED_TOPICS,
} from '@/domain/liveProtocol';
import type { Watch } from '@/types/live';

import type { WatchedRead } from '../offline/reads';

/** Long enough for a screen's reads to be gathered into one message. */
const GATHER_MS = 50;
/** Keeps the quickest thumb within the socket's limit on messages. */
const MIN_GAP_MS = 600;

/** Undefined, which means the whole board, if a list does not say its reach or is too long to describe. */
function boardOf(reads: readonly WatchedRead[]): Watch['board'] {
  const lists = reads
    .filter(({ resource }) => resource.topics.includes('board'))
    .map(({ resource, data }) => (data ? resource.onBoard?.(data) : undefined));
  if (lists.length === 0 || lists.some((list) => !list?.reach)) return undefined;
  const offerIds = [...new Set(lists.flatMap((list) => list?.offers.map(({ id }) => id) ?? []))];
  const reach = lists.flatMap((list) => list?.reach ?? []);
  return offerIds.length <= MAX_WATCHED_OFFERS && reach.length <= MAX_WATCHED_REACHES
    ? { offerIds, reach }
    : undefined;
}

export function watchOf(reads: readonly WatchedRead[], showsRankings: boolean): Watch {
  // A longer topic holds an id from a broken link. Past the limit, it is teams that wait for a focus.
  const topics = [...new Set(reads.flatMap(({ resource }) => resource.topics))]
    .filter((topic) => topic.length <= MAX_TOPIC_LENGTH)
    .sort((a, b) => Number(a.startsWith('team:')) - Number(b.startsWith('team:')))
    .slice(0, MAX_WATCHED_TOPICS);
  return {
    topics,
    since: reads.length > 0 ? Math.min(...reads.map(({ position }) => position)) : undefined,
    board: boardOf(reads),
    showsRankings,
  };
}

/** Keeps the server told of what the phone shows, with one watch unanswered at a time. */
export class WatchSender {
  private isChanged = false;
  /** Also while there is no socket: the next one's first message will be the watch. */
  private isAwaitingAnswer = true;
  private sentAt = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly current: () => Watch,
    private readonly send: (watch: Watch) => void,
  ) {}

  /** Whether the server knows all that is watched now. */
  get isSettled(): boolean {
    return !this.isChanged && !this.isAwaitingAnswer;
  }

  changed(): void {
    this.isChanged = true;
    if (this.isAwaitingAnswer) return;
    const waitMs = Math.min(MIN_GAP_MS, Math.max(GATHER_MS, this.sentAt + MIN_GAP_MS - Date.now()));
    this.timer ??= setTimeout(() => {
      this.sentAt = Date.now();
      this.send(this.take());
    }, waitMs);
  }

  /** The watch to send now. */
  take(): Watch {
    this.close();
    this.isChanged = false;
    return this.current();
  }

  answered(): void {
    this.isAwaitingAnswer = false;
    if (this.isChanged) this.changed();
  }

  close(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.isAwaitingAnswer = true;
  }
}
