import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';

import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';

import { koreaDay } from '@/domain/koreaTime';
import { DEFAULT_SET_RULE, setsFromText } from '@/domain/sets';
import { TABLE_FORMAT } from '@/domain/tableFormat';

import { seededDice } from './support/dice';
import { oddValues, toJson, toQuery, validValue } from './support/nearValid';
import { bearer, FILE_END, FILE_START, MULTIPART } from './support/rawHttp';
import { openWorld } from '../support/openWorld';
import { SWEEP } from '../support/world';

/** Far above any honest reply, so that only a hang reaches it. */
const HANG_MS = 10_000;
const JSON_TYPE = { 'content-type': 'application/json' };
const BROKEN_JSON = [
  ...[
    '{',
    '{"a":1}}',
    '\ufeff{}',
    'null',
    '"text"',
    '{"__proto__":{"role":"curator"}}',
    Buffer.from([0xff, 0xfe, 0]),
  ],
  '['.repeat(100_000) + ']'.repeat(100_000),
  `${'{"a":'.repeat(40_000)}1${'}'.repeat(40_000)}`,
];
const ODD_TYPES = [
  'text/plain',
  'application/xml',
  'multipart/form-data',
  MULTIPART['content-type'],
  ';;',
  'application/json; charset=utf-16',
];

/** Sends whatever it is given, and lists each request that met a server error or no answer. */
function prober(world) {
  const agent = new Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  const faults = [];
  let count = 0;

  async function probe(method, path, headers, body = '') {
    count += 1;
    const own = {
      'content-length': Buffer.byteLength(body),
      'idempotency-key': count,
      'x-forwarded-for': `client-${count}`,
    };
    const options = {
      method,
      path: `/api${path}`,
      headers: { ...own, ...headers },
      agent,
      signal: AbortSignal.timeout(HANG_MS),
    };
    const { status, reply } = await new Promise((resolve) =>
      request(world.url(), options, async (response) =>
        resolve({ status: response.statusCode, reply: await text(response) }),
      )
        .on('error', (error) => resolve({ reply: error.message }))
        .end(body),
    );
    if (!(status < 400 || (status < 500 && reply.startsWith('{"code":')))) {
      faults.push(`${method} ${path.slice(0, 200)} ${String(body).slice(0, 300)} gave ${status} ${reply}`);
    }
    return status;
  }
  return { probe, faults };
}

/** Who calls a route and about which records, so that a valid request gets past every check. */
async function sceneFor(world, path, number) {
  const curator = await world.curator();
  const team = await world.team(`우리 ${number}`, undefined, curator);
  const other = await world.team(`상대 ${number}`);
  const known = {
    teamId: team.id,
    hostTeamId: team.id,
    invitedTeamId: other.id,
    contact: curator.contact,
    name: `이름 ${number}`,
    sets: setsFromText(SWEEP),
    playerIds: [curator.id],
    opponentId: other.id,
    day: koreaDay(world.now()),
    ...DEFAULT_SET_RULE,
  };
  const scene = (id, more = {}, caller = curator) => ({ caller, known: { ...known, id, ...more } });

  if (path.endsWith('/review')) {
    const { id } = await world.entered(other, team);
    await curator.post(`/results/${id}/dispute`, { reason: '다름' });
    return scene(id, {}, await world.curator());
  }
  if (path.startsWith('/results')) return scene((await world.entered(other, team)).id);
  if (/\/(result|players)$/.test(path)) return scene((await world.entered(team, other)).offerId);
  if (path.endsWith('/book')) return scene((await world.offer(other)).id);
  if (path.endsWith('/repost')) {
    const { id } = await world.offer(team);
    await curator.post(`/offers/${id}/cancel`, { teamId: team.id });
    return scene(id);
  }
  if (path.startsWith('/matches')) {
    const { id, offerId } = await world.entered(other, team, '20-25 20-25');
    await curator.post(`/results/${id}/confirm`);
    return scene(offerId, {}, await world.curator());
  }
  if (path.endsWith('/dismiss'))
    return scene((await curator.post('/reports', { teamId: other.id, reason: '신고' })).id);
  if (/\/(reset|remove)$/.test(path)) return scene(other.id);
  if (path.endsWith('/block')) return scene(other.manager.id);
  if (path.endsWith('/table')) return scene('', { format: TABLE_FORMAT });
  if (path.startsWith('/offers')) return scene((await world.offer(team)).id, { code: '11' });
  if (path.startsWith('/members')) return scene((await world.join(team, other.manager)).id);
  if (path.endsWith('/members')) return scene(other.id);
  if (path.startsWith('/tournaments/{id}')) {
    const day = '2026-09-03';
    const dates = { entryStart: day, entryEnd: day, eventStart: day, eventEnd: day };
    const fields = { name: '대회', organiser: '협회', venue: '체육관', provinceCode: '11', ...dates };
    return scene((await curator.post('/tournaments', fields)).id);
  }
  return path === '/me' ? scene('', {}, await world.person()) : scene(team.id);
}

function schemaOf({ parameters = [] }, place) {
  const fields = parameters.filter((parameter) => parameter.in === place);
  return { properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])) };
}

