import type { ReactNode } from 'react';
import { View } from 'react-native';

import { signed } from '@/domain/numbers';
import type { Resource } from '@/lib/api/resources';
import { useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { recordWords } from '@/lib/i18n/record';
import { useWords } from '@/lib/i18n/words';
import type { RepairPreview as Preview } from '@/types/record';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Text, toneOfChange } from '../ui/Text';

function Effect({ name, before, after }: Preview['host']): ReactNode {
  const { record } = useWords(commonWords);
  const change = after.score - before.score;
  return (
    <View accessible style={layout.row}>
      <View style={layout.grow}>
        <Text variant="row">{name}</Text>
        <Text variant="meta">{`${record(before.wins, before.losses)} → ${record(after.wins, after.losses)}`}</Text>
      </View>
      <View style={layout.end}>
        <Text variant="figure" tone={toneOfChange(change)}>
          {signed(change)}
        </Text>
        <Text variant="meta">{`${before.score} → ${after.score}`}</Text>
      </View>
    </View>
  );
}

/** What a repair would do to its two teams, and how many others it would move. */
export function RepairPreview({ resource }: { resource: Resource<Preview> }): ReactNode {
  const words = useWords(recordWords);
  const common = useWords(commonWords);
  const { data, error, refresh } = useRead(resource);
  return (
    <Card testID="repair-preview">
      {error ? (
        <>
          <Text tone="warning">{error.message}</Text>
          {!error.isRefusal && <Button look="outline" label={common.retry} onPress={() => void refresh()} />}
        </>
      ) : data ? (
        <>
          <Effect {...data.host} />
          <Effect {...data.guest} />
          <Text>{words.teamsMoved(data.teamsMoved)}</Text>
        </>
      ) : (
        <Text tone="secondary">{`${common.loading}…`}</Text>
      )}
    </Card>
  );
}
