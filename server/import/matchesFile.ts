import { startOfDay, type Day } from '@/domain/koreaTime';
import { scoreToText } from '@/domain/matchScore';

import { dayOrderOf, readMoment, type Moment } from './dates';
import { readLabel } from './divisionLabels';
import { Fault, Skip, type Wording } from './faults';
import { findMatchColumns, openEndedSource, type MatchColumns } from './matchColumns';
import { memoise } from './memoise';
import { readResult } from './rowResult';
import { asFooter, readSheet, SheetLog, type Layout } from './sheet';
import { MAX_MATCH_ROWS, SheetMatches } from './sheetMatches';
import { sheetName } from './sheetNames';
import type { TextFile } from './textFile';
import { readTimeOfDay } from './timesOfDay';

const MATCHES_LAYOUT: Layout<MatchColumns> = {
  findColumns: findMatchColumns,
  isOpenEnded: (columns) => openEndedSource(columns) !== undefined,
  maxRows: MAX_MATCH_ROWS,
};

/** Nothing, as under a merged cell, or a mark for "the same". */
const SAME_AS_ABOVE = /^(|["〃″]|''|상동)$/;

const FILLED_DOWN: Wording = {
  en: 'The date is empty, so it was filled down from the row above.',
  ko: '날짜가 비어 있어 위 행의 날짜로 채웠습니다.',
};
const TIME_IGNORED: Wording = {
  en: 'The time cannot be read, so the match counts from the start of its day.',
  ko: '시각을 읽을 수 없어 그날의 첫 경기로 계산합니다.',
};

export interface MatchesFile {
  rows: SheetMatches;
  log: SheetLog;
}

interface WrittenMoment {
  date: string;
  /** From a column of its own. */
  sinceMidnight: number | null;
  /** Shared by its rows, and empty until it is settled. */
  moment: Moment;
}

/** Dates wait for the whole file, since a later row can settle what 01/02/2025 means. */
function settleMoments(written: WrittenMoment[], today: Day, { rows, log }: MatchesFile): void {
  const order = dayOrderOf(new Set(written.map(({ date }) => date)));
  const momentOf = memoise((date) => readMoment(date, today, order));
  const faults = new Map<Moment, Fault>();
  for (const { date, sinceMidnight, moment } of written) {
    const read = momentOf(date);
    if (read instanceof Fault) faults.set(moment, read);
    else
      Object.assign(moment, read, sinceMidnight !== null && { time: startOfDay(read.day) + sinceMidnight });
  }
  if (faults.size > 0) for (const row of rows) log.faults.add(row.line, faults.get(row.moment));
}

export function readMatchesFile(
  file: TextFile | undefined,
  today: Day,
  onProgress?: (rowsRead: number) => void,
): MatchesFile {
  const log = new SheetLog(file?.name ?? '');
  const rows = new SheetMatches();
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
    const key = `${sinceMidnight} ${date}`;
    const written = moments.get(key) ?? { date, sinceMidnight, moment: { day: '', time: 0 } };
    moments.set(key, written);
    rows.add({ line, moment: written.moment, host: nameOf(host), guest: nameOf(guest), score });
    onProgress?.(rows.length);
  });

  settleMoments([...moments.values()], today, { rows, log });
  return { rows, log };
}
