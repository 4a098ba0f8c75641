import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  checkAnswering,
  checkCancelling,
  checkEntering,
  checkListingPlayers,
  checkReposting,
  isLateCancel,
  sidesOf,
} from '@/domain/offer';
import type { KnownOffer } from '@/lib/api/resources/offers';
import { useAction } from '@/lib/hooks/useAction';
import { useMe, useMyTeams } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOfferWrites } from '@/lib/hooks/useOfferWrites';
import { useWaitingWrites } from '@/lib/hooks/useOutbox';
import { matchWords } from '@/lib/i18n/matches';
import { resultWords } from '@/lib/i18n/results';
import { useWords } from '@/lib/i18n/words';
import { showToast } from '@/lib/toast';
import type { Offer, Review } from '@/types/matches';

import { Booking } from './Booking';
import { Caption } from './Caption';
import { Button } from '../ui/Button';

/** The side of this match that I manage, if any. */
export function useMySide(offer: Offer): string | undefined {
  const { managedIds } = useMyTeams();
  return sidesOf(offer).find((teamId) => managedIds.includes(teamId));
}

interface StepProps {
  offer: Offer;
  teamId: string;
  now: number;
}

function Cancelling({ offer, teamId, now }: StepProps): ReactNode {
  const words = useWords(matchWords);
  const writes = useOfferWrites();
  const { run, isBusy } = useAction();
  if (checkCancelling(offer, teamId, now)) return null;

  const isDeclining = offer.status === 'open' && teamId !== offer.hostTeamId;
  const hint = isLateCancel(offer, now) ? words.lateCancelHint : words.cancelHint;
  const question = isDeclining
    ? { title: words.declineTitle, hint: words.declineHint, action: words.declineAction }
    : { title: words.cancelTitle, hint, action: words.cancelAction };
  // The status is the one that the question was asked about, whatever happens while it is open.
  const cancel = (): Promise<unknown> =>
    writes.cancel(offer.id, { teamId, expected: { status: offer.status } });
  return (
    <Button
      look="outline"
      label={isDeclining ? words.decline : words.cancel}
      isBusy={isBusy}
      onPress={() => run(cancel, { question: { ...question, isDestructive: true } })}
    />
  );
}

function Reposting({ offer, teamId, now }: StepProps): ReactNode {
  const words = useWords(matchWords);
  const writes = useOfferWrites();
  const { run, isBusy } = useAction();
  if (offer.repostedAs && teamId === offer.hostTeamId)
    return (
      <Button
        look="outline"
        label={words.reposted}
        onPress={() => router.push(`/match/${offer.repostedAs}`)}
      />
    );
  if (checkReposting(offer, teamId, now)) return null;

  const repost = (): Promise<void> => writes.repost(offer.id, { teamId }).then(() => showToast(words.posted));
  return (
    <>
      <Button label={words.repost} isBusy={isBusy} onPress={() => run(repost)} />
      <Caption>{words.repostHint}</Caption>
    </>
  );
}

function ResultStep({ offer, teamId, now }: StepProps): ReactNode {
  const { steps } = useWords(matchWords);
  const words = useWords(resultWords);
  const { managedIds } = useMyTeams();
  const isWaiting = useWaitingWrites().some((write) => write.offerId === offer.id);
  const open = (): void => router.push(`/match/${offer.id}/result`);

  if (!checkAnswering(offer, teamId, managedIds))
    return !isWaiting && <Button label={steps.answerResult} onPress={open} />;
  if (!checkEntering(offer, teamId, now)) {
    return offer.result || isWaiting ? (
      <Button look="outline" label={words.correct} onPress={open} />
    ) : (
      <Button label={steps.enterResult} onPress={open} />
    );
  }
  if (checkListingPlayers(offer, teamId, now)) return null;
  return (
    <Button
      look="outline"
      label={words.listPlayers}
      onPress={() => router.push(`/match/${offer.id}/players`)}
    />
  );
}

function Reviewing({ offer: { result, status, canReview } }: { offer: KnownOffer }): ReactNode {
  const words = useWords(matchWords);
  const writes = useOfferWrites();
  const isCurator = useMe()?.role === 'curator';
  const { run, isBusy } = useAction();
  if (!isCurator || status !== 'disputed' || !result || canReview === undefined) return null;
  if (!canReview) return <Caption>{words.ownDispute}</Caption>;

  const decide = (decision: Review['decision'], action: string) => (): void =>
    run(() => writes.review(result.id, { decision }), {
      question: { title: action, hint: words.reviewHint, action, isDestructive: decision === 'void' },
    });
  return (
    <>
      <Button
        label={words.confirmAsEntered}
        isDisabled={isBusy}
        onPress={decide('confirm', words.confirmAsEntered)}
      />
      <Button
        look="destructive"
        label={words.voidMatch}
        isDisabled={isBusy}
        onPress={decide('void', words.voidMatch)}
      />
    </>
  );
}

/** The steps that are open to this reader now, by the same checks that the server makes. */
export function MatchActions({ offer }: { offer: KnownOffer }): ReactNode {
  const now = useNow();
  const teamId = useMySide(offer);
  return (
    <>
      <Booking offer={offer} now={now} />
      {teamId && (
        <>
          <ResultStep offer={offer} teamId={teamId} now={now} />
          <Cancelling offer={offer} teamId={teamId} now={now} />
          <Reposting offer={offer} teamId={teamId} now={now} />
        </>
      )}
      <Reviewing offer={offer} />
    </>
  );
}
