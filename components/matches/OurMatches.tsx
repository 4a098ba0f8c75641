import type { ReactNode } from 'react';

import { UNDER_WAY } from '@/domain/offer';
import { resources } from '@/lib/api/resources';
import { usePagedRead } from '@/lib/hooks/useRead';
import { matchWords } from '@/lib/i18n/matches';
import { useWords } from '@/lib/i18n/words';
import type { TeamOffer } from '@/types/matches';

import { OfferRow } from './OfferRow';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

const GROUPS = ['awaiting', 'underWay', 'over'] as const;

const groupOf = ({ awaits, status }: TeamOffer): (typeof GROUPS)[number] =>
  awaits ? 'awaiting' : UNDER_WAY.includes(status) ? 'underWay' : 'over';

export function OurMatches({ teamId }: { teamId: string }): ReactNode {
  const words = useWords(matchWords);
  const read = usePagedRead((limit) => resources.teamOffers(teamId, limit));

  function list(offers: TeamOffer[]): ReactNode {
    if (offers.length === 0)
      return <Notice icon="calendar-outline" title={words.emptyOurs} hint={words.emptyOursHint} />;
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
  return <Loaded read={read}>{({ items }) => list(items)}</Loaded>;
}
