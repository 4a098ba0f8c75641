import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { resources } from '@/lib/api/resources';
import { useAccount } from '@/lib/hooks/useAccount';
import { homeWords } from '@/lib/i18n/home';
import { useWords } from '@/lib/i18n/words';
import { colors } from '@/lib/theme/tokens';
import { useSignal } from '@/store/signal';

import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

export function AlertsBell(): ReactNode {
  const words = useWords(homeWords);
  const alerts = useSignal(useAccount().reads.signal(resources.alerts())).data?.items ?? [];
  const unread = alerts.filter((alert) => !alert.read).length;
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? words.unreadAlerts(unread) : words.alerts}
      onPress={() => router.push('/alerts')}
    >
      {unread > 0 && (
        <Text variant="label" allowFontScaling={false} style={styles.badge}>
          {unread > 9 ? '9+' : unread}
        </Text>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 5,
    right: 3,
    minWidth: 16,
    lineHeight: 16,
    paddingHorizontal: 3,
    borderRadius: 8,
    overflow: 'hidden',
    textAlign: 'center',
    color: colors.onFill,
    backgroundColor: colors.accentFill,
  },
});
