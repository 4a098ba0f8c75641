import { useState } from 'react';

import { CallError } from '@/lib/api/client';
import { isSame } from '@/lib/draft';
import { useForm, type Form } from '@/lib/hooks/useForm';
import { useOfferWrites } from '@/lib/hooks/useOfferWrites';
import { useReopenedWrite, useWaitingWrites } from '@/lib/hooks/useOutbox';
import type { WaitingWrite } from '@/lib/offline/outbox';
import type { RefusalBody } from '@/types/common';
import type { MatchResult, NewResult, Offer } from '@/types/matches';

import { changeOf, ticksOf, type Ticks } from './PlayerChecks';
import { checkTypedSets, playedSets, typedSets, type TypedSets } from './SetFields';

export interface ResultForm {
  form: Form<{ sets: TypedSets; players: Ticks }>;
  /** What a co-manager has sent since the typing began. */
  rival?: MatchResult;
  send: () => void;
}

/** The result that a refusal says now stands. Having been told of it, the sender may replace it. */
function toldOf(refusal?: RefusalBody): string | undefined {
  const resultId = refusal?.current?.resultId;
  return typeof resultId === 'string' ? resultId : undefined;
}

/** Enters a result, or corrects the one that this team has sent or is waiting to send. */
export function useResultForm(offer: Offer, teamId: string): ResultForm {
  const writes = useOfferWrites();
  const anyReopened = useReopenedWrite<NewResult>();
  const reopened = anyReopened?.kind === 'result' ? anyReopened : undefined;
  const waiting = useWaitingWrites()
    .filter((write) => write.offerId === offer.id && write.kind === 'result')
    .at(-1) as WaitingWrite<NewResult> | undefined;
  const ours = offer.result?.enteredBy === teamId ? offer.result : undefined;

  const form = useForm(
    { sets: typedSets(waiting?.body.sets ?? ours?.sets), players: ticksOf(waiting?.body) },
    ({ sets }) => ({ sets: checkTypedSets(sets, offer) }),
    { typed: reopened && { sets: typedSets(reopened.body.sets), players: ticksOf(reopened.body) } },
  );

  // What the typed sets would replace. It follows the match until the typing begins.
  const standing = {
    resultId: waiting?.body.expected ? waiting.body.expected.resultId : (ours?.id ?? null),
    sets: waiting?.body.sets,
  };
  const [seen, setSeen] = useState({ ...standing, resultId: toldOf(reopened?.refusal) ?? standing.resultId });
  if (!form.isDirty && !form.isBusy && seen.resultId !== standing.resultId) setSeen(standing);

  const send = (): void =>
    form.submit(async ({ sets, players }) => {
      const { playerIds, expected } = changeOf(players);
      // An entry that never left the device is dropped, and this one replaces what that one would have.
      const replaced = waiting?.isUntried ? waiting.body.expected : seen;
      const body = {
        teamId,
        sets: playedSets(sets, offer.format),
        playerIds,
        expected: { resultId: null, ...replaced, ...expected },
      };
      await writes.enterResult(offer, body, waiting?.key).catch((error: unknown) => {
        const resultId = toldOf(error instanceof CallError ? error.body : undefined);
        if (resultId) setSeen({ resultId, sets: undefined });
        throw error;
      });
    });

  const isUnseen = reopened !== undefined || (ours?.id !== seen.resultId && !isSame(ours?.sets, seen.sets));
  const isRivalled = form.isDirty && !form.isBusy && isUnseen;
  return { form, rival: isRivalled ? ours : undefined, send };
}
