import type { Language } from './problem';

export const DIVISIONS = ['men', 'women', 'mixed'] as const;
export type Division = (typeof DIVISIONS)[number];

const NAMES: Record<Division, Record<Language, string>> = {
  men: { en: "Men's", ko: '남자부' },
  women: { en: "Women's", ko: '여자부' },
  mixed: { en: 'Mixed', ko: '혼성부' },
};

export const divisionName = (division: Division, language: Language): string => NAMES[division][language];

/** An open offer is for teams of the host's division, and for anyone wherever either has none. */
export const divisionsMeet = (one: Division | null, other: Division | null): boolean =>
  one === null || other === null || one === other;
