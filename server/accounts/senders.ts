import { once } from 'node:events';

import type { Language } from '@/domain/problem';

import { errorCode } from '../db/engine';
import type { Log } from '../log';
import { Refusal, SetupError } from '../refusal';
import type { Settings } from '../settings';
import type { Contact } from './contact';

export type SendCode = (address: string, code: string, language: Language) => Promise<void>;
export type Senders = Partial<Record<Contact['kind'], SendCode>>;

/** Under the app's own 15 seconds, so the person reads the cause and not a time-out. */
const SEND_TIMEOUT_MS = 10_000;

const SUBJECT: Record<Language, string> = { en: 'Your VolleyRank sign-in code', ko: '발리랭크 인증번호' };

const codeText = (code: string, language: Language): string =>
  language === 'ko'
    ? `[발리랭크] 인증번호 ${code} (10분 안에 입력하세요)`
    : `Your VolleyRank code is ${code}. It works for 10 minutes.`;

/** nodemailer's time limits are for each step, so a slow server could pass them all and still take a minute. */
async function failWhenOutOfTime(): Promise<never> {
  const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
  await once(signal, 'abort');
  throw signal.reason;
}

function mailSender(url: string, from: string | undefined): SendCode {
  return async (to, code, language) => {
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url,
      connectionTimeout: SEND_TIMEOUT_MS,
      greetingTimeout: SEND_TIMEOUT_MS,
      socketTimeout: SEND_TIMEOUT_MS,
    });
    const mail = { from, to, subject: SUBJECT[language], text: codeText(code, language) };
    await Promise.race([transport.sendMail(mail), failWhenOutOfTime()]);
  };
}

function smsSender(url: string): SendCode {
  return async (to, code, language) => {
    const reply = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ to, text: codeText(code, language) }),
      redirect: 'error',
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok)
      throw Object.assign(new Error('The SMS webhook refused'), { code: `HTTP ${reply.status}` });
  };
}

/** Turns a failure into a refusal. Only its code is logged: mail errors quote the address. */
function reporting(setting: keyof Settings, send: SendCode, log: Log): SendCode {
  return (...message) =>
    send(...message).catch((error: Error) => {
      const cause =
        error.name === 'TimeoutError' ? 'timed out' : errorCode(error.cause ?? error) || error.name;
      log.error(`Sending a code through ${setting}`, cause);
      throw new Refusal(502, {
        code: 'code_not_sent',
        en: 'The code could not be sent. Try again in a moment.',
        ko: '인증번호를 보내지 못했습니다. 잠시 후 다시 시도하세요.',
      });
    });
}

export function createSenders(
  { SMTP_URL, MAIL_FROM, SMS_WEBHOOK_URL, NODE_ENV }: Settings,
  log: Log,
): Senders {
  if (SMTP_URL || SMS_WEBHOOK_URL) {
    return {
      email: SMTP_URL ? reporting('SMTP_URL', mailSender(SMTP_URL, MAIL_FROM), log) : undefined,
      phone: SMS_WEBHOOK_URL ? reporting('SMS_WEBHOOK_URL', smsSender(SMS_WEBHOOK_URL), log) : undefined,
    };
  }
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
