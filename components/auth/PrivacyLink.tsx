import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { privacyWords } from '@/lib/i18n/privacy';
import { useWords } from '@/lib/i18n/words';

import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** The age rule, and the way to the privacy page. */
export function PrivacyLink(): ReactNode {
  const words = useWords(privacyWords);
  return (
    <View>
      <Text variant="meta" style={layout.centredText}>
        {words.age}
      </Text>
      <Button look="text" label={words.link} onPress={() => router.push('/privacy')} />
    </View>
  );
}
