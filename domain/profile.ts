import type { Problem } from './problem';
import { cleanText, type TextRule } from './text';

export const POSITIONS = ['setter', 'outside', 'opposite', 'middle', 'libero', 'any'] as const;
export type Position = (typeof POSITIONS)[number];

export const NICKNAME: TextRule = {
  field: 'nickname',
  label: { en: 'Nickname', ko: '닉네임' },
  min: 2,
  max: 12,
};

const MAX_YEARS_PLAYED = 60;

export function checkYearsPlayed(years: number): Problem | null {
  if (Number.isInteger(years) && years >= 0 && years <= MAX_YEARS_PLAYED) return null;
  return {
    code: 'years_played_range',
    en: `Years played must be a whole number from 0 to ${MAX_YEARS_PLAYED}.`,
    ko: `구력은 0~${MAX_YEARS_PLAYED} 사이의 숫자로 입력하세요.`,
  };
}

/** A VBTI as it is stored: capitals, or null when left out. */
export const cleanVbti = (vbti: string | null): string | null => cleanText(vbti ?? '').toUpperCase() || null;

export function checkVbti(vbti: string | null): Problem | null {
  if (/^([a-z]{4})?$/i.test(cleanText(vbti ?? ''))) return null;
  return { code: 'vbti_letters', en: 'VBTI is four letters, A to Z.', ko: 'VBTI는 영문 네 글자입니다.' };
}

/** A contact as people write it: `010-1234-5678` for the stored `+821012345678`, and an e-mail address as it is. */
export const contactAsWritten = (contact: string): string =>
  contact.replace(/^\+82(\d{2})(\d{3,4})(\d{4})$/, '0$1-$2-$3');
