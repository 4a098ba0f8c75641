import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAction } from '@/lib/hooks/useAction';
import { useModerationWrites } from '@/lib/hooks/useModerationWrites';
import { commonWords } from '@/lib/i18n/common';
import { formatDate } from '@/lib/i18n/dates';
import { moderationWords } from '@/lib/i18n/moderation';
import { joined, useLanguage, useWords } from '@/lib/i18n/words';
import { colors } from '@/lib/theme/tokens';
import type { MatchSummary, ReviewItem } from '@/types/moderation';

import { Remedy } from './Remedy';
import { narrowText } from '../team/TrustSigns';
import { Card } from '../ui/Card';
import { Chip, Pill } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** A row set into the card. */
function Subject({ title, detail, path }: { title: string; detail?: string; path: string }): ReactNode {
  return (
    <Card style={[layout.looseRow, { backgroundColor: colors.page }]} onPress={() => router.push(path)}>
      <View style={layout.grow}>
        <Text variant="row">{title}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
      <Icon name="chevron-forward" size={16} />
    </Card>
  );
}

function MatchLink({ match, source }: { match: MatchSummary; source?: string }): ReactNode {
  const language = useLanguage();
  return (
    <Subject
      title={moderationWords[language].versus(match.teams.map((team) => team.name))}
      detail={joined(source, formatDate(match.playedAt, language), match.sets)}
      path={`/match/${match.id}`}
    />
  );
}

/** A dispute is not dismissed: it is decided on its match's page. */
function Actions({ item }: { item: ReviewItem }): ReactNode {
  const words = useWords(moderationWords);
  const { noName } = useWords(commonWords);
  const { dismiss, block } = useModerationWrites();
  const { run } = useAction();
  const { reporter, mostBeaten } = item;
  const teams = item.matches[0]?.teams ?? [
    { id: item.teamId, name: item.teamName },
    ...(mostBeaten ? [mostBeaten] : []),
  ];
  const question = {
    title: words.dismissTitle(item.teamName),
    hint: words.dismissHint,
    action: words.dismiss,
  };

  return (
    <View style={layout.wrap}>
      {teams.map(({ id, name }, side) => (
        <Chip key={side} label={words.actOn(name)} onPress={() => router.push(`/curator/team/${id}`)} />
      ))}
      {item.kind !== 'dispute' && (
        <Chip label={words.dismiss} onPress={() => run(() => dismiss(item.id), { question })} />
      )}
      {reporter && (
        <Remedy
          label={words.blockReporter}
          hint={words.blockHint(reporter.nickname ?? noName)}
          apply={(reasoned) => block(reporter.userId, reasoned)}
        />
      )}
    </View>
  );
}

export function ReviewCard({ item }: { item: ReviewItem }): ReactNode {
  const language = useLanguage();
  const words = moderationWords[language];
  const { kind, reporter, narrowRecord } = item;
  const sources = kind === 'differs' ? [words.inApp, words.inSheet] : [];
  const text = narrowRecord
    ? narrowText(narrowRecord, language)
    : kind === 'differs'
      ? words.differs
      : item.reason;

  return (
    <Card testID="review-item">
      <View style={layout.row}>
        <Pill label={words.kinds[kind]} tone={kind === 'dispute' ? 'warning' : 'accent'} />
        <Text variant="meta" style={layout.grow}>
          {joined(
            formatDate(item.createdAt, language),
            reporter && words.reportedBy(reporter.nickname ?? commonWords[language].noName),
          )}
        </Text>
      </View>
      {item.matches.length === 0 && <Subject title={item.teamName} path={`/team/${item.teamId}`} />}
      {item.matches.map((match, index) => (
        <MatchLink key={match.id} match={match} source={sources[index]} />
      ))}
      <Text selectable>{text}</Text>
      {item.isOwnTeam ? <Text variant="meta">{words.ownTeam}</Text> : <Actions item={item} />}
    </Card>
  );
}
