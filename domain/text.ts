import type { Problem } from './problem';

export interface TextRule {
  /** The start of the refusal's code: `nickname` gives `nickname_length`. */
  field: string;
  label: { en: string; ko: string };
  min: number;
  max: number;
  multiline?: boolean;
}

/** Control characters, lone surrogates, and the marks that reverse the direction of nearby text. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u;
/** Spaces and characters that draw nothing, the Hangul fillers among them. */
const BLANK = /[\s\u00ad\u115f\u1160\u200b-\u200f\u2060-\u2064\u3164\uffa0]|[\ufe00-\ufe0f]/g;

/** Text as it is stored and counted: composed (NFC) and trimmed, with plain line ends. */
export const cleanText = (text: string): string => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

export const countCharacters = (text: string): number => [...cleanText(text)].length;

/** What is left of a name once case, character width and spaces are ignored. */
export const nameKey = (name: string): string => name.normalize('NFKC').replace(BLANK, '').toLowerCase();

export function checkText(raw: string, { field, label, min, max, multiline }: TextRule): Problem | null {
  const text = cleanText(raw);
  const length = countCharacters(text);
  if (length < min || length > max || (min > 0 && nameKey(text) === '')) {
    return {
      code: `${field}_length`,
      en: `${label.en} must be ${min > 0 ? `${min} to ${max}` : `at most ${max}`} characters.`,
      ko: `${label.ko}: ${min > 0 ? `${min}~${max}자로` : `${max}자 이내로`} 입력하세요.`,
    };
  }
  if (UNPRINTABLE.test(multiline ? text.replace(/[\n\t]/g, '') : text)) {
    return {
      code: `${field}_characters`,
      en: `${label.en} has a character that cannot be shown.`,
      ko: `${label.ko}: 표시할 수 없는 문자가 있습니다.`,
    };
  }
  return null;
}

/** Code-point order. `<` compares UTF-16 units, which puts emoji before the last part of the BMP. */
export function compareCodePoints(a: string, b: string): number {
  let index = 0;
  while (index < a.length && a.charCodeAt(index) === b.charCodeAt(index)) index += 1;
  return (a.codePointAt(index) ?? -1) - (b.codePointAt(index) ?? -1);
}
