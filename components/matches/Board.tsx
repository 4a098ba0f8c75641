import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { koreaDay } from '@/domain/koreaTime';
import { USUAL_GAP, WIDE_GAP } from '@/domain/offer';
import { NATIONWIDE } from '@/domain/regions';
import { resources } from '@/lib/api/resources';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useScoreOf } from '@/lib/hooks/useRankings';
import { usePagedRead } from '@/lib/hooks/useRead';
import { matchWords } from '@/lib/i18n/matches';
import { useWords } from '@/lib/i18n/words';
import { space } from '@/lib/theme/tokens';
import type { Offer } from '@/types/matches';

import { OfferRow } from './OfferRow';
import { Columns } from '../ui/Columns';
import { DayPicker } from '../ui/DayField';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { ScopePicker } from '../ui/ScopePicker';
import { Section } from '../ui/Section';
import { Select } from '../ui/Select';

const GAPS = [50, USUAL_GAP, WIDE_GAP];

function Recommended({ offers, myScore }: { offers: Offer[]; myScore?: number }): ReactNode {
  const words = useWords(matchWords);
  if (offers.length === 0) return null;
  return (
    <Section title={words.recommended}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {offers.map((offer) => (
          <OfferRow key={offer.id} offer={offer} myScore={myScore} style={styles.card} />
        ))}
      </ScrollView>
    </Section>
  );
}

export function Board(): ReactNode {
  const words = useWords(matchWords);
  const teamId = useMyTeams().chosen?.teamId;
  const myScore = useScoreOf(teamId);
  const today = koreaDay(useNow());
  const [from, setFrom] = useState('');
  const [to, setTo] = useState('');
  const [code, setCode] = useState(NATIONWIDE);
  const [gap, setGap] = useState(String(USUAL_GAP));
  const read = usePagedRead((limit) =>
    resources.board({ teamId, from, to, code, gap: gap === 'any' ? gap : Number(gap), limit }),
  );
  // The strip stays in place while another filter's list loads, so the controls do not jump.
  const [strip, setStrip] = useState({ teamId, offers: read.data?.recommended ?? [] });
  if (read.data && read.data.recommended !== strip.offers)
    setStrip({ teamId, offers: read.data.recommended });
  const gaps = [
    ...GAPS.map((points) => ({ value: String(points), label: words.gapOf(points) })),
    { value: 'any', label: words.anyGap },
  ];

  return (
    <>
      <Recommended offers={strip.teamId === teamId ? strip.offers : []} myScore={myScore} />
      <Section title={words.openOffers}>
        <Columns>
          <DayPicker
            label={words.from}
            whenEmpty={words.fromAny}
            earliest={today}
            latest={to}
            value={from}
            onChange={setFrom}
          />
          <DayPicker
            label={words.to}
            whenEmpty={words.toAny}
            earliest={from || today}
            near={from}
            value={to}
            onChange={setTo}
          />
        </Columns>
        <Columns>
          <ScopePicker value={code} onChange={setCode} />
          {teamId && <Select label={words.gap} options={gaps} value={gap} onChange={setGap} />}
        </Columns>
        <Loaded read={read}>
          {({ items }) =>
            items.length > 0 ? (
              items.map((offer) => <OfferRow key={offer.id} offer={offer} myScore={myScore} />)
            ) : (
              <Notice icon="calendar-outline" title={words.emptyBoard} hint={words.emptyBoardHint} />
            )
          }
        </Loaded>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  stripContent: { paddingHorizontal: space.gutter, gap: space.gap },
  card: { width: 270 },
});
