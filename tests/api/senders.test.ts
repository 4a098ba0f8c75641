import { describe, expect, it } from 'vitest';

import { createSenders } from '@/server/accounts/senders';
import { readSettings } from '@/server/settings';

import { openWorld, refused } from '../support/openWorld';
import { tally } from '../support/scenes';
import { EMAIL, openSenders, PHONE } from '../support/senders';
import { answerCode, askForCode } from '../support/signIn';

/** A world with one of the two senders. */
async function worldSendingBy(name) {
  const gateway = await openSenders();
  const world = await openWorld({
    env: { ...gateway.env, [name === 'SMTP' ? 'SMS_WEBHOOK_URL' : 'SMTP_URL']: '' },
  });
  return { world, gateway, lastCode: () => /\d{6}/.exec(gateway.delivered.at(-1).text)[0] };
}

describe.each([
  { name: 'SMTP', contact: EMAIL, to: EMAIL, otherKind: PHONE, advice: 'use_email' },
  { name: 'webhook', contact: PHONE, to: '+821023456789', otherKind: EMAIL, advice: 'use_phone' },
])('sending by $name', ({ name, contact, to, otherKind, advice }) => {
  it('delivers a code that signs in, and prints nothing', async () => {
    const { world, gateway, lastCode } = await worldSendingBy(name);
    await askForCode(world, contact);

    expect(gateway.delivered).toEqual([{ to, text: expect.stringContaining('Your VolleyRank code is') }]);
    expect((await answerCode(world, contact, lastCode())).body.user.contact).toBe(to);
    expect(world.logs).toEqual([]);
  });

  it('refuses the kind of contact that has no sender, and says which to use', async () => {
    const { world } = await worldSendingBy(name);
    expect(await askForCode(world, otherKind)).toMatchObject(refused(400, advice));
    expect(world.logs).toEqual([]);
  });

  it('fails clearly, logs no contact, and costs neither the last code nor a request', async () => {
    const { world, gateway, lastCode } = await worldSendingBy(name);
    await askForCode(world, contact);

    gateway.mood = 'refuse';
    const replies = await Promise.all(Array.from({ length: 4 }, () => askForCode(world, contact)));
    expect(tally(replies)).toEqual({ code_not_sent: 4 });
    const logged = world.logs.splice(0).join('\n');
    expect(logged).toContain('Sending a code');
    expect(logged).not.toContain(to);

    gateway.mood = 'accept';
    expect((await answerCode(world, contact, lastCode())).status).toBe(200);
    expect((await askForCode(world, contact)).status).toBe(200);
  });
});

describe('a code that the sender was too slow to confirm', () => {
  it('works when it arrives, even after a newer one, and counts as a request', async () => {
    const { world, gateway } = await worldSendingBy('webhook');
    gateway.mood = 'hang';
    const replies = await Promise.all(Array.from({ length: 4 }, () => askForCode(world, PHONE)));
    expect(tally(replies)).toEqual({ code_not_sent: 4 });
    expect(replies[0].body.message).toContain('it will work');
    expect(world.logs.splice(0)[0]).toContain('timed out');

    gateway.mood = 'accept';
    expect((await askForCode(world, PHONE)).status).toBe(200);
    expect(await askForCode(world, PHONE)).toMatchObject(refused(429, 'too_many_codes'));
    expect((await answerCode(world, PHONE, gateway.codes[0])).status).toBe(200);
  });
});

describe('a mail password', () => {
  async function askThroughPlainServer(query) {
    const passwords = [];
    const { env } = await openSenders({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth: ({ password }, _session, done) => done(null, { user: passwords.push(password) }),
    });
    const SMTP_URL = env.SMTP_URL.replace('//', '//league:s3cret@') + query;
    const world = await openWorld({ env: { ...env, SMTP_URL } });
    const { status } = await askForCode(world, EMAIL);
    return { status, passwords, logs: world.logs.splice(0) };
  }

  it.each(['', '?ignoreTLS=true'])('is not sent to a server with no STARTTLS (%s)', async (query) => {
    expect(await askThroughPlainServer(query)).toEqual({
      status: 502,
      passwords: [],
      logs: [expect.stringContaining('could not start TLS')],
    });
  });

  it('is sent in clear only when the URL says so', async () => {
    expect(await askThroughPlainServer('?requireTLS=false')).toEqual({
      status: 200,
      passwords: ['s3cret'],
      logs: [],
    });
  });
});

it('writes the message in the language of the request', async () => {
  const { world, gateway } = await worldSendingBy('webhook');
  await askForCode(world, PHONE, { 'accept-language': 'ko-KR,ko;q=0.9,en;q=0.8' });
  expect(gateway.delivered[0].text).toMatch(/인증번호 \d{6}/);
});

it('refuses to start in production with no sender, sooner than print codes', () => {
  expect(() => createSenders(readSettings({ NODE_ENV: 'production' }), console)).toThrow(
    'Set SMTP_URL or SMS_WEBHOOK_URL',
  );
});
