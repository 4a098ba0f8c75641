import type { MatchCorrection, MatchVoiding, RecordedMatch } from '@/types/record';

import { useAccount } from './useAccount';
import { resources } from '../api/resources';
import { matchPath } from '../api/resources/record';

export interface RepairWrites {
  correctMatch: (id: string, correction: MatchCorrection) => Promise<void>;
  voidMatch: (id: string, voiding: MatchVoiding) => Promise<void>;
}

export function useRepairWrites(): RepairWrites {
  const { reads, writes } = useAccount();
  const repair = (step: string) => async (id: string, body: object) =>
    reads.put(
      resources.match(id),
      await writes.send<RecordedMatch>('POST', `${matchPath(id)}/${step}`, body),
    );
  return { correctMatch: repair('correct'), voidMatch: repair('void') };
}
