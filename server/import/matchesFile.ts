import type { Day } from '@/domain/koreaTime';
import type { SetScore } from '@/domain/sets';
import { nameKey } from '@/domain/text';

import { dayOrderOf, readDay } from './dates';
import { Faults, type Fault } from './faults';
import { memoise } from './memoise';
import { readSets } from './setScores';
import { readSheet, type Layout } from './sheet';
import type { TextFile } from './textFile';

const MATCHES_LAYOUT: Layout<'date' | 'host' | 'guest' | 'sets'> = {
  columns: {
    date: {
      titles: [
        'date',
        '날짜',
        ...['match date', 'day'],
        ...['경기일', '경기 일자', '경기 날짜', '경기 일시', '일자', '일시'],
      ],
    },
    host: {
      titles: [
        'host',
        '홈팀',
        ...['host team', 'home', 'home team'],
        ...['홈', '홈팀명', '주최팀', '호스트', '주최'],
      ],
    },
    guest: {
      titles: [
        'guest',
        '원정팀',
        ...['guest team', 'away', 'away team', 'visitor'],
        ...['원정', '원정팀명', '어웨이', '어웨이팀', '방문팀', '상대팀', '게스트', '상대'],
      ],
    },
    sets: {
      titles: [
        'sets',
        '세트',
        ...['set scores', 'set score', 'scores', 'score', 'result'],
        ...['세트별 점수', '세트 점수', '세트 스코어', '점수', '스코어', '경기 결과', '결과'],
      ],
      parts: /^(set[1-5]|[1-5](set|세트)|세트[1-5])$/,
    },
  },
  maxRows: 2_000_000,
};

export interface TeamName {
  name: string;
  key: string;
}

/** A row as far as it can be read without the database. */
export interface MatchRow {
  line: number;
  day: Day | Fault;
  host: TeamName;
  guest: TeamName;
  sets: SetScore[] | Fault;
}

export interface MatchesFile {
  rows: MatchRow[];
  faults: Faults;
}

export function readMatchesFile(
  file: TextFile | undefined,
  today: Day,
  onProgress?: (rowsRead: number) => void,
): MatchesFile {
  const faults = new Faults(file?.name ?? '');
  if (!file) return { rows: [], faults };

  const teamName = memoise((name): TeamName => ({ name, key: nameKey(name) }));
  const written: (Omit<MatchRow, 'day'> & { date: string })[] = [];
  readSheet(file, MATCHES_LAYOUT, faults, ({ date, host, guest, sets }, line) => {
    written.push({ line, date, host: teamName(host), guest: teamName(guest), sets: readSets(sets) });
    onProgress?.(written.length);
  });

  // Dates wait for the whole file, since a later row can settle what 01/02/2025 means.
  const order = dayOrderOf(new Set(written.map((row) => row.date)));
  const dayOf = memoise((date) => readDay(date, today, order));
  const rows = written.map(({ line, date, host, guest, sets }) => ({
    line,
    day: dayOf(date),
    host,
    guest,
    sets,
  }));
  for (const { line, day, sets } of rows) faults.add(line, day, sets);
  return { rows, faults };
}
