import Papa from 'papaparse';

import { SetupError } from '../refusal';
import { Fault, type Faults } from './faults';
import { findHeader, type Column } from './header';
import type { TextFile } from './textFile';

export interface Layout<Name extends string> {
  columns: Record<Name, Column>;
  maxRows: number;
}

const BAD_QUOTES = new Fault('A quotation mark is not closed, or has text after it.');
const UNDECODED = new Fault('Some characters cannot be read. Save the file as "CSV UTF-8".');
const TOO_WIDE = new Fault('The row has more cells than the header. Quote a cell that holds the separator.');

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

/** Hands over each row below the header with its line, skipping blank rows and repeats of the header. */
export function readSheet<Name extends string>(
  file: TextFile,
  { columns, maxRows }: Layout<Name>,
  faults: Faults,
  onRow: (row: Record<Name, string>, line: number) => void,
): void {
  const header = findHeader(file, columns);
  const names = Object.keys(columns) as Name[];
  const titles = header.cells.map(cleanCell);
  const width = titles.findLastIndex(Boolean) + 1;
  // A column that may come in parts, if it is the last, takes in the cells that run on past the header.
  const openEnded = names.find((name) => columns[name].parts && header.positions[name].includes(width - 1));
  let rowIndex = -1;
  let rowCount = 0;
  let nextLine = 1;
  let cursor = 0;

  function readRow(cells: string[], line: number): void {
    const overflow = cells.slice(width).join(' ').trim();
    if (overflow && !openEnded) return faults.add(line, TOO_WIDE);

    const row = {} as Record<Name, string>;
    for (const name of names) {
      const text = header.positions[name].map((position) => cells[position]).join(' ');
      row[name] = (name === openEnded ? `${text} ${overflow}` : text).trim();
      if (row[name].includes('\ufffd')) return faults.add(line, UNDECODED);
    }
    onRow(row, line);
  }

  Papa.parse<string[]>(file.text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const line = nextLine;
      nextLine += countLineEnds(file.text, cursor, meta.cursor);
      cursor = meta.cursor;
      rowIndex += 1;
      if (rowIndex <= header.rowIndex) return;

      const cells = data.map(cleanCell);
      if (cells.every((cell) => cell === '') || cells.every((cell, index) => cell === titles[index])) return;
      rowCount += 1;
      if (rowCount > maxRows)
        throw new SetupError(`${file.name}: This file can have at most ${maxRows} rows. Import it in parts.`);
      if (errors.length > 0) faults.add(line, BAD_QUOTES);
      else readRow(cells, line);
    },
  });
}
