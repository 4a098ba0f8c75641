import type { Division } from '@/domain/division';

import type { Titles } from './header';

/** Mixed comes first, since `남녀 혼성` and `남녀부` name both sexes. */
const WORDS: readonly [Division, RegExp][] = [
  ['mixed', /혼성|혼합|남[녀여]|\b(mixed|mix|co-?ed)\b/],
  [
    'women',
    /여자|여성|여학생|여고|여중|여대|어머니|엄마|주부|부녀|^[여녀] ?(\d ?)?부?$|\b(wom[ae]n|female|ladies|girl)s?\b|^[wf]$/,
  ],
  ['men', /남자|남성|남학생|남고|남중|남대|아버지|아빠|^남 ?(\d ?)?부?$|\b(m[ae]n|male|boy)s?\b|^m$/],
];

/** The division that a sheet's label names: `남자 3부` is men's, `어머니부` women's, and `관공서부` none. */
export function divisionOfLabel(label: string): Division | null {
  const text = label.normalize('NFKC').toLowerCase().trim();
  const named = WORDS.filter(([, words]) => words.test(text)).map(([division]) => division);
  // A label such as `남자·여자` covers both, and so says nothing of one team.
  return named[0] === 'mixed' || named.length === 1 ? (named[0] ?? null) : null;
}

const LABEL_TITLES = [
  'division',
  '부문',
  'gender',
  'sex',
  '종별',
  '부별',
  '참가 부문',
  '참가부',
  '성별',
  '남녀',
  '부',
];
/** These hold a division in one sheet, and a round, a sport or a pool in another. */
const VAGUE_TITLES = ['category', 'class', 'league', 'group', '구분', '종목', '분류', '리그', '등급', '그룹'];

export interface LabelColumns {
  sure: number[];
  vague: number[];
}

export const findLabelColumns = (titles: Titles): LabelColumns => ({
  sure: titles.all(LABEL_TITLES),
  vague: titles.all(VAGUE_TITLES),
});

const isLabel = (text: string): boolean => text.endsWith('부') || divisionOfLabel(text) !== null;

/** A row's division as the sheet writes it, which may take two columns: `남자` and `3부`. */
export function readLabel({ sure, vague }: LabelColumns, cell: (position: number) => string): string {
  const written = sure.map(cell).filter((text) => /[\p{L}\d]/u.test(text));
  const cells = written.length > 0 ? written : vague.map(cell).filter(isLabel);
  return [...new Set(cells)].join(' ').replace(/\s+/g, ' ');
}
