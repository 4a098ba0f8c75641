import type { Topic } from '@/types/live';

/** Something the app reads: where it is, what makes it stale and, for the compiler alone, its type. */
export interface Resource<Data> {
  path: string;
  topics: Topic[];
  type?: Data;
}
