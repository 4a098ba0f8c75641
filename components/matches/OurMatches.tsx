import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { awaitedStep, UNDER_WAY } from '@/domain/offer';
import { resources } from '@/lib/api/resources';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { usePagedRead } from '@/lib/hooks/useRead';
import { matchWords } from '@/lib/i18n/matches';
import { resultWords } from '@/lib/i18n/results';
import { useLanguage } from '@/lib/i18n/words';
import type { Offer, TeamOffer } from '@/types/matches';

import { OfferRow } from './OfferRow';
import { ListItem } from '../ui/ListItem';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

const GROUPS = ['awaiting', 'underWay', 'over'] as const;

const groupOf = ({ awaits, status }: TeamOffer): (typeof GROUPS)[number] =>
  awaits ? 'awaiting' : UNDER_WAY.includes(status) ? 'underWay' : 'over';

export function OurMatches({ teamId }: { teamId: string }): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const now = useNow();
  const { managedIds } = useMyTeams();
  const read = usePagedRead((limit) => resources.teamOffers(teamId, limit));

  function list(items: Offer[]): ReactNode {
    if (items.length === 0)
      return <Notice icon="calendar-outline" title={words.emptyOurs} hint={words.emptyOursHint} />;
    // Worked out again here, since a match may have started since the list was read.
    const offers = items.map((offer) => ({ ...offer, awaits: awaitedStep(offer, teamId, managedIds, now) }));
    return GROUPS.map((group) => (
      <Section key={group} title={words[group]}>
        {offers
          .filter((offer) => groupOf(offer) === group)
          .map((offer) => (
            <OfferRow key={offer.id} offer={offer} />
          ))}
      </Section>
    ));
  }

  return (
    <>
      {managedIds.includes(teamId) && (
        <ListItem
          icon="create-outline"
          title={resultWords[language].record}
          detail={resultWords[language].recordHint}
          onPress={() => router.push('/match/played')}
        />
      )}
      <Loaded read={read}>{({ items }) => list(items)}</Loaded>
    </>
  );
}
