import type { Language } from '@/domain/problem';

import { errorCode } from '../db/engine';
import type { Log } from '../log';
import { Refusal, SetupError } from '../refusal';
import type { Settings } from '../settings';
import type { Contact } from './contact';
import { SEND_TIMEOUT_MS, sendMail } from './mail';
import { sendText } from './sms';

export type SendCode = (address: string, code: string, language: Language) => Promise<void>;
export type Senders = Partial<Record<Contact['kind'], SendCode>>;

const SUBJECT: Record<Language, string> = { en: 'Your VolleyRank sign-in code', ko: '발리랭크 인증번호' };

const codeText = (code: string, language: Language): string =>
  language === 'ko'
    ? `[발리랭크] 인증번호 ${code} (10분 안에 입력하세요)`
    : `Your VolleyRank code is ${code}. It works for 10 minutes.`;

/** Failures after which the message may be on its way: no answer came, or only a proxy's. */
const NO_ANSWER = /^(timed out|ETIMEDOUT|ECONNRESET|ECONNECTION|UND_ERR_SOCKET|HTTP 50[24])$/;

/** The sender neither took the code nor refused it, so it may yet arrive. */
export class CodeDelayed extends Refusal {
  constructor() {
    super(502, {
      code: 'code_not_sent',
      en: 'Sending the code is taking long. If it arrives within 10 minutes, it will work.',
      ko: '인증번호 발송이 늦어지고 있습니다. 10분 안에 도착하면 그대로 입력하세요.',
    });
  }
}

/** An error's code alone, since the messages of mail errors quote the address. */
export function causeOf(error: Error): string {
  if (error.name === 'TimeoutError') return 'timed out';
  const code = errorCode(error.cause ?? error) || error.name;
  return code === 'ETLS'
    ? 'ETLS: the mail server could not start TLS, so it was not sent the password'
    : code;
}

function refusingOnFailure(setting: keyof Settings, log: Log, send: SendCode): SendCode {
  return (...message) =>
    send(...message).catch((error: Error) => {
      const cause = causeOf(error);
      log.error(`Sending a code through ${setting}`, cause);
      if (NO_ANSWER.test(cause)) throw new CodeDelayed();
      throw new Refusal(502, {
        code: 'code_not_sent',
        en: 'The code could not be sent. Try again in a moment.',
        ko: '인증번호를 보내지 못했습니다. 잠시 후 다시 시도하세요.',
      });
    });
}

export function createSenders(settings: Settings, log: Log): Senders {
  const { SMTP_URL, SMS_WEBHOOK_URL, NODE_ENV } = settings;
  const senders: Senders = {};
  if (SMTP_URL) {
    senders.email = refusingOnFailure('SMTP_URL', log, (to, code, language) =>
      sendMail(SMTP_URL, settings, { to, subject: SUBJECT[language], text: codeText(code, language) }),
    );
  }
  if (SMS_WEBHOOK_URL) {
    senders.phone = refusingOnFailure('SMS_WEBHOOK_URL', log, (to, code, language) =>
      sendText(
        SMS_WEBHOOK_URL,
        settings,
        { to, code, text: codeText(code, language) },
        AbortSignal.timeout(SEND_TIMEOUT_MS),
      ),
    );
  }
  if (SMTP_URL || SMS_WEBHOOK_URL) return senders;

  if (NODE_ENV === 'production') {
    throw new SetupError('Set SMTP_URL or SMS_WEBHOOK_URL: in production, sign-in codes are never printed.');
  }
  const print: SendCode = async (address, code) => log.info(`Sign-in code for ${address}: ${code}`);
  return { email: print, phone: print };
}

export function senderFor(senders: Senders, { kind }: Contact): SendCode {
  const send = senders[kind];
  if (send) return send;
  throw new Refusal(
    400,
    kind === 'phone'
      ? {
          code: 'use_email',
          en: 'This server cannot text codes. Use an e-mail address.',
          ko: '문자 인증은 지원하지 않습니다. 이메일 주소로 로그인하세요.',
        }
      : {
          code: 'use_phone',
          en: 'This server cannot e-mail codes. Use a mobile phone number.',
          ko: '이메일 인증은 지원하지 않습니다. 휴대폰 번호로 로그인하세요.',
        },
  );
}
