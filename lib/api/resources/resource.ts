import type { Reach } from '@/domain/boardReach';
import type { Topic } from '@/types/live';

/** Something the app reads: where it is, what makes it stale and, for the compiler alone, its type. */
export interface Resource<Data> {
  path: string;
  topics: Topic[];
  /** For the `board` topic: the open offers that a reply shows, and where new ones could enter it. */
  onBoard?(data: Data): { offers: readonly { id: string }[]; reach?: readonly Reach[] };
  type?: Data;
}
