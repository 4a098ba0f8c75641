import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SetScore } from '@/domain/sets';
import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { reopeningPath, useUnsentWrites } from '@/lib/hooks/useOutbox';
import { matchWords } from '@/lib/i18n/matches';
import { outboxWords } from '@/lib/i18n/outbox';
import { joined, useWords } from '@/lib/i18n/words';
import type { WaitingWrite } from '@/lib/offline/outbox';
import { isOnline } from '@/store/connection';
import { useSignal } from '@/store/signal';

import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** What was typed, beyond what the write's title says. */
const typedIn = ({ sets, reason, note }: { sets?: SetScore[]; reason?: string; note?: string }): string =>
  joined(sets?.map(({ host, guest }) => `${host}-${guest}`).join(', '), reason, note);

function UnsentWrite({ write }: { write: WaitingWrite }): ReactNode {
  const words = useWords(outboxWords);
  const kinds = useWords(matchWords).writes;
  const isReachable = useSignal(isOnline);
  const { outbox } = useAccount().writes;
  const { run } = useAction();
  const { refusal, delay } = write;
  const typed = typedIn(write.body);

  const whileOnline = delay ? words.willRetry(delay.message) : words.waiting;
  const state = refusal ? words.refused : isReachable ? whileOnline : words.willSend;
  const question = refusal
    ? { title: words.dismissTitle, hint: words.dismissHint, action: words.dismiss }
    : {
        title: words.withdrawTitle,
        hint: write.isUntried ? words.withdrawHint : words.mayHaveArrived,
        action: words.withdraw,
      };
  async function discard(): Promise<void> {
    if (!(await outbox.discard(write.key))) throw new Error(words.tooLateToWithdraw);
  }

  return (
    <Card testID="unsent-write">
      <View style={layout.looseRow}>
        {refusal ? (
          <Icon name="alert-circle" tone="down" />
        ) : (
          <Icon name="cloud-upload-outline" tone="accent" />
        )}
        <View style={layout.grow}>
          <Text variant="row">{write.title}</Text>
          <Text variant="meta">{joined(kinds[write.kind], state)}</Text>
        </View>
      </View>
      {typed !== '' && <Text selectable>{typed}</Text>}
      {refusal && <Text tone="down">{refusal.message}</Text>}
      <View style={layout.wrap}>
        {refusal && <Chip label={words.edit} onPress={() => router.push(reopeningPath(write))} />}
        <Chip
          label={question.action}
          onPress={() => run(discard, { question: { ...question, isDestructive: true } })}
        />
      </View>
    </Card>
  );
}

/** The writes that wait for a signal or were refused: all of them, or one match's. */
export function WaitingWrites({ offerId }: { offerId?: string }): ReactNode {
  const writes = useUnsentWrites().filter((write) => !offerId || write.offerId === offerId);
  return (
    <Section title={useWords(outboxWords).title}>
      {writes.map((write) => (
        <UnsentWrite key={write.key} write={write} />
      ))}
    </Section>
  );
}
