import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useOperator } from '@/lib/hooks/useOperator';
import { commonWords } from '@/lib/i18n/common';
import { privacyWords } from '@/lib/i18n/privacy';
import { useWords } from '@/lib/i18n/words';

import { Frame, useContentStyle } from '../shell/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function OperatorCard(): ReactNode {
  const words = useWords(privacyWords);
  const common = useWords(commonWords);
  const { operator, hasFailed, retry } = useOperator();
  if (hasFailed) {
    return (
      <Card>
        <Text tone="secondary">{words.operatorUnknown}</Text>
        <Button look="outline" label={common.retry} onPress={retry} />
      </Card>
    );
  }
  const details = [operator?.name, operator?.contact].filter(Boolean).join('\n');
  return (
    <Card testID="operator">
      {details !== '' && (
        <Text variant="row" selectable>
          {details}
        </Text>
      )}
      {operator && <Text tone="secondary">{details ? words.operatorHint : words.noOperator}</Text>}
    </Card>
  );
}

/** Open to everyone, signed in or not. */
export function Privacy(): ReactNode {
  const words = useWords(privacyWords);
  return (
    <Frame title={words.title}>
      <ScrollView tabIndex={0} contentContainerStyle={useContentStyle()}>
        <Text>{words.age}</Text>
        {words.sections.map(({ title, lines }) => (
          <Section key={title} title={title}>
            <Card>
              {lines.map((line) => (
                <Text key={line}>{line}</Text>
              ))}
            </Card>
          </Section>
        ))}
        <Section title={words.operator}>
          <OperatorCard />
        </Section>
      </ScrollView>
    </Frame>
  );
}
