import type { ReactNode } from 'react';

import { accountWords } from '@/lib/i18n/account';
import { useLanguage } from '@/lib/i18n/words';
import { language } from '@/store/language';

import { Chips, optionsOf } from '../ui/Chip';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGES = optionsOf(['ko', 'en'], { ko: '한국어', en: 'English' });

export function LanguageChips(): ReactNode {
  const current = useLanguage();
  return (
    <Chips
      label={accountWords[current].language}
      options={LANGUAGES}
      value={current}
      onChange={language.set}
    />
  );
}
