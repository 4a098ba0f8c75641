import type { ReactNode } from 'react';

import { useWaitingWrites } from '@/lib/hooks/useOutbox';
import { commonWords } from '@/lib/i18n/common';
import { matchWords } from '@/lib/i18n/matches';
import { joined, useWords } from '@/lib/i18n/words';

import { ListItem } from '../ui/ListItem';
import { Section } from '../ui/Section';

/** The writes that wait for a signal: all of them, or one match's. */
export function WaitingWrites({ offerId }: { offerId?: string }): ReactNode {
  const words = useWords(matchWords);
  const { willSend } = useWords(commonWords);
  const writes = useWaitingWrites().filter((write) => !offerId || write.offerId === offerId);
  return (
    <Section title={words.unsent}>
      {writes.map(({ key, kind, title }) => (
        <ListItem
          key={key}
          icon="cloud-upload-outline"
          title={title}
          detail={joined(words.writes[kind], willSend)}
        />
      ))}
    </Section>
  );
}