/** Every request for one route: the valid one with each part made odd in turn, then noise. */
function* requestsFor(method, valid, schemas, seed) {
  for (const place of ['params', 'query']) {
    for (const [name, schema] of Object.entries(schemas[place].properties)) {
      for (const odd of oddValues(schema, valid[place][name]))
        yield { [place]: { ...valid[place], [name]: odd } };
    }
  }
  if (schemas.body) {
    for (const odd of oddValues(schemas.body, valid.fields)) yield { body: toJson(odd) ?? '' };
    const noise = Object.fromEntries(
      Object.entries(valid.fields).map(([name, value]) => [
        name,
        fc.oneof(fc.constant(value), fc.constant(value), fc.jsonValue({ stringUnit: 'binary' })),
      ]),
    );
    for (const fields of fc.sample(fc.record(noise), { seed, numRuns: 20 })) yield { body: toJson(fields) };
  }
  if (method === 'GET') return;
  for (const body of BROKEN_JSON) yield { body };
  for (const type of ODD_TYPES) yield { headers: { 'content-type': type } };
}

it(
  'answers every route of the OpenAPI document with no 500 and no hang, whatever it is sent',
  { timeout: 180_000 },
  async () => {
    const world = await openWorld({ env: { TRUST_PROXY: 'on' } });
    const { probe, faults } = prober(world);
    const { paths } = await world.anonymous.get('/openapi.json');
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        method.toUpperCase(),
        path.replace(/^\/api/, ''),
        operation,
      ]),
    );
    const neverAccepted = [];

    for (const [number, [method, path, operation]] of routes.entries()) {
      const schemas = {
        params: schemaOf(operation, 'path'),
        query: schemaOf(operation, 'query'),
        body: operation.requestBody?.content['application/json']?.schema,
      };
      const { caller, known } = await sceneFor(world, path, number);
      const [params, query, fields] = [schemas.params, schemas.query, schemas.body ?? {}].map((schema) =>
        validValue(schema, '', known, world.now()),
      );
      const valid = { params, query, fields, body: schemas.body ? toJson(fields) : '' };

      const statuses = [];
      for (const oddity of [...requestsFor(method, valid, schemas, number), {}]) {
        const sent = { ...valid, ...oddity };
        const filled = path.replace(/{(\w+)}/g, (_, name) =>
          String(toQuery({ v: sent.params[name] })).slice(2),
        );
        const headers = { ...bearer(caller), ...JSON_TYPE, ...sent.headers };
        statuses.push(await probe(method, `${filled}?${toQuery(sent.query)}`, headers, sent.body));
      }
      if (!statuses.some((status) => status < 300)) neverAccepted.push(`${method} ${path}`);
    }

    expect(faults).toEqual([]);
    // The odd requests were near enough to valid ones to reach the code behind the checks.
    expect(neverAccepted).toEqual([
      'POST /auth/verify',
      'POST /teams/{id}/logo',
      'GET /teams/{id}/logo/{logoId}',
      'GET /live',
    ]);
  },
);

it('answers broken multipart forms and damaged images with no 500 and no hang', async () => {
  const world = await openWorld();
  const { probe, faults } = prober(world);
  const { below } = seededDice('multipart');
  const team = await world.team('로고팀');
  const upload = (body) =>
    probe('POST', `/teams/${team.id}/logo`, { ...bearer(team.manager), ...MULTIPART }, body);
  const field =
    '--cut\r\ncontent-disposition: form-data; name="__proto__"\r\ncontent-type: application/json\r\n\r\n{\r\n';

  for (const format of ['png', 'jpeg']) {
    const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .toFormat(format)
      .toBuffer();
    const form = Buffer.concat([Buffer.from(FILE_START), image, Buffer.from(FILE_END)]);
    expect(await upload(form)).toBe(200);
    for (let cut = 0; cut < form.length; cut += 1 + below(12)) await upload(form.subarray(0, cut));
    for (let round = 0; round < 30; round += 1) {
      const at = below(form.length);
      await upload(Buffer.from(form).fill(below(256), at, at + 1));
    }
  }
  for (const body of [
    FILE_END,
    FILE_START + FILE_END,
    `${FILE_START}one\r\n${FILE_START}two${FILE_END}`,
    field + FILE_START + FILE_END,
    field.replace('__proto__', 'note').repeat(50) + FILE_END,
    `--cut\r\n${'x: y\r\n'.repeat(30_000)}`,
    `--cut\r\n\r\n${FILE_END}`,
  ]) {
    await upload(body);
  }
  expect(faults).toEqual([]);
});

it('answers odd addresses and headers with no 500', async () => {
  const world = await openWorld();
  const { probe, faults } = prober(world);
  const person = await world.person();

  for (const path of [
    '/%',
    '/teams/%c0%af',
    '/teams/%00',
    '//',
    '/rankings?%',
    '/rankings?code=%ff&code=1',
    '/live',
    `/teams/${'a'.repeat(5000)}`,
  ]) {
    for (const method of ['GET', 'POST', 'OPTIONS']) await probe(method, path, bearer(person));
  }
  for (const name of [
    'authorization',
    'accept-language',
    'accept-encoding',
    'if-none-match',
    'idempotency-key',
  ]) {
    for (const value of ['', 'Bearer ', '\xff\xfe', ', '.repeat(5000), `gzip${' '.repeat(10_000)}x`]) {
      await probe('GET', '/rankings', { ...bearer(person), [name]: value });
      await probe('PATCH', '/me', { ...bearer(person), ...JSON_TYPE, [name]: value }, '{}');
    }
  }
  expect(faults).toEqual([]);
});
