import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldState } from '@/lib/hooks/useForm';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { IconButton } from './Button';
import { Input } from './Field';
import { Icon } from './Icon';

export const SearchBox = memo(function SearchBox({
  label,
  value,
  onChange,
}: FieldState<string> & { label: string }): ReactNode {
  const words = useWords(commonWords);
  return (
    <View style={styles.box}>
      <Input
        testID="team-search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <View style={styles.clear}>
          <IconButton icon="close-circle" label={words.clear} onPress={() => onChange('')} />
        </View>
      ) : (
        <View style={styles.glass}>
          <Icon name="search" size={18} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingRight: TOUCH_TARGET - 8 },
  clear: { position: 'absolute', right: 0 },
  glass: { position: 'absolute', right: 12, pointerEvents: 'none' },
});
