import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import { usePagedRead } from '@/lib/hooks/useRead';
import { matchWords } from '@/lib/i18n/matches';
import { useWords } from '@/lib/i18n/words';

import { OfferRow } from './OfferRow';
import { Screen } from '../shell/Screen';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';

export function ReviewList(): ReactNode {
  const words = useWords(matchWords);
  const read = usePagedRead(resources.disputes);
  return (
    <Screen title={words.reviewList}>
      <Loaded read={read}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((offer) => <OfferRow key={offer.id} offer={offer} />)
          ) : (
            <Notice icon="checkmark-done" title={words.emptyReview} />
          )
        }
      </Loaded>
    </Screen>
  );
}
