import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSenders } from '@/server/accounts/senders';
import { readSettings } from '@/server/settings';

import { openWorld, refused } from '../support/openWorld';
import { tally } from '../support/scenes';
import { answerCode, askForCode } from '../support/signIn';

const EMAIL = 'captain@example.com';
const PHONE = '010-1234-5678';

/** Each gateway takes messages into `outbox` as `{to, text}`, unless it `isFailing`. */
const GATEWAYS = {
  SMTP: {
    settings: (port) => ({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'codes@example.com' }),
    create: (state) =>
      new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onRcptTo: ({ address }, _session, done) =>
          done(state.isFailing && new Error(`No such user: ${address}`)),
        async onData(stream, { envelope }, done) {
          const [, body] = (await text(stream)).split('\r\n\r\n');
          state.outbox.push({ to: envelope.rcptTo[0].address, text: body });
          done();
        },
      }).server,
  },
  webhook: {
    settings: (port) => ({ SMS_WEBHOOK_URL: `http://127.0.0.1:${port}/sms` }),
    create: (state) =>
      createServer(async (request, response) => {
        if (!state.isFailing) state.outbox.push(await json(request));
        response.writeHead(state.isFailing ? 500 : 200).end();
      }),
  },
};

async function worldSendingBy(name) {
  const gateway = { outbox: [], isFailing: false };
  const server = GATEWAYS[name].create(gateway).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const world = await openWorld({ env: GATEWAYS[name].settings(server.address().port) });
  return { world, gateway, lastCode: () => /\d{6}/.exec(gateway.outbox.at(-1).text)[0] };
}

describe.each([
  { name: 'SMTP', contact: EMAIL, to: EMAIL, otherKind: PHONE, advice: 'use_email' },
  { name: 'webhook', contact: PHONE, to: '+821012345678', otherKind: EMAIL, advice: 'use_phone' },
])('sending by $name', ({ name, contact, to, otherKind, advice }) => {
  it('delivers a code that signs in, and prints nothing', async () => {
    const { world, gateway, lastCode } = await worldSendingBy(name);
    await askForCode(world, contact);

    expect(gateway.outbox).toEqual([{ to, text: expect.stringContaining('Your VolleyRank code is') }]);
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

    gateway.isFailing = true;
    const replies = await Promise.all(Array.from({ length: 4 }, () => askForCode(world, contact)));
    expect(tally(replies)).toEqual({ code_not_sent: 4 });
    const logged = world.logs.splice(0).join('\n');
    expect(logged).toContain('Sending a code');
    expect(logged).not.toContain(to);

    gateway.isFailing = false;
    expect((await answerCode(world, contact, lastCode())).status).toBe(200);
    expect((await askForCode(world, contact)).status).toBe(200);
  });
});

it('writes the message in the language of the request', async () => {
  const { world, gateway } = await worldSendingBy('webhook');
  await askForCode(world, PHONE, { 'accept-language': 'ko-KR,ko;q=0.9,en;q=0.8' });
  expect(gateway.outbox[0].text).toMatch(/인증번호 \d{6}/);
});

it('refuses to start in production with no sender, sooner than print codes', () => {
  expect(() => createSenders(readSettings({ NODE_ENV: 'production' }), console)).toThrow(
    'Set SMTP_URL or SMS_WEBHOOK_URL',
  );
});
