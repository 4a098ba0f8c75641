import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import { usePagedRead } from '@/lib/hooks/useRead';
import { moderationWords } from '@/lib/i18n/moderation';
import { useWords } from '@/lib/i18n/words';

import { ReviewCard } from './ReviewCard';
import { Screen } from '../shell/Screen';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';

export function ReviewList(): ReactNode {
  const words = useWords(moderationWords);
  const read = usePagedRead(resources.reviewList);
  return (
    <Screen title={words.reviewList}>
      <Loaded read={read}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((item) => <ReviewCard key={item.id} item={item} />)
          ) : (
            <Notice icon="checkmark-done" title={words.emptyList} hint={words.emptyListHint} />
          )
        }
      </Loaded>
    </Screen>
  );
}
