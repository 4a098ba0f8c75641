import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { awaitedStep, hasStarted } from '@/domain/offer';
import { useKeptOffers } from '@/lib/hooks/useKeptForOffline';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useScoreOf } from '@/lib/hooks/useRankings';
import { homeWords } from '@/lib/i18n/home';
import { matchWords } from '@/lib/i18n/matches';
import { useWords } from '@/lib/i18n/words';
import type { Home } from '@/types/home';
import type { Offer, TeamOffer } from '@/types/matches';

import { OfferRow } from '../matches/OfferRow';
import { openMatches } from '../matches/openMatches';
import { Button } from '../ui/Button';
import { ListItem } from '../ui/ListItem';
import { Section } from '../ui/Section';

/** Home as of now. When the next match starts it waits for its result, and the one after it is next. */
function useAsOfNow(home: Home, teamId: string): { awaiting: TeamOffer[]; next?: Offer } {
  const now = useNow();
  const { managedIds } = useMyTeams();
  const kept = useKeptOffers(teamId)?.items ?? [];
  const { nextMatch } = home;
  const started = nextMatch && hasStarted(nextMatch, now) ? [nextMatch] : [];
  return {
    awaiting: [...started, ...home.awaiting]
      .map((offer) => ({ ...offer, awaits: awaitedStep(offer, teamId, managedIds, now) }))
      .filter((offer) => offer.awaits),
    next:
      started.length > 0
        ? kept.find((offer) => offer.status === 'booked' && !hasStarted(offer, now))
        : (nextMatch ?? undefined),
  };
}

export function TeamNews({ home, teamId }: { home: Home; teamId: string }): ReactNode {
  const words = useWords(homeWords);
  const myScore = useScoreOf(teamId);
  const { awaiting, next } = useAsOfNow(home, teamId);
  const rows = awaiting.map((offer) => <OfferRow key={offer.id} offer={offer} />);
  if (home.moreAwaiting)
    rows.push(
      <Button key="more" look="text" label={words.moreAwaiting} onPress={() => openMatches('ours')} />,
    );
  if (home.joinRequests > 0) {
    rows.push(
      <ListItem
        key="requests"
        icon="person-add-outline"
        title={words.joinRequests(home.joinRequests)}
        onPress={() => router.push(`/team/${teamId}/edit`)}
      />,
    );
  }

  return (
    <>
      <Section title={useWords(matchWords).awaiting}>{rows}</Section>
      <Section title={words.nextMatch}>
        {next ? (
          <OfferRow offer={next} />
        ) : (
          <ListItem icon="calendar-outline" title={words.noNextMatch} onPress={() => openMatches('board')} />
        )}
      </Section>
      <Section title={words.recommended}>
        {home.recommended.map((offer) => (
          <OfferRow key={offer.id} offer={offer} myScore={myScore} />
        ))}
      </Section>
    </>
  );
}
