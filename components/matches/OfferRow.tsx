import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { scoreOfPairs } from '@/domain/matchScore';
import { signed } from '@/domain/numbers';
import type { AwaitedStep } from '@/domain/offer';
import { placeName } from '@/domain/regions';
import { resources } from '@/lib/api/resources';
import { useAccount } from '@/lib/hooks/useAccount';
import { useMyTeams } from '@/lib/hooks/useMe';
import { matchWords } from '@/lib/i18n/matches';
import { rankingWords } from '@/lib/i18n/rankings';
import { joined, useLanguage } from '@/lib/i18n/words';
import type { Offer } from '@/types/matches';

import { statusPill, termsText, whenText } from './offerText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

/** Team, bold score, team, with the winner in accent. */
function Pairing({ offer: { host, opponent, result, status } }: { offer: Offer }): ReactNode {
  const words = matchWords[useLanguage()];
  const count = result && status !== 'void' ? scoreOfPairs(result.sets).tally : undefined;
  const lead = count ? count.host - count.guest : 0;
  return (
    <View style={layout.looseRow}>
      <Text variant="row" tone={lead > 0 ? 'accent' : 'text'} style={[layout.grow, { textAlign: 'right' }]}>
        {host.name}
      </Text>
      <Text variant="figure" tone={count ? 'text' : 'secondary'}>
        {count ? `${count.host} : ${count.guest}` : words.versus}
      </Text>
      <Text variant="row" tone={lead < 0 ? 'accent' : 'text'} style={layout.grow}>
        {opponent?.name}
      </Text>
    </View>
  );
}

function Host({ offer: { host }, myScore }: { offer: Offer; myScore?: number }): ReactNode {
  const language = useLanguage();
  const isMine = useMyTeams().active.some(({ teamId }) => teamId === host.id);
  const gap = myScore === undefined ? '' : ` (${signed(host.score - myScore)})`;
  return (
    <View style={layout.row}>
      <Logo team={host} />
      <Text variant="row" numberOfLines={1} style={layout.grow}>
        {host.name}
      </Text>
      <Text variant="meta" tone={isMine ? 'accent' : 'text'}>
        {isMine ? rankingWords[language].myTeam : matchWords[language].points(host.score) + gap}
      </Text>
    </View>
  );
}

interface Props {
  offer: Offer & { awaits?: AwaitedStep | null };
  /** Shows how far the host's score is from it. */
  myScore?: number;
  style?: StyleProp<ViewStyle>;
}

export function OfferRow({ offer, myScore, style }: Props): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const { reads } = useAccount();

  // The row is most of Match Detail, so a match opens at once, and in a gym with no signal.
  function open(): void {
    const detail = resources.offer(offer.id);
    const known = reads.signal(detail).get().data;
    if (known?.status !== offer.status || known.result?.id !== offer.result?.id) reads.seed(detail, offer);
    router.push(`/match/${offer.id}`);
  }

  return (
    <Card testID="offer-row" onPress={open} style={style}>
      <View style={layout.row}>
        <Text variant="row" style={layout.grow}>
          {whenText(offer, language)}
        </Text>
        <Pill
          {...(offer.awaits
            ? { label: words.steps[offer.awaits], tone: 'warning' }
            : statusPill(offer, language))}
        />
      </View>
      {offer.opponent ? <Pairing offer={offer} /> : <Host offer={offer} myScore={myScore} />}
      <View>
        <Text variant="meta" numberOfLines={2}>
          {offer.arrangedElsewhere
            ? words.elsewhere
            : joined(offer.venue, placeName(offer.districtCode, language))}
        </Text>
        <Text variant="meta">{termsText(offer, language)}</Text>
      </View>
    </Card>
  );
}
