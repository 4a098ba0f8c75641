import Papa from 'papaparse';

import { grouped } from '@/domain/numbers';

import { Fault, Faults, fileRefusal, Skip } from './faults';
import { findHeader, titleKey, type Titles } from './header';
import { Remarks } from './remarks';
import type { TextFile } from './textFile';

export interface Layout<Columns> {
  findColumns(titles: Titles): Columns;
  /** Whether a row may run on past the header, as sets do when unquoted commas part them. */
  isOpenEnded?(columns: Columns): boolean;
  maxRows: number;
}

export interface SheetRow<Columns> {
  line: number;
  columns: Columns;
  cells: readonly string[];
  /** A cell's text, or nothing for a column that the sheet lacks. */
  cell(position: number | undefined): string;
}

/** What is found while a file is read and imported, row by row. */
export class SheetLog {
  readonly faults: Faults;
  readonly remarks: Remarks;
  /** Rows that are not a team or a finished match. */
  skipped = 0;

  constructor(readonly fileName: string) {
    this.faults = new Faults(fileName);
    this.remarks = new Remarks(fileName);
  }

  skip(line: number, { cause }: Skip): void {
    this.skipped += 1;
    this.remarks.add(line, cause);
  }
}

const BAD_QUOTES = new Fault({
  en: 'A quotation mark is not closed, or has text after it.',
  ko: '따옴표가 닫히지 않았거나 따옴표 뒤에 글자가 있습니다.',
});
const UNDECODED = new Fault({
  en: 'Some characters cannot be read. Save the file as "CSV UTF-8".',
  ko: '읽을 수 없는 글자가 있습니다. 파일을 "CSV UTF-8" 형식으로 저장하세요.',
});
const TOO_WIDE = new Fault({
  en: 'The row has more cells than the header. Quote a cell that holds the separator.',
  ko: '제목 행보다 칸이 많습니다. 구분 기호가 들어 있는 칸은 따옴표로 묶으세요.',
});
const TOTALS = new Skip({ en: 'Skipped: a row of totals.', ko: '건너뜀: 합계 행입니다.' });
const FOOTNOTE = new Skip({ en: 'Skipped: a note.', ko: '건너뜀: 안내 문구입니다.' });

const TOTALS_WORD = /^((총|누|소|합|총합)?계|총합|전체|(grand|sub)?totals?|sum)(\d+\p{L}*)?$/u;
const FOOTNOTE_MARK = /^([※*#]|주\)|(출처|자료|참고|비고|작성일?|source|notes?) ?[:：])/i;

/** The parser takes quotes only straight after a separator, and people type a space there. */
const cleanCell = (cell: string): string =>
  cell
    .trim()
    .replace(/^"([^"]*)"$/, '$1')
    .trim();

function countLineEnds(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) count += 1;
  return count;
}

/** For a row that does not read as data: whether it is one that sheets carry under their data. */
export function asFooter({ cells }: Pick<SheetRow<unknown>, 'cells'>): Skip | undefined {
  const first = cells.find(Boolean) ?? '';
  if (TOTALS_WORD.test(titleKey(first))) return TOTALS;
  return FOOTNOTE_MARK.test(first) ? FOOTNOTE : undefined;
}

/** Hands over each row below the header, passing over blank rows and repeats of the header. */
export function readSheet<Columns>(
  file: TextFile,
  layout: Layout<Columns>,
  log: SheetLog,
  onRow: (row: SheetRow<Columns>) => void,
): void {
  const header = findHeader(file, layout.findColumns);
  const { columns } = header;
  const titles = header.cells.map(cleanCell);
  const width = layout.isOpenEnded?.(columns) ? Infinity : titles.findLastIndex(Boolean) + 1;
  let rowIndex = -1;
  let rowCount = 0;
  let nextLine = 1;
  let cursor = 0;

  function readRow(cells: string[], line: number): void {
    if (cells.findLastIndex(Boolean) >= width) {
      const footer = asFooter({ cells });
      return footer ? log.skip(line, footer) : log.faults.add(line, TOO_WIDE);
    }
    let isUndecoded = false;
    function cell(position: number | undefined): string {
      const text = cells[position ?? -1] ?? '';
      isUndecoded ||= text.includes('\ufffd');
      return text;
    }
    onRow({ line, columns, cells, cell });
    if (isUndecoded) log.faults.add(line, UNDECODED);
  }

  Papa.parse<string[]>(file.text, {
    delimiter: header.delimiter,
    newline: '\n',
    // The fast mode splits the whole file into lines first, which doubles the memory that it takes.
    fastMode: false,
    step({ data, errors, meta }) {
      const line = nextLine;
      nextLine += countLineEnds(file.text, cursor, meta.cursor);
      cursor = meta.cursor;
      rowIndex += 1;
      if (rowIndex <= header.rowIndex) return;

      const cells = data.map(cleanCell);
      if (cells.every((cell) => cell === '') || cells.every((cell, index) => cell === titles[index])) return;
      rowCount += 1;
      if (rowCount > layout.maxRows)
        throw fileRefusal(file.name, {
          en: `This file can have at most ${grouped(layout.maxRows)} rows. Import it in parts.`,
          ko: `이 파일은 ${grouped(layout.maxRows)}행까지 가져올 수 있습니다. 나누어 가져오세요.`,
        });
      if (errors.length > 0) log.faults.add(line, BAD_QUOTES);
      else readRow(cells, line);
    },
  });
}
