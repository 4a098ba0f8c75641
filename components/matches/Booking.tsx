import type { ReactNode } from 'react';

import { checkBooking, checkDivision, hasStarted, sidesOf } from '@/domain/offer';
import { clashOf, OFFER_PROBLEMS } from '@/domain/offerProblems';
import type { KnownOffer } from '@/lib/api/resources/offers';
import { useAction } from '@/lib/hooks/useAction';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useOfferWrites } from '@/lib/hooks/useOfferWrites';
import { useTable } from '@/lib/hooks/useRankings';
import { matchWords } from '@/lib/i18n/matches';
import { useLanguage } from '@/lib/i18n/words';
import { showToast } from '@/lib/toast';
import { isOnline } from '@/store/connection';
import { useSignal } from '@/store/signal';

import { Caption } from './Caption';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Book, or why this reader cannot. It is never queued: only the server can say who was first. */
export function Booking({ offer, now }: { offer: KnownOffer; now: number }): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const writes = useOfferWrites();
  const isReachable = useSignal(isOnline);
  const league = useTable()?.league;
  const { active, acting, managedIds } = useMyTeams();
  const { run, isBusy } = useAction();
  if (hasStarted(offer, now)) return null;

  const isOurs = active.some(({ teamId }) => sidesOf(offer).includes(teamId));
  if (offer.status === 'booked' && !isOurs)
    return (
      <Notice
        icon="lock-closed-outline"
        title={OFFER_PROBLEMS.alreadyBooked[language]}
        hint={words.takenHint}
      />
    );
  if (offer.status !== 'open') return null;

  const clashFor = (id: string, name: string): ReturnType<typeof clashOf> | null =>
    offer.clashingTeamIds?.includes(id) ? clashOf(name) : null;
  const hostClash = clashFor(offer.hostTeamId, offer.host.name);
  if (managedIds.includes(offer.hostTeamId))
    return hostClash && <Caption tone="warning">{hostClash[language]}</Caption>;

  const team = offer.invitedTeamId ? active.find(({ teamId }) => teamId === offer.invitedTeamId) : acting;
  if (team?.role !== 'manager' || checkBooking(offer, team.teamId, managedIds, now))
    return <Caption>{words.bookManagers}</Caption>;

  const { teamId, teamName } = team;
  const obstacle =
    checkDivision(offer, league?.team(teamId)?.division ?? null) ?? clashFor(teamId, teamName) ?? hostClash;
  const { action, forTeam, done } = words.booking[offer.invitedTeamId ? 'proposal' : 'offer'];
  return (
    <>
      <Button
        testID="book"
        label={action}
        isDisabled={!isReachable || obstacle !== null}
        isBusy={isBusy}
        onPress={() => run(() => writes.book(offer.id, { teamId }).then(() => showToast(done)))}
      />
      {obstacle ? (
        <Caption tone="warning">{obstacle[language]}</Caption>
      ) : (
        <Caption>{isReachable ? forTeam(teamName) : words.bookOffline}</Caption>
      )}
    </>
  );
}
