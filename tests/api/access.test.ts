import { expect, it } from 'vitest';

import { DAY, HOUR, koreaDay, toIso } from '@/domain/koreaTime';
import { setsFromText } from '@/domain/sets';
import { TABLE_FORMAT } from '@/domain/tableFormat';

import { formWith, redImage } from '../support/images';
import { openWorld } from '../support/openWorld';
import { tournamentFields } from '../support/tournament';
import { GANGNAM, regionOf, SWEEP } from '../support/world';

const SIGNED_IN = ['stranger', 'applicant', 'member', 'removedManager', 'otherManager', 'curator', 'manager'];
const ANYONE = ['signedOut', ...SIGNED_IN];
const MEMBERS = ['member', 'manager'];
const MANAGER = ['manager'];
const CURATOR = ['curator'];
const allBut = (...roles) => SIGNED_IN.filter((role) => !roles.includes(role));

const why = () => ({ reason: '사유' });
const asUs = ({ ours }) => ({ teamId: ours.id });
const playedYesterday = ({ world, ours, theirs }) => ({
  teamId: ours.id,
  opponentId: theirs.id,
  day: koreaDay(world.now() - DAY),
  format: 'bo3',
  sets: setsFromText('25-10 25-10'),
});

/**
 * Every route, in an order that leaves each something to act on, with who may use it. Roles are named
 * from the side of `ours`. `of` is the scene's record that fills the path, `refusal` the status for
 * everyone else where that is not 403, and `but` a rule that then stops even those who are allowed.
 */
const ROUTES = [
  ['GET /health', ANYONE],
  ['GET /operator', ANYONE],
  ['POST /auth/code', ANYONE, { body: () => ({ contact: 'newcomer@example.com' }) }],
  [
    'POST /auth/verify',
    ANYONE,
    { body: ({ world }) => ({ contact: 'newcomer@example.com', code: world.lastCode() }) },
  ],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, { body: () => ({ yearsPlayed: 3 }) }],
  ['GET /me/matches', SIGNED_IN],
  ['GET /notifications', SIGNED_IN],
  ['POST /notifications/read', SIGNED_IN, { body: () => ({ upTo: 1 }) }],
  ['GET /rankings', SIGNED_IN],
  [`GET /rankings/table?format=${TABLE_FORMAT}`, SIGNED_IN],
  ['GET /home', SIGNED_IN],
  ['GET /home?teamId={id}', MEMBERS, { of: 'ours' }],

  ['GET /teams/{id}', SIGNED_IN, { of: 'ours' }],
  ['GET /teams/{id}/history', SIGNED_IN, { of: 'ours' }],
  ['GET /teams/{id}/logo/{logoId}', ANYONE, { of: 'ours' }],
  ['GET /teams/{id}/offers', MEMBERS, { of: 'ours' }],
  ['GET /teams/{id}/insights', MANAGER, { of: 'ours' }],
  ['PATCH /teams/{id}', MANAGER, { of: 'ours', body: () => ({ intro: '소개' }) }],
  ['POST /teams/{id}/logo', MANAGER, { of: 'ours', body: ({ logo }) => formWith(logo) }],
  ['DELETE /teams/{id}/logo', MANAGER, { of: 'ours' }],
  ['POST /teams', SIGNED_IN, { body: () => ({ name: '새로운팀', ...regionOf(GANGNAM) }) }],

  ['GET /offers', SIGNED_IN],
  ['GET /offers?teamId={id}', MEMBERS, { of: 'ours' }],
  ['GET /offers/recommended', SIGNED_IN],
  ['GET /offers/recommended?teamId={id}', MEMBERS, { of: 'ours' }],
  ['GET /offers/{id}', SIGNED_IN, { of: 'confirmed' }],
  ['GET /offers/{id}', [...MEMBERS, 'otherManager'], { of: 'proposal', refusal: 404 }],
  ['POST /offers', MANAGER, { body: ({ world, ours }) => world.offerFields(ours) }],
  ['POST /offers/{id}/book', MANAGER, { of: 'proposal', body: asUs }],
  ['POST /offers/{id}/cancel', MANAGER, { of: 'booked', body: asUs }],
  [
    'POST /offers/{id}/result',
    MANAGER,
    { of: 'started', body: (scene) => ({ ...asUs(scene), sets: setsFromText(SWEEP) }) },
  ],
  ['POST /offers/{id}/repost', MANAGER, { of: 'cancelled', body: asUs }],
  [
    'POST /offers/{id}/players',
    MANAGER,
    { of: 'confirmed', body: (scene) => ({ ...asUs(scene), playerIds: [] }) },
  ],
  ['POST /offers/played', MANAGER, { body: playedYesterday }],
  ['POST /results/{id}/confirm', ['otherManager'], { of: 'enteredByUs' }],
  ['POST /results/{id}/dispute', MANAGER, { of: 'enteredByThem', body: () => ({ reason: '다릅니다' }) }],
  ['GET /matches/{id}', SIGNED_IN, { of: 'confirmed' }],
  ['GET /matches/{id}/preview', CURATOR, { of: 'confirmed' }],
  ['POST /matches/{id}/void', CURATOR, { of: 'confirmed', body: why }],
  [
    'POST /matches/{id}/correct',
    CURATOR,
    { of: 'confirmed', body: () => ({ ...why(), sets: setsFromText(SWEEP) }) },
  ],
  ['GET /disputes', CURATOR],
  ['POST /results/{id}/review', CURATOR, { of: 'disputed', body: () => ({ decision: 'void' }) }],

  ['POST /reports', SIGNED_IN, { body: (scene) => ({ ...asUs(scene), ...why() }) }],
  ['GET /reports', CURATOR],
  ['POST /reports/{id}/dismiss', CURATOR, { of: 'report' }],
  ['GET /teams/{id}/case', CURATOR, { of: 'ours' }],
  ['POST /teams/{id}/reset', CURATOR, { of: 'dummy', body: () => ({ ...why(), part: 'name' }) }],
  ['POST /teams/{id}/remove', CURATOR, { of: 'dummy', body: why }],
  ['PUT /users/{id}/block', CURATOR, { of: 'cheat', body: why }],
  ['DELETE /users/{id}/block', CURATOR, { of: 'cheat' }],

  ['GET /tournaments', SIGNED_IN],
  ['GET /tournaments/days?month=2026-11-01', SIGNED_IN],
  ['GET /tournaments/{id}', SIGNED_IN, { of: 'tournament' }],
  ['GET /tournaments/{id}', CURATOR, { of: 'draft', refusal: 404 }],
  ['PUT /tournaments/{id}/follow', SIGNED_IN, { of: 'tournament' }],
  ['GET /tournaments/followed', SIGNED_IN],
  ['DELETE /tournaments/{id}/follow', SIGNED_IN, { of: 'tournament' }],
  ['POST /tournaments', CURATOR, { body: ({ world }) => tournamentFields(world, 5) }],
  ['PATCH /tournaments/{id}', CURATOR, { of: 'tournament', body: () => ({ fee: 0 }) }],

  ['POST /teams/{id}/members', allBut('applicant', ...MEMBERS), { of: 'ours', refusal: 409 }],
  ['PATCH /members/{id}', MANAGER, { of: 'request', body: () => ({ status: 'active' }) }],
  ['DELETE /teams/{id}', MANAGER, { of: 'ours', but: 'team_has_matches' }],
  ['DELETE /me', SIGNED_IN, { but: 'last_manager' }],
  ['POST /auth/sign-out', SIGNED_IN],
];

