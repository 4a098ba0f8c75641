import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { resources } from '@/lib/api/resources';
import { useRead } from '@/lib/hooks/useRead';
import { formatDate } from '@/lib/i18n/dates';
import { recordWords } from '@/lib/i18n/record';
import { joined, useLanguage, useWords } from '@/lib/i18n/words';
import type { RecordedMatch, Repair } from '@/types/record';

import { resultText } from './matchText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Section } from '../ui/Section';
import { Facts } from '../ui/Stats';
import { Text } from '../ui/Text';

function RepairCard({ repair }: { repair: Repair }): ReactNode {
  const language = useLanguage();
  const words = recordWords[language];
  const { kind, earlier, sameMatchId } = repair;
  const was = joined(
    resultText(earlier),
    formatDate(earlier.playedAt, language),
    earlier.isVoid && words.wasVoid,
  );
  return (
    <Card testID="repair">
      <View style={layout.row}>
        <Text variant="row" style={layout.grow}>
          {words.repairKinds[kind]}
        </Text>
        <Text variant="meta">{formatDate(repair.repairedAt, language)}</Text>
      </View>
      {sameMatchId && <Text tone="secondary">{words.countedOnce}</Text>}
      <Facts
        facts={[
          [words.was, sameMatchId ? undefined : was],
          [words.reason, repair.reason],
        ]}
      />
      {sameMatchId && (
        <Button
          look="text"
          label={words.openSameMatch}
          onPress={() => router.push(`/match/${sameMatchId}`)}
        />
      )}
    </Card>
  );
}

/** What has been changed about a match, and for a curator the way to change it. `id` is the page's own. */
export function Repairs({ id, match }: { id: string; match: RecordedMatch }): ReactNode {
  const words = useWords(recordWords);
  return (
    <>
      <Section title={words.repairs}>
        {match.repairs.map((repair) => (
          <RepairCard key={repair.revision} repair={repair} />
        ))}
      </Section>
      {match.mayRepair === 'ownMatch' && <Text tone="secondary">{words.ownMatch}</Text>}
      {match.mayRepair === 'yes' && (
        <Button
          look="outline"
          label={match.isVoid ? words.restore : words.correct}
          onPress={() => router.push(`/match/${id}/correct`)}
        />
      )}
      {match.mayRepair === 'yes' && !match.isVoid && (
        <Button look="outline" label={words.void} onPress={() => router.push(`/match/${id}/void`)} />
      )}
    </>
  );
}

/** The same under Match Detail, which says for both when it could not be read. */
export function MatchRecord({ matchId }: { matchId: string }): ReactNode {
  const { data } = useRead(resources.match(matchId));
  return data && <Repairs id={matchId} match={data} />;
}
