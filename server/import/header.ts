import Papa from 'papaparse';

import { nameKey } from '@/domain/text';

import { fileRefusal, quote, type Wording } from './faults';
import type { TextFile } from './textFile';

/** A column's titles: English, Korean, then other spellings. Where a file has two, the earlier is meant. */
export type Spellings = readonly string[];

const DELIMITERS = [',', '\t', ';', '|'];
const MAX_HEADER_ROW = 50;
const MAX_HEADER_OFFSET = 100_000;

/** Letters and digits alone, so that `Host_Team` and `시·도` match. */
export const lettersOf = (title: string): string => nameKey(title).replace(/[^\p{L}\d]/gu, '');

/** The same without a hint in brackets, as in `날짜 (년-월-일)`. */
export const titleKey = (title: string): string => lettersOf(nameKey(title).replace(/\([^()]*\)/g, ''));

/** A row that may be the header. It remembers what was asked of it in vain, for the message. */
export class Titles {
  readonly keys: string[];
  readonly missing: Spellings[] = [];
  /** A title that was asked for and that two columns have. */
  repeated?: string;

  constructor(readonly cells: string[]) {
    this.keys = cells.map(titleKey);
  }

  /** Every column that has one of these titles, in the order of the spellings. */
  all(spellings: Spellings): number[] {
    const wanted = new Set(spellings.map(titleKey));
    return [...wanted].flatMap((key) => this.keys.flatMap((own, position) => (own === key ? position : [])));
  }

  optional(spellings: Spellings): number | undefined {
    const [position, next] = this.all(spellings);
    if (position !== undefined && next !== undefined && this.keys[position] === this.keys[next])
      this.repeated ??= this.cells[next];
    return position;
  }

  required(spellings: Spellings): number {
    const position = this.optional(spellings);
    if (position === undefined) this.missing.push(spellings);
    return position ?? -1;
  }
}

export interface Header<Columns> {
  delimiter: string;
  /** Counted from 0 among the file's rows. */
  rowIndex: number;
  cells: string[];
  columns: Columns;
}

function missingColumns(missing: readonly Spellings[]): Wording {
  return {
    en: `The header row must name these columns: ${missing.map(([en, ko]) => `${en} (${ko})`).join(', ')}.`,
    ko: `제목 행에 다음 열이 있어야 합니다: ${missing.map(([en, ko]) => `${ko}(${en})`).join(', ')}.`,
  };
}

/**
 * The first row that names every required column. It also settles the separator, which a title row or a
 * `sep=` line above it would lead a guess astray on.
 */
export function findHeader<Columns>(
  file: TextFile,
  findColumns: (titles: Titles) => Columns,
): Header<Columns> {
  const top = file.text.slice(0, MAX_HEADER_OFFSET);
  let nearest = new Titles([]);
  findColumns(nearest);

  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: MAX_HEADER_ROW }).data;
    for (const [rowIndex, cells] of rows.entries()) {
      const titles = new Titles(cells);
      const columns = findColumns(titles);
      if (titles.missing.length < nearest.missing.length) nearest = titles;
      if (titles.missing.length > 0) continue;
      if (titles.repeated === undefined) return { delimiter, rowIndex, cells, columns };
      throw fileRefusal(file.name, {
        en: `Two columns are titled ${quote(titles.repeated)}. Rename one.`,
        ko: `제목이 ${quote(titles.repeated)}인 열이 둘 있습니다. 하나의 제목을 바꾸세요.`,
      });
    }
  }
  throw fileRefusal(file.name, missingColumns(nearest.missing));
}
