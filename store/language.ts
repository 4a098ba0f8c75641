import type { Language } from '@/domain/problem';

import { createSignal } from './signal';

/** Browsers report the reader's language on `navigator`; Hermes, through `Intl`. */
const deviceLocale = globalThis.navigator?.language ?? Intl.DateTimeFormat().resolvedOptions().locale;

export const language = createSignal<Language>(deviceLocale.startsWith('ko') ? 'ko' : 'en');
