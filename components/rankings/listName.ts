import { divisionName } from '@/domain/division';
import type { ListChoice } from '@/domain/league';
import type { Language } from '@/domain/problem';
import { NATIONWIDE, placeName } from '@/domain/regions';
import { commonWords } from '@/lib/i18n/common';

/** A list in full: `서울 강남구 여자부`, `Gangnam-gu, Seoul · Women's`. */
export function listName({ scopeCode, division }: ListChoice, language: Language): string {
  const place = scopeCode === NATIONWIDE ? commonWords[language].nationwide : placeName(scopeCode, language);
  return division ? [place, divisionName(division, language)].join(language === 'ko' ? ' ' : ' · ') : place;
}
