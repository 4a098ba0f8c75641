import type { Language } from '@/domain/problem';
import { language } from '@/store/language';
import { useSignal } from '@/store/signal';

export type Words<Set> = Record<Language, Set>;

/** One screen's words. The Korean must have every key that the English has, or it does not compile. */
export const defineWords = <Set>(en: Set, ko: NoInfer<Set>): Words<Set> => ({ en, ko });

export const useLanguage = (): Language => useSignal(language);

export const useWords = <Set>(words: Words<Set>): Set => words[useLanguage()];

/** For code outside components. */
export const wordsNow = <Set>(words: Words<Set>): Set => words[language.get()];

export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** Details on one line, leaving out those that are missing. */
export const joined = (...details: (string | false | null | undefined)[]): string =>
  details.filter(Boolean).join(' · ');
