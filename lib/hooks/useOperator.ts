import { useEffect, useState } from 'react';

import type { Operator } from '@/types/operator';

import { call } from '../api/client';

/** Who runs the server. It is asked outside the account's cache, since nobody may be signed in. */
export function useOperator(): { operator?: Operator; hasFailed: boolean; retry: () => void } {
  const [outcome, setOutcome] = useState<Operator | 'failed'>();
  const isWanted = outcome === undefined;
  useEffect(() => {
    if (isWanted) call<Operator>({ url: '/operator' }).then(setOutcome, () => setOutcome('failed'));
  }, [isWanted]);
  return {
    operator: outcome === 'failed' ? undefined : outcome,
    hasFailed: outcome === 'failed',
    retry: () => setOutcome(undefined),
  };
}
