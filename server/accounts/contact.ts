import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import { Refusal } from '../refusal';

export interface Contact {
  kind: 'email' | 'phone';
  /** One spelling for each person: lower case, or E.164. */
  address: string;
}

const Email = z.email();

/** Without full-width forms, or the invisible direction marks that address books and messages copy along. */
export const plainText = (pasted: string): string =>
  pasted
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

export function parseContact(typed: string): Contact {
  const text = plainText(typed).toLowerCase();
  if (Email.safeParse(text).success) return { kind: 'email', address: text };

  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'KR', extract: false });
  if (phone?.country === 'KR' && phone.getType() === 'MOBILE')
    return { kind: 'phone', address: phone.number };

  throw new Refusal(400, {
    code: 'contact_invalid',
    en: 'Enter an e-mail address or a Korean mobile number.',
    ko: '이메일 주소나 국내 휴대폰 번호를 입력하세요.',
  });
}
