import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import { isGoodReply } from '@/server/accounts/smsSettings';
import { readSettings } from '@/server/settings';

import { openWorld, refused } from '../support/openWorld';
import { PHONE } from '../support/senders';
import { answerCode, askForCode } from '../support/signIn';

/** Asks for a code in Korean through a gateway that gives `answer`, and tells what each side saw. */
async function askThrough(env, { login = '', answer = (response) => response.end('{}') } = {}) {
  const seen = [];
  const gateway = createServer(async (request, response) => {
    seen.push({ url: request.url, headers: request.headers, body: await text(request) });
    answer(response);
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());

  const SMS_WEBHOOK_URL = `http://${login}127.0.0.1:${gateway.address().port}/send?key=1`;
  const world = await openWorld({ env: { SMS_WEBHOOK_URL, ...env } });
  const reply = await askForCode(world, PHONE, { 'accept-language': 'ko' });
  return { world, reply, seen, ...seen[0], logs: world.logs.splice(0) };
}

const TEXT = expect.stringMatching(/^\[발리랭크\] 인증번호 \d{6} \(10분 안에 입력하세요\)$/);

describe('the request', () => {
  it('is JSON with the number in E.164 by default', async () => {
    const { headers, body } = await askThrough({});
    expect(headers['content-type']).toBe('application/json');
    expect(JSON.parse(body)).toEqual({ to: '+821023456789', text: TEXT });
  });

  it("takes the operator's headers and a nested JSON template, whose other values go as written", async () => {
    const { world, headers, body } = await askThrough({
      SMS_WEBHOOK_HEADERS: '{"X-Secret-Key": "k=1", "Content-Type": "application/json;charset=UTF-8"}',
      SMS_WEBHOOK_BODY:
        '{"account": 12345678901234567890, "body": "{{ text }}", "list": [{"no": "{{national}}", "vars": {"code": "{{code}}"}}]}',
    });
    expect(headers).toMatchObject({
      'x-secret-key': 'k=1',
      'content-type': 'application/json;charset=UTF-8',
    });
    expect(body).toContain('12345678901234567890');
    const sent = JSON.parse(body);
    expect(sent).toMatchObject({ body: TEXT, list: [{ no: '01023456789' }] });
    expect((await answerCode(world, PHONE, sent.list[0].vars.code)).status).toBe(200);
  });

  it('takes a form, and encodes what goes into it', async () => {
    const { headers, body } = await askThrough({
      SMS_WEBHOOK_BODY: 'key=a%26b&receiver={{national}}&full={{to}}&msg={{text}}',
    });
    expect(headers['content-type']).toMatch(/^application\/x-www-form-urlencoded/);
    expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
      key: 'a&b',
      receiver: '01023456789',
      full: '+821023456789',
      msg: TEXT,
    });
  });

  it("sends a URL's user and password as Basic authentication", async () => {
    const { reply, url, headers } = await askThrough({}, { login: 'league:p%40ss:100%@' });
    expect([reply.status, url]).toEqual([200, '/send?key=1']);
    expect(headers.authorization).toBe(`Basic ${btoa('league:p@ss:100%')}`);
  });

  it('follows no redirect, which would take the secrets elsewhere', async () => {
    const answer = (response) => response.writeHead(307, { location: '/elsewhere' }).end();
    const { reply, seen, logs } = await askThrough({}, { answer });
    expect([reply.status, seen.length, logs]).toEqual([502, 1, [expect.stringContaining('HTTP 307')]]);
  });
});

describe('the reply', () => {
  const env = { SMS_WEBHOOK_SUCCESS: '{"result_code": 1}' };

  it('passes when it has what a good one has', async () => {
    const { reply } = await askThrough(env, {
      answer: (response) => response.end('{"result_code":"1","id":7}'),
    });
    expect(reply.status).toBe(200);
  });

  it('fails on a 200 that reports a failure, which is not logged since it may quote the number', async () => {
    const answer = (response) => response.end('{"result_code":-101,"message":"01023456789"}');
    const { reply, logs } = await askThrough(env, { answer });
    expect(reply).toMatchObject(refused(502, 'code_not_sent'));
    expect(logs).toEqual([expect.stringMatching(/does not match SMS_WEBHOOK_SUCCESS$/)]);
  });

  it('is read no further than 64 KB', async () => {
    const answer = (response) => response.write('x'.repeat(200_000));
    expect((await askThrough(env, { answer })).logs).toEqual([expect.stringContaining('does not match')]);
  });

  it.each([
    ['{"header": {"ok": true}}', '{"header":{"code":0,"ok":true}}', true],
    ['{"header": {"ok": true}}', '{"header":{"ok":false}}', false],
    ['{"code": 1}', '<html>', false],
    ['result=1', 'id=9&result=1&left=3', true],
    ['result=1', 'result=101', false],
    ['success', 'unsuccessful', false],
    ['1', '-1', false],
    ['<code>0000</code>', '<r><code>0000</code></r>', true],
  ])('wanting %s, %s is good: %s', (good, reply, isGood) => {
    expect(isGoodReply(reply, good)).toBe(isGood);
  });
});

it.each([
  [{ SMS_WEBHOOK_HEADERS: 'x-key: s3cret' }, 'expected a JSON object'],
  [{ SMS_WEBHOOK_HEADERS: '{"x-key": "s3cret\\r\\nhost: a"}' }, 'expected printable ASCII'],
  [{ SMS_WEBHOOK_BODY: '{"key": "s3cret", "to": {{to}}, "text": "{{text}}"}' }, 'inside a string'],
  [{ SMS_WEBHOOK_BODY: 'key=s3cret&to={{phone}}&msg={{text}}' }, 'knows only'],
  [{ SMS_WEBHOOK_BODY: 'key=s3cret&msg={{text}}' }, 'needs {{to}} or {{national}}'],
  [{ SMS_WEBHOOK_BODY: 'key=s3cret&to={{to}}' }, 'needs {{text}} or {{code}}'],
  [{ SMS_WEBHOOK_SUCCESS: '{result: 1}' }, 'expected JSON'],
])('refuses to start with %j, and quotes no secret', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
  expect(() => readSettings(env)).not.toThrow('s3cret');
});
