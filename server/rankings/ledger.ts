import { scoreOfSets } from '@/domain/matchScore';
import { DEFAULT_SET_RULE, type SetScore } from '@/domain/sets';

import type { Tx } from '../db/database';
import { changeRecord } from '../record/changeRecord';
import type { RecordChange } from '../record/changes';

export interface FinishedMatch {
  hostTeamId: string;
  guestTeamId: string;
  sets: readonly SetScore[];
  offerId: string | null;
  playedAt: number;
  confirmedAt: number;
}

/** @deprecated Call `changeRecord`. */
export async function confirmMatches(
  tx: Tx,
  matches: readonly FinishedMatch[],
  onProgress?: (done: number) => void,
): Promise<object[]> {
  const changes = matches.map(({ offerId, ...match }): RecordChange =>
    offerId
      ? { kind: 'confirm', ...match, ...DEFAULT_SET_RULE, offerId, source: 'booked' }
      : { kind: 'add', ...match, score: scoreOfSets(match.sets) },
  );
  await changeRecord(tx, changes, onProgress);
  return [{}];
}
