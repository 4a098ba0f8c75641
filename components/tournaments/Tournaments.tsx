import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { firstOfMonth, koreaDay, lastOfMonth, type Day } from '@/domain/koreaTime';
import { ENTRY_STATUSES, type EntryStatus } from '@/domain/tournament';
import { resources } from '@/lib/api/resources';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { usePagedRead, useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { tournamentWords } from '@/lib/i18n/tournaments';
import { useLanguage, useWords } from '@/lib/i18n/words';
import type { TournamentQuery } from '@/types/tournaments';

import { TournamentRow } from './TournamentRow';
import { Screen } from '../shell/Screen';
import { FloatingButton } from '../ui/Button';
import { Calendar } from '../ui/Calendar';
import { Chips, optionsOf } from '../ui/Chip';
import { Columns } from '../ui/Columns';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { provinceOptions } from '../ui/RegionFields';
import { Select } from '../ui/Select';

const VIEWS = ['calendar', 'list'] as const;

type Filter = Omit<TournamentQuery, 'limit'>;

function TournamentList({ filter, day }: { filter: Filter; day?: Day }): ReactNode {
  const words = useWords(tournamentWords);
  const read = usePagedRead((limit) => resources.tournaments({ ...filter, limit }));
  // A day is picked out of the month's list, which works offline, unless that list is cut short.
  if (day && read.data?.more) return <TournamentList filter={{ ...filter, from: day, to: day }} />;
  return (
    <Loaded read={read}>
      {({ items }) => {
        const shown = items.filter(
          ({ eventStart, eventEnd }) => !day || (eventStart <= day && day <= eventEnd),
        );
        if (shown.length === 0)
          return <Notice icon="trophy-outline" title={words.empty} hint={words.emptyHint} />;
        return shown.map((tournament) => <TournamentRow key={tournament.id} tournament={tournament} />);
      }}
    </Loaded>
  );
}

function MonthView({ filter, today }: { filter: Filter; today: Day }): ReactNode {
  const words = useWords(tournamentWords);
  const [month, setMonth] = useState(firstOfMonth(today));
  const [picked, setPicked] = useState<Day>();
  const day = picked && firstOfMonth(picked) === month ? picked : undefined;
  const days = useRead(resources.eventDays({ ...filter, month })).data?.items ?? [];
  return (
    <>
      <Calendar
        month={month}
        onMonthChange={setMonth}
        selected={day}
        onSelect={(next) => setPicked(next === day ? undefined : next)}
        marks={{ days, label: words.hasEvent }}
      />
      <TournamentList filter={{ ...filter, from: month, to: lastOfMonth(month) }} day={day} />
    </>
  );
}

export function Tournaments(): ReactNode {
  const language = useLanguage();
  const words = tournamentWords[language];
  const common = commonWords[language];
  const today = koreaDay(useNow());
  const isCurator = useMe()?.role === 'curator';
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  const [provinceCode, setProvinceCode] = useState('');
  const [status, setStatus] = useState<EntryStatus | ''>('');
  const filter = { provinceCode, status: status || undefined };

  return (
    <Screen
      isTab
      title={common.tabs.tournaments}
      floating={
        isCurator && <FloatingButton label={words.add} onPress={() => router.push('/curator/tournament')} />
      }
    >
      <Chips
        label={common.tabs.tournaments}
        options={optionsOf(VIEWS, words.views)}
        value={view}
        onChange={setView}
      />
      <Columns>
        <Select
          label={common.region}
          options={[{ value: '', label: common.nationwide }, ...provinceOptions(language)]}
          value={provinceCode}
          onChange={setProvinceCode}
        />
        <Select<EntryStatus | ''>
          label={words.status}
          options={[{ value: '', label: words.anyStatus }, ...optionsOf(ENTRY_STATUSES, words.statuses)]}
          value={status}
          onChange={setStatus}
        />
      </Columns>
      {/* From the start of the month, so that the saved list is the same read from one day to the next. */}
      {view === 'calendar' ? (
        <MonthView filter={filter} today={today} />
      ) : (
        <TournamentList filter={{ ...filter, from: firstOfMonth(today) }} />
      )}
    </Screen>
  );
}
