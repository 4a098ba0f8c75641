import type { Reach } from '@/domain/boardReach';
import type { Topic } from '@/types/live';

/** Something the app reads: where it is, what makes it stale and, for the compiler alone, its type. */
export interface Resource<Data> {
  path: string;
  topics: Topic[];
  /** For the `board` topic: the open offers that a reply shows, and where new ones could enter it. */
  onBoard?(data: Data): { offers: readonly { id: string }[]; reach?: readonly Reach[] };
  /** The reply once these offers have left the board. Undefined if it has to be fetched instead. */
  withoutOffers?(data: Data, ids: readonly string[]): Data | undefined;
  type?: Data;
}
