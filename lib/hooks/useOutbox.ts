import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { wasSignedOut } from '@/store/session';
import { useSignal } from '@/store/signal';

import { outboxWords } from '../i18n/outbox';
import { wordsNow } from '../i18n/words';
import { goBack } from '../navigation';
import type { WaitingWrite, Write } from '../offline/outbox';
import { showToast } from '../toast';
import { useAccount } from './useAccount';

/** Everything in the outbox, refused writes included. */
export const useUnsentWrites = (): readonly WaitingWrite[] => useSignal(useAccount().writes.outbox.waiting);

/** The writes that are still to be sent. */
export const useWaitingWrites = (): readonly WaitingWrite[] =>
  useUnsentWrites().filter(({ refusal }) => !refusal);

/** The address at which a write opens in its form again. */
export function reopeningPath({ formPath, offerId, key }: WaitingWrite): string {
  const path = formPath ?? (offerId ? `/match/${offerId}/result` : '/match/new');
  return `${path}${path.includes('?') ? '&' : '?'}write=${key}`;
}

/** The refused write that this form was opened to edit, as it was then. */
export function useReopenedWrite<Body = object>(): WaitingWrite<Body> | undefined {
  const { write: key } = useLocalSearchParams<{ write?: string }>();
  const { waiting } = useAccount().writes.outbox;
  const [write] = useState(() => waiting.get().find((other) => other.key === key));
  return write as WaitingWrite<Body> | undefined;
}

/**
 * Ends a form whose write may wait for a signal: says that it was sent or will be, and goes back. The write
 * takes the place of the one that was reopened, or of `replacedKey`.
 */
export function useSendOrQueue(): (write: Write, sentMessage: string, replacedKey?: string) => Promise<void> {
  const { outbox } = useAccount().writes;
  const reopened = useReopenedWrite();
  return async (write, sentMessage, replacedKey) => {
    const waiting = await outbox.submit(write, reopened?.key ?? replacedKey);
    const words = wordsNow(outboxWords);
    if (waiting && wasSignedOut.get()) return showToast(words.afterSignIn);
    showToast(
      waiting ? (waiting.delay ? words.willRetry(waiting.delay.message) : words.willSend) : sentMessage,
    );
    goBack(write.offerId ? `/match/${write.offerId}` : '/matches');
  };
}
