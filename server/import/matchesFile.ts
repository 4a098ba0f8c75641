import { startOfDay, type Day } from '@/domain/koreaTime';
import { scoreToText } from '@/domain/matchScore';
import type { StoredResult } from '@/domain/record';

import { dayOrderOf, readMoment, type Moment } from './dates';
import { readLabel } from './divisionLabels';
import { Fault, Skip, type Wording } from './faults';
import { findMatchColumns, openEndedSource, type MatchColumns } from './matchColumns';
import { memoise } from './memoise';
import { readResult } from './rowResult';
import { asFooter, readSheet, SheetLog, type Layout } from './sheet';
import { sheetName, type SheetName } from './sheetNames';
import type { TextFile } from './textFile';
import { readTimeOfDay } from './timesOfDay';

const MATCHES_LAYOUT: Layout<MatchColumns> = {
  findColumns: findMatchColumns,
  isOpenEnded: (columns) => openEndedSource(columns) !== undefined,
  maxRows: 2_000_000,
};

/** Nothing, as under a merged cell, or a mark for "the same". */
const SAME_AS_ABOVE = /^(|["〃″]|''|상동)$/;

const NO_MOMENT: Moment = { day: '', time: 0 };

const FILLED_DOWN: Wording = {
  en: 'The date is empty, so it was filled down from the row above.',
  ko: '날짜가 비어 있어 위 행의 날짜로 채웠습니다.',
};
const TIME_IGNORED: Wording = {
  en: 'The time cannot be read, so the match counts from the start of its day.',
  ko: '시각을 읽을 수 없어 그날의 첫 경기로 계산합니다.',
};

/** A row as far as it can be read without the database. It is kept small, as there may be two million. */
export interface SheetMatch {
  line: number;
  /** Its day is empty where the row is at fault. */
  moment: Moment;
  host: SheetName;
  guest: SheetName;
  /** As `scoreToText` writes it. */
  score: string;
  /** What the report says of it. Null for a match that the record lacks. */
  remark: Wording | null;
}

export const resultOf = ({ host, guest, score }: SheetMatch): StoredResult => ({
  hostTeamId: host.teamId,
  guestTeamId: guest.teamId,
  sets: score,
});

export interface MatchesFile {
  rows: SheetMatch[];
  log: SheetLog;
}

interface WrittenMoment {
  date: string;
  /** From a column of its own. */
  sinceMidnight: number | null;
  rows: SheetMatch[];
}

/** Dates wait for the whole file, since a later row can settle what 01/02/2025 means. */
function settleMoments(written: WrittenMoment[], today: Day, log: SheetLog): void {
  const order = dayOrderOf(new Set(written.map(({ date }) => date)));
  const momentOf = memoise((date) => readMoment(date, today, order));
  for (const { date, sinceMidnight, rows } of written) {
    let moment = momentOf(date);
    if (sinceMidnight !== null && !(moment instanceof Fault))
      moment = { day: moment.day, time: startOfDay(moment.day) + sinceMidnight };
    for (const row of rows) {
      if (moment instanceof Fault) log.faults.add(row.line, moment);
      else if (row.score !== '') row.moment = moment;
    }
  }
}

export function readMatchesFile(
  file: TextFile | undefined,
  today: Day,
  onProgress?: (rowsRead: number) => void,
): MatchesFile {
  const log = new SheetLog(file?.name ?? '');
  const rows: SheetMatch[] = [];
  if (!file) return { rows, log };

  const namesUnder = memoise((label) => memoise((name) => sheetName(name, label)));
  const moments = new Map<string, WrittenMoment>();
  let date = '';

  readSheet(file, MATCHES_LAYOUT, log, (sheetRow) => {
    const { line, columns, cell } = sheetRow;
    const [ownDate, time] = [cell(columns.date), cell(columns.time)];
    const [host, guest] = [cell(columns.host), cell(columns.guest)];
    const footer =
      (host === '' || guest === '' || (ownDate !== '' && !/\d/.test(ownDate))) && asFooter(sheetRow);
    if (footer) return log.skip(line, footer);

    const isFilledDown = SAME_AS_ABOVE.test(ownDate) && date !== '';
    if (!isFilledDown) date = ownDate;
    const result = readResult(sheetRow);
    if (result instanceof Skip) return log.skip(line, result);
    log.faults.add(line, result);
    if (isFilledDown) log.remarks.add(line, FILLED_DOWN);
    const sinceMidnight = /\d/.test(time) ? readTimeOfDay(time) : null;
    if (/\d/.test(time) && sinceMidnight === null) log.remarks.add(line, TIME_IGNORED);

    const nameOf = namesUnder(readLabel(columns.label, cell));
    const score = result instanceof Fault ? '' : scoreToText(result);
    const row: SheetMatch = {
      line,
      moment: NO_MOMENT,
      host: nameOf(host),
      guest: nameOf(guest),
      score,
      remark: null,
    };
    rows.push(row);
    onProgress?.(rows.length);
    const key = `${sinceMidnight} ${date}`;
    if (!moments.get(key)?.rows.push(row)) moments.set(key, { date, sinceMidnight, rows: [row] });
  });

  settleMoments([...moments.values()], today, log);
  return { rows, log };
}
