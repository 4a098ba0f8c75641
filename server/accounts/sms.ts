import { unescape } from 'node:querystring';

import type { Settings } from '../settings';
import { fillTemplate, isGoodReply } from './smsSettings';

const MAX_REPLY_BYTES = 64 * 1024;

const failure = (code: string): Error => Object.assign(new Error('The SMS gateway refused'), { code });

async function startOfBody({ body }: Response): Promise<string> {
  const reader = body?.getReader();
  let bytes = Buffer.alloc(0);
  while (bytes.length < MAX_REPLY_BYTES) {
    const chunk = (await reader?.read())?.value;
    if (!chunk) break;
    bytes = Buffer.concat([bytes, chunk]);
  }
  await reader?.cancel();
  return new TextDecoder().decode(bytes);
}

/** Posts one text to the operator's gateway. `to` is a Korean mobile number in E.164. */
export async function sendText(
  gatewayUrl: string,
  { SMS_WEBHOOK_HEADERS, SMS_WEBHOOK_BODY, SMS_WEBHOOK_SUCCESS }: Settings,
  message: { to: string; text: string; code: string },
  signal: AbortSignal,
): Promise<void> {
  const national = message.to.replace(/^\+82/, '0');
  const { contentType, body } = fillTemplate(SMS_WEBHOOK_BODY, { ...message, national });
  const headers = new Headers({ 'content-type': contentType });

  // `fetch` refuses a URL that holds a password.
  const url = new URL(gatewayUrl);
  if (url.username || url.password) {
    const login = Buffer.from(unescape(`${url.username}:${url.password}`));
    headers.set('authorization', `Basic ${login.toString('base64')}`);
    url.username = url.password = '';
  }
  for (const [name, value] of Object.entries(SMS_WEBHOOK_HEADERS ?? {})) headers.set(name, value);

  const reply = await fetch(url, { method: 'POST', headers, body, redirect: 'manual', signal });
  if (reply.ok && SMS_WEBHOOK_SUCCESS) {
    if (isGoodReply(await startOfBody(reply), SMS_WEBHOOK_SUCCESS)) return;
    throw failure('the reply does not match SMS_WEBHOOK_SUCCESS');
  }
  await reply.body?.cancel();
  if (!reply.ok) throw failure(`HTTP ${reply.status}`);
}
