import Papa from 'papaparse';

import { nameKey } from '@/domain/text';

import { SetupError } from '../refusal';
import { quote } from './faults';
import type { TextFile } from './textFile';

export interface Column {
  /** English, Korean, then other spellings. Where a file has two of them, the earlier is meant. */
  titles: readonly string[];
  /** The titles of several columns that together stand in for this one. */
  parts?: RegExp;
}

export interface Header<Name extends string> {
  delimiter: string;
  /** Counted from 0 among the file's rows. */
  rowIndex: number;
  cells: string[];
  /** The cells that hold each column. */
  positions: Record<Name, number[]>;
}

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_WITHIN_ROWS = 50;
const HEADER_WITHIN_CHARACTERS = 100_000;

/** Letters and digits alone, without a hint in brackets: `Host_Team`, `시·도` and `날짜 (년-월-일)` all match. */
const titleKey = (title: string): string => nameKey(title).replace(/\([^()]*\)|[^\p{L}\d]/gu, '');

const positionsWhere = (keys: string[], isMatch: (key: string) => boolean): number[] =>
  keys.flatMap((key, index) => (isMatch(key) ? [index] : []));

function positionsOf({ titles, parts }: Column, keys: string[]): number[] {
  const partPositions = positionsWhere(keys, (key) => parts?.test(key) ?? false);
  const numberOf = (position: number): number => Number(keys[position]?.replace(/\D/g, ''));
  if (partPositions.length > 1) return partPositions.sort((a, b) => numberOf(a) - numberOf(b));
  const title = titles.map(titleKey).find((key) => keys.includes(key));
  return positionsWhere(keys, (key) => key === title);
}

/**
 * The first row that names every column. It also settles the separator, which a title row or a
 * `sep=` line above it would lead a guess astray on.
 */
export function findHeader<Name extends string>(file: TextFile, columns: Record<Name, Column>): Header<Name> {
  const names = Object.keys(columns) as Name[];
  const top = file.text.slice(0, HEADER_WITHIN_CHARACTERS);
  let fewestMissing = names;

  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS }).data;
    for (const [rowIndex, cells] of rows.entries()) {
      const keys = cells.map(titleKey);
      const positions = {} as Record<Name, number[]>;
      for (const name of names) positions[name] = positionsOf(columns[name], keys);

      const missing = names.filter((name) => positions[name].length === 0);
      if (missing.length < fewestMissing.length) fewestMissing = missing;
      if (missing.length > 0) continue;

      const used = names.flatMap((name) => positions[name]);
      const twin = used.find((position) => keys.indexOf(keys[position] ?? '') !== position);
      if (twin === undefined) return { delimiter, rowIndex, cells, positions };
      throw new SetupError(`${file.name}: Two columns are titled ${quote(cells[twin] ?? '')}. Rename one.`);
    }
  }
  const wanted = fewestMissing.map((name) => `${name} (${columns[name].titles[1]})`).join(', ');
  throw new SetupError(`${file.name}: The header row must name these columns: ${wanted}.`);
}
