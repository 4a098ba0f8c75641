import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { colors, space, MAX_PAGE_WIDTH } from '@/lib/theme/tokens';

import { IconButton } from './Button';
import { layout } from './layout';
import { shielded, TapShield } from './TapShield';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the bottom of the screen, within a thumb's reach. Render it only while it is open. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const words = useWords(commonWords);
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={shielded(onClose)} style={StyleSheet.absoluteFill} />
        <View style={styles.sheet}>
          <View style={styles.header}>
            <Text variant="cardTitle" role="heading" style={layout.grow}>
              {title}
            </Text>
            <IconButton icon="close" label={words.close} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.form }]}
          >
            {children}
          </ScrollView>
        </View>
        <TapShield />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    maxHeight: '88%',
    backgroundColor: colors.page,
    borderTopLeftRadius: space.form,
    borderTopRightRadius: space.form,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.gap, paddingLeft: space.form },
  content: { paddingHorizontal: space.form, gap: space.loose },
});