/** Not in the table: its token comes in the first message. */
const SOCKET = 'GET /live';

async function busyLeague() {
  const world = await openWorld();
  const [ours, theirs] = [await world.team('우리팀'), await world.team('상대팀')];
  const people = { manager: ours.manager, otherManager: theirs.manager, curator: await world.curator() };
  for (const role of ['stranger', 'applicant', 'member', 'removedManager'])
    people[role] = await world.person();

  await world.join(ours, people.member);
  const office = await world.join(ours, people.removedManager, 'manager');
  await ours.manager.patch(`/members/${office.id}`, { status: 'removed' });
  const logo = await redImage().png().toBuffer();
  const { logoUrl } = await ours.manager.post(`/teams/${ours.id}/logo`, formWith(logo));

  const confirmed = await world.entered(ours, theirs, SWEEP, { playerIds: [people.member.id] });
  await theirs.manager.post(`/results/${confirmed.id}/confirm`, { playerIds: [theirs.manager.id] });
  const disputed = await world.entered(ours, theirs);
  await theirs.manager.post(`/results/${disputed.id}/dispute`, { reason: '다릅니다' });
  const started = await world.booked(ours, theirs);
  world.skip(3 * HOUR);
  const inDays = (days) => ({ startAt: toIso(world.now() + days * DAY) });
  await world.offer(theirs, inDays(3));
  const cancelled = await world.booked(ours, theirs, inDays(4));
  await theirs.manager.post(`/offers/${cancelled.id}/cancel`, { teamId: theirs.id });
  const dummy = await world.team('가짜팀');

  return {
    ...{ world, people, logo, disputed, started, dummy, theirs, cancelled },
    cheat: dummy.manager,
    report: await theirs.manager.post('/reports', { teamId: dummy.id, ...why() }),
    ours: { ...ours, logoId: logoUrl.split('/').at(-1) },
    confirmed: { id: confirmed.offerId },
    enteredByUs: await world.entered(ours, theirs),
    enteredByThem: await world.entered(theirs, ours),
    booked: await world.booked(theirs, ours, inDays(1)),
    proposal: await world.offer(theirs, { ...inDays(2), invitedTeamId: ours.id }),
    request: await people.applicant.post(`/teams/${ours.id}/members`),
    tournament: await people.curator.post('/tournaments', tournamentFields(world, 2)),
    draft: await people.curator.post('/tournaments', tournamentFields(world, 2, { published: false })),
  };
}

const othersContacts = ({ people }, role, text) =>
  SIGNED_IN.filter((other) => other !== role && text.includes(people[other].contact));

it('has every route of the OpenAPI document in its table', async () => {
  const { paths } = await (await openWorld()).anonymous.get('/openapi.json');
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
  expect(new Set([SOCKET, ...ROUTES.map(([route]) => route.split('?')[0])])).toEqual(new Set(documented));
});

it.each(ANYONE)(
  "lets %s use just the routes that are theirs, and shows nobody else's contact",
  async (role) => {
    const scene = await busyLeague();
    const caller = scene.people[role] ?? scene.world.anonymous;
    const socket = await caller.socket();
    expect(socket.messages.length > 0, SOCKET).toBe(role !== 'signedOut');

    for (const [route, allowed, { of, body, refusal = 403, but } = {}] of ROUTES) {
      const [method, path] = route.replace(/\{(\w+)\}/g, (_match, field) => scene[of][field]).split(' ');
      const reply = await caller.call(method, path, body?.(scene));

      const outcome = reply.status < 300 || (but && reply.body.code === but) ? 'allowed' : reply.status;
      const expected = allowed.includes(role) ? 'allowed' : role === 'signedOut' ? 401 : refusal;
      expect.soft(outcome, route).toBe(expected);
      expect.soft(othersContacts(scene, role, reply.text), route).toEqual([]);
    }
    expect(othersContacts(scene, role, JSON.stringify(socket.messages)), SOCKET).toEqual([]);
  },
);
