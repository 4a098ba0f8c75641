export type Language = 'ko' | 'en';

/** Why something is refused: a stable code, and the sentence for it in both languages. */
export interface Problem {
  code: string;
  en: string;
  ko: string;
}
