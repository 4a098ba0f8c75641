import { DAY, HOUR, MINUTE, toIso } from '@/domain/koreaTime';
import type { Problem } from '@/domain/problem';

import type { Reader } from '../db/database';
import type { CodeRequestRow } from '../db/tables/accounts';
import type { Log } from '../log';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { sendMail } from './mail';
import { causeOf } from './senders';
import { RateLimit } from '../util/rateLimit';

export const CODE_WINDOW = 10 * MINUTE;
/** The longest stretch that a cap counts over, and so how long a request has to be kept. */
export const CODE_REQUEST_LIFE = DAY;
const WARN_AT_SHARE = 0.8;

type Asker = Pick<CodeRequestRow, 'contact' | 'networkHash' | 'kind'>;

interface Cap {
  per: keyof Asker;
  max: number;
  within: number;
  problem: Problem;
}

/** The longest waits come first, so that a refusal names the one that matters. */
const CAPS: readonly Cap[] = [
  {
    per: 'contact',
    max: 15,
    within: DAY,
    problem: {
      code: 'too_many_codes',
      en: 'Too many codes were requested today. Try again tomorrow.',
      ko: '오늘은 인증번호를 더 받을 수 없습니다. 내일 다시 시도하세요.',
    },
  },
  {
    per: 'networkHash',
    max: 300,
    within: DAY,
    problem: {
      code: 'rate_limited',
      en: 'Too many codes were requested from this network today. Switch between Wi-Fi and mobile data.',
      ko: '이 네트워크에서 오늘 인증번호 요청이 너무 많았습니다. Wi-Fi나 모바일 데이터로 바꿔서 시도하세요.',
    },
  },
  {
    per: 'contact',
    max: 5,
    within: CODE_WINDOW,
    problem: {
      code: 'too_many_codes',
      en: 'Too many codes were requested. Try again in a few minutes.',
      ko: '인증번호를 너무 자주 요청했습니다. 몇 분 뒤에 다시 시도하세요.',
    },
  },
];

const SENDER_SPENT: Problem = {
  code: 'codes_paused',
  en: 'The server has sent all the codes that it may for today. Try again later.',
  ko: '오늘 보낼 수 있는 인증번호가 모두 발송되었습니다. 나중에 다시 시도하세요.',
};

/** The milliseconds until the asker has made fewer than `max` requests within the window; 0 if it already has. */
async function waitFor({ db, now }: Reader, asker: Asker, { per, max, within }: Cap): Promise<number> {
  const row = await db
    .selectFrom('codeRequests')
    .select('requestedAt')
    .where(per, '=', asker[per])
    .where('requestedAt', '>', toIso(now - within))
    .orderBy('requestedAt', 'desc')
    .limit(1)
    .offset(max - 1)
    .executeTakeFirst();
  return row ? Date.parse(row.requestedAt) + within - now : 0;
}

/** How many codes may be asked for: by a contact, from a network address, and through each sender in all. */
export class CodeCaps {
  private readonly oncePerHour = new RateLimit(1, HOUR);

  constructor(
    private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  async requireRoom(reader: Reader, asker: Asker): Promise<void> {
    for (const cap of CAPS) {
      const retryAfterMs = await waitFor(reader, asker, cap);
      if (retryAfterMs > 0) throw new Refusal(429, cap.problem, { retryAfterMs });
    }

    const max = this.settings.CODES_PER_DAY;
    const overall: Cap = { per: 'kind', max, within: DAY, problem: SENDER_SPENT };
    const nearly = Math.ceil(max * WARN_AT_SHARE);
    if ((await waitFor(reader, asker, { ...overall, max: nearly })) === 0) return;

    const sender = asker.kind === 'phone' ? 'text' : 'e-mail';
    const retryAfterMs = await waitFor(reader, asker, overall);
    this.tellOperator(
      retryAfterMs > 0
        ? `CODES_PER_DAY is reached: ${max} codes went by ${sender} in 24 hours, and more are being refused.`
        : `CODES_PER_DAY is near: at least ${nearly} of ${max} codes went by ${sender} in 24 hours.`,
      reader.now,
    );
    if (retryAfterMs > 0) throw new Refusal(429, overall.problem, { retryAfterMs });
  }

  /** In the log, and by mail where there is a mail server and the operator's contact is an address. */
  private tellOperator(text: string, now: number): void {
    if (this.oncePerHour.take(text, now) > 0) return;
    this.log.error('Sending codes', text);
    const { SMTP_URL, OPERATOR_CONTACT: to } = this.settings;
    if (!SMTP_URL || !to?.includes('@')) return;
    sendMail(SMTP_URL, this.settings, { to, subject: 'VolleyRank: sign-in codes', text }).catch(
      (error: Error) => this.log.error('Mailing OPERATOR_CONTACT', causeOf(error)),
    );
  }
}
