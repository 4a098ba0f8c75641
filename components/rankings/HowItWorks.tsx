import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { rankingWords } from '@/lib/i18n/rankings';
import { useWords } from '@/lib/i18n/words';

import { IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Heading } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** The button that opens the rules. */
export const HowItWorks = memo(function HowItWorks(): ReactNode {
  const words = useWords(rankingWords);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="help-circle-outline" label={words.howTitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={words.howTitle} onClose={() => setIsOpen(false)}>
          {words.how.map(([title, text]) => (
            <View key={title} style={layout.tight}>
              <Heading>{title}</Heading>
              <Text tone="secondary">{text}</Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
});
