import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  checkAnswering,
  checkBooking,
  checkCancelling,
  checkEntering,
  isLateCancel,
  sidesOf,
} from '@/domain/offer';
import { offerPath, resources } from '@/lib/api/resources';
import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useMe, useMyTeams } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useWaitingWrites } from '@/lib/hooks/useOutbox';
import { matchWords } from '@/lib/i18n/matches';
import { useWords } from '@/lib/i18n/words';
import { showToast } from '@/lib/toast';
import { isOnline } from '@/store/connection';
import { useSignal } from '@/store/signal';
import type { Offer, OfferDetail, Review } from '@/types/matches';

import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** The side of this match that I manage, if any. */
export function useMySide(offer: Offer): string | undefined {
  const { managedIds } = useMyTeams();
  return sidesOf(offer).find((teamId) => managedIds.includes(teamId));
}

function Caption({ children }: { children: string }): ReactNode {
  return (
    <Text variant="meta" style={layout.centredText}>
      {children}
    </Text>
  );
}

/** Booking is never queued: only the server can say who was first. */
function Booking({ offer, now }: { offer: Offer; now: number }): ReactNode {
  const words = useWords(matchWords);
  const account = useAccount();
  const isReachable = useSignal(isOnline);
  const { active, acting, managedIds } = useMyTeams();
  const { run, isBusy } = useAction();
  const team =
    active.find(({ teamId }) => teamId === offer.invitedTeamId && managedIds.includes(teamId)) ?? acting;
  if (!team) return offer.status === 'open' && <Caption>{words.bookManagers}</Caption>;
  if (checkBooking(offer, team.teamId, managedIds, now)) return null;

  const book = async (): Promise<void> => {
    account.reads.put(
      resources.offer(offer.id),
      await account.writes.send<OfferDetail>('POST', `${offerPath(offer.id)}/book`, { teamId: team.teamId }),
    );
    showToast(words.booked);
  };
  return (
    <>
      <Button
        testID="book"
        label={words.book}
        isDisabled={!isReachable}
        isBusy={isBusy}
        onPress={() => run(book)}
      />
      <Caption>{isReachable ? words.bookingFor(team.teamName) : words.bookOffline}</Caption>
    </>
  );
}

function Cancelling({ offer, teamId, now }: { offer: Offer; teamId: string; now: number }): ReactNode {
  const words = useWords(matchWords);
  const account = useAccount();
  const { run, isBusy } = useAction();
  if (checkCancelling(offer, teamId, now)) return null;

  const isDeclining = offer.status === 'open' && teamId !== offer.hostTeamId;
  const question = {
    title: words.cancelTitle,
    hint: isLateCancel(offer, now) ? words.lateCancelHint : words.cancelHint,
    action: words.cancelAction,
    isDestructive: true,
  };
  const cancel = (): Promise<void> =>
    account.writes.send('POST', `${offerPath(offer.id)}/cancel`, { teamId });
  return (
    <Button
      look="outline"
      label={isDeclining ? words.decline : words.cancel}
      isBusy={isBusy}
      onPress={() => run(cancel, { question })}
    />
  );
}

function ResultStep({ offer, teamId, now }: { offer: Offer; teamId: string; now: number }): ReactNode {
  const words = useWords(matchWords);
  const { managedIds } = useMyTeams();
  const isWaiting = useWaitingWrites().some((write) => write.offerId === offer.id);
  const open = (): void => router.push(`/match/${offer.id}/result`);

  if (!checkAnswering(offer, teamId, managedIds))
    return !isWaiting && <Button label={words.steps.answerResult} onPress={open} />;
  if (checkEntering(offer, teamId, now)) return null;
  return offer.result || isWaiting ? (
    <Button look="outline" label={words.correct} onPress={open} />
  ) : (
    <Button label={words.steps.enterResult} onPress={open} />
  );
}

function Reviewing({ resultId }: { resultId: string }): ReactNode {
  const words = useWords(matchWords);
  const account = useAccount();
  const { run, isBusy } = useAction();
  const decide = (decision: Review['decision'], action: string) => (): void =>
    run(() => account.writes.send('POST', `/results/${resultId}/review`, { decision }), {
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
export function MatchActions({ offer }: { offer: Offer }): ReactNode {
  const now = useNow();
  const teamId = useMySide(offer);
  const isCurator = useMe()?.role === 'curator';
  return (
    <>
      <Booking offer={offer} now={now} />
      {teamId && <ResultStep offer={offer} teamId={teamId} now={now} />}
      {teamId && <Cancelling offer={offer} teamId={teamId} now={now} />}
      {isCurator && offer.status === 'disputed' && offer.result && <Reviewing resultId={offer.result.id} />}
    </>
  );
}
