import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { alertText } from '@/domain/alertText';
import { resources } from '@/lib/api/resources';
import { useAccount } from '@/lib/hooks/useAccount';
import { useMarkAlertsRead } from '@/lib/hooks/useAlertWrites';
import { useRead } from '@/lib/hooks/useRead';
import { formatRecent } from '@/lib/i18n/dates';
import { homeWords } from '@/lib/i18n/home';
import { joined, useLanguage, useWords } from '@/lib/i18n/words';
import { alertLink } from '@/lib/notifier/alertLink';
import type { Alert } from '@/types/alerts';

import { Screen } from '../shell/Screen';
import { ListItem } from '../ui/ListItem';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';

function AlertItem({ alert }: { alert: Alert }): ReactNode {
  const language = useLanguage();
  // Opening the inbox marks everything read; what was new stays marked until it is closed.
  const [isNew] = useState(!alert.read);
  const link = alertLink(alert);
  return (
    <ListItem
      title={alertText(alert, language)}
      detail={joined(isNew && homeWords[language].unread, formatRecent(alert.createdAt, language))}
      isMine={isNew}
      onPress={link ? () => router.push(link) : undefined}
    />
  );
}

export function Inbox(): ReactNode {
  const words = useWords(homeWords);
  const account = useAccount();
  const read = useRead(resources.alerts());
  useMarkAlertsRead(read.data?.items.find((alert) => !alert.read)?.id);

  useEffect(() => account.alerts.askPermission(), [account]);

  return (
    <Screen title={words.alerts}>
      <Loaded read={read}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((alert) => <AlertItem key={alert.id} alert={alert} />)
          ) : (
            <Notice icon="notifications-outline" title={words.noAlerts} hint={words.noAlertsHint} />
          )
        }
      </Loaded>
    </Screen>
  );
}
