import { useSignal } from '@/store/signal';

import { commonWords } from '../i18n/common';
import { wordsNow } from '../i18n/words';
import { goBack } from '../navigation';
import type { WaitingWrite, Write } from '../offline/outbox';
import { showToast } from '../toast';
import { useAccount } from './useAccount';

export const useWaitingWrites = (): readonly WaitingWrite[] => useSignal(useAccount().writes.outbox.waiting);

/** Ends a form whose write may wait for a signal: says that it was sent or will be, and goes back. */
export function useSendOrQueue(): (write: Write, sentMessage: string) => Promise<void> {
  const { outbox } = useAccount().writes;
  return async (write, sentMessage) => {
    const outcome = await outbox.submit(write);
    showToast(outcome === 'sent' ? sentMessage : wordsNow(commonWords).willSend);
    goBack(write.offerId ? `/match/${write.offerId}` : '/matches');
  };
}
