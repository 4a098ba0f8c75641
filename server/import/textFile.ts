import { readFileSync, statSync } from 'node:fs';

import { analyse } from 'chardet';
import iconv from 'iconv-lite';

import { SetupError } from '../refusal';

export const MAX_MEGABYTES = 250;

/** What Korean Excel writes. iconv-lite's EUC-KR is CP949, with the rare syllables. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'EUC-KR'];
/** chardet tries thirty encodings on all that it is given. */
const SAMPLE_BYTES = 256 * 1024;
/** The first bytes of a ZIP archive (.xlsx, .ods, .cell) and of a compound file (.xls). */
const WORKBOOK_MARKS = ['504b0304', 'd0cf11e0'];

export interface TextFile {
  name: string;
  /** Composed (NFC), with plain line ends. */
  text: string;
}

export function readTextFile(name: string): TextFile {
  const stats = statSync(name, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new SetupError(`${name}: There is no such file.`);
  if (stats.size > MAX_MEGABYTES * 1e6)
    throw new SetupError(`${name}: A file can be at most ${MAX_MEGABYTES} MB. Import it in parts.`);

  const bytes = readFileSync(name);
  if (WORKBOOK_MARKS.includes(bytes.toString('hex', 0, 4)))
    throw new SetupError(
      `${name}: This is a workbook, not a text file. Save its sheet as CSV and import that.`,
    );

  const encoding = analyse(bytes.subarray(0, SAMPLE_BYTES)).find((guess) => ENCODINGS.includes(guess.name));
  const text = iconv.decode(bytes, encoding?.name ?? 'UTF-8');
  return { name, text: text.normalize('NFC').replace(/\r\n?/g, '\n') };
}
