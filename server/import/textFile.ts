import { readFileSync, statSync } from 'node:fs';

import { analyse } from 'chardet';
import iconv from 'iconv-lite';

import { fileRefusal } from './faults';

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
  if (!stats || stats.isDirectory())
    throw fileRefusal(name, { en: 'There is no such file.', ko: '파일이 없습니다.' });
  if (stats.size > MAX_MEGABYTES * 1e6)
    throw fileRefusal(name, {
      en: `A file can be at most ${MAX_MEGABYTES} MB. Import it in parts.`,
      ko: `파일은 ${MAX_MEGABYTES}MB까지 가져올 수 있습니다. 나누어 가져오세요.`,
    });

  const bytes = readFileSync(name);
  if (WORKBOOK_MARKS.includes(bytes.toString('hex', 0, 4)))
    throw fileRefusal(name, {
      en: 'This is a workbook, not a text file. Save its sheet as CSV and import that.',
      ko: '텍스트 파일이 아닌 통합 문서입니다. 시트를 CSV로 저장한 뒤 가져오세요.',
    });

  const encoding = analyse(bytes.subarray(0, SAMPLE_BYTES)).find((guess) => ENCODINGS.includes(guess.name));
  const text = iconv.decode(bytes, encoding?.name ?? 'UTF-8');
  return { name, text: text.normalize('NFC').replace(/\r\n?/g, '\n') };
}
