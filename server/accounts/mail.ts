import { once } from 'node:events';

import type { Settings } from '../settings';

/** Under the app's own 15 seconds, so the person reads the cause and not a time-out. */
export const SEND_TIMEOUT_MS = 10_000;

/** nodemailer's time limits are for each step, so a slow server could pass them all and still take a minute. */
async function failWhenOutOfTime(): Promise<never> {
  const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
  await once(signal, 'abort');
  throw signal.reason;
}

export async function sendMail(
  url: string,
  { MAIL_FROM }: Settings,
  mail: { to: string; subject: string; text: string },
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const { username, password, searchParams } = new URL(url);
  const transport = createTransport({
    url,
    // Otherwise a server that offers no STARTTLS, or someone posing as it, gets the password in clear.
    requireTLS: Boolean(username || password) && searchParams.get('requireTLS') !== 'false',
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  await Promise.race([transport.sendMail({ from: MAIL_FROM, ...mail }), failWhenOutOfTime()]);
}
