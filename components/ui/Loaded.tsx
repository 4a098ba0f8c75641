import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/lib/announce';
import type { CallError } from '@/lib/api/client';
import { useAction } from '@/lib/hooks/useAction';
import type { PagedRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { formatRecent } from '@/lib/i18n/dates';
import { useLanguage, useWords } from '@/lib/i18n/words';
import { colors } from '@/lib/theme/tokens';
import { isOnline } from '@/store/connection';
import { useSignal } from '@/store/signal';

import { Button } from './Button';
import { Card } from './Card';
import { layout } from './layout';
import { Notice, type NoticeProps } from './Notice';
import { Text } from './Text';

function Placeholders(): ReactNode {
  return (
    <View role="progressbar" aria-label={useWords(commonWords).loading} style={layout.stack}>
      {[0, 1, 2].map((key) => (
        <Card key={key}>
          <View style={[styles.bar, { width: '55%' }]} />
          <View style={[styles.bar, { width: '80%' }]} />
        </Card>
      ))}
    </View>
  );
}

function noticeFor({ status, body, message }: CallError, words: (typeof commonWords)['en']): NoticeProps {
  if (body.code === 'unreachable')
    return { icon: 'cloud-offline-outline', title: words.notSavedTitle, hint: words.notSavedHint };
  // An id that is not even well formed came from a broken link.
  if (status === 404 || body.code === 'invalid_request')
    return { icon: 'compass-outline', title: words.goneTitle, hint: words.goneHint };
  if (status === 403) return { icon: 'lock-closed-outline', title: words.notAllowedTitle, hint: message };
  return { icon: 'alert-circle-outline', title: words.failedTitle, hint: message };
}

/** What stands in for data that the device does not have: loading, offline, gone or failed. */
export function NotLoaded({
  error,
  refresh,
}: {
  error?: CallError;
  refresh: () => Promise<void>;
}): ReactNode {
  const words = useWords(commonWords);
  const { run, isBusy } = useAction();
  const notice = error && noticeFor(error, words);
  useAnnouncement(notice?.title);
  if (!notice) return <Placeholders />;
  return (
    <Notice {...notice}>
      {!error.isRefusal && (
        <Button look="outline" label={words.retry} isBusy={isBusy} onPress={() => run(refresh)} />
      )}
    </Notice>
  );
}

/** Says how old the data is, when it could not be refreshed. */
function Staleness({ read: { error, fetchedAt } }: { read: PagedRead<unknown> }): ReactNode {
  const language = useLanguage();
  const isReachable = useSignal(isOnline);
  if (!fetchedAt || (isReachable && !error)) return null;
  const cause = error && error.status > 0 ? `${error.message} ` : '';
  return (
    <Text variant="meta" tone="warning">
      {cause + commonWords[language].lastUpdated(formatRecent(fetchedAt, language))}
    </Text>
  );
}

/** A read in all of its states. */
export function Loaded<Data>({
  read,
  children,
}: {
  read: PagedRead<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const words = useWords(commonWords);
  if (read.data === undefined) return <NotLoaded {...read} />;
  return (
    <>
      <Staleness read={read} />
      {children(read.data)}
      {read.showMore && <Button look="text" label={words.showMore} onPress={read.showMore} />}
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 14, borderRadius: 7, backgroundColor: colors.border } });
