import { expect, test, vi } from 'vitest';

import { TEAMS } from './samples';
import { apiClient } from '../support/client';
import { failsWith, openTerminal, volleyrank } from '../support/command';
import { openWorld } from '../support/openWorld';

test('roles wait for a first sign-in, and are audited once and without the contact', async () => {
  const world = await openWorld();
  const terminal = await openTerminal({ env: world.env });
  await terminal.import({ teams: TEAMS });
  for (const tense of ['is now', 'is already']) {
    expect((await terminal.run('grant', 'curator', '010-1234-5678')).out).toContain(`${tense} a curator`);
    expect((await terminal.run('grant', 'manager', '+82 10 1234 5678', '똠방', 'vc')).out).toContain(
      `${tense} a manager of 똠방 VC`,
    );
  }

  const contact = '01012345678';
  await world.anonymous.post('/auth/code', { contact });
  const { token } = await world.anonymous.post('/auth/verify', { contact, code: world.lastCode() });
  expect(await apiClient(world.url, token).get('/me')).toMatchObject({
    role: 'curator',
    nickname: null,
    memberships: [{ teamName: '똠방 VC', role: 'manager', status: 'active' }],
  });
  const log = await world.db().selectFrom('auditLog').selectAll().orderBy('action').execute();
  expect(log.map((entry) => entry.action)).toEqual(['grantCurator', 'grantManager', 'import']);
  expect(JSON.stringify(log)).not.toContain('12345678');
});

test('someone who asked to join is approved and promoted, and their open app hears of it', async () => {
  const world = await openWorld();
  const [team, person] = [await world.team('한강'), await world.person()];
  const request = await person.post(`/teams/${team.id}/members`);
  const { messages } = await person.socket();

  await volleyrank(world.env, 'grant', 'manager', person.contact, team.id);
  expect((await person.get('/me')).memberships).toMatchObject([
    { id: request.id, role: 'manager', status: 'active', joinedAt: expect.any(String) },
  ]);
  await vi.waitFor(() => expect(messages.flatMap((message) => message.topics ?? [])).toContain('me'), {
    timeout: 5000,
  });
});

test('a bad contact, an unknown team and a name that two teams have had are refused', async () => {
  const world = await openWorld();
  const terminal = await openTerminal({ env: world.env });
  await terminal.import({ teams: TEAMS });
  expect(await terminal.run('grant', 'curator', 'nobody')).toEqual(failsWith('Enter an e-mail address'));
  expect(await terminal.run('grant', 'manager', 'a@example.com', '유령')).toEqual(
    failsWith('No team is named'),
  );

  const captain = await world.person();
  await terminal.run('grant', 'manager', captain.contact, '한강');
  await captain.patch(`/teams/${(await captain.get('/me')).memberships[0].teamId}`, { name: '마포' });
  await world.team('한강');
  expect(await terminal.run('grant', 'manager', 'a@example.com', '한강')).toEqual(failsWith('Give its id'));
});

test('revoking undoes each grant, and is audited', async () => {
  const world = await openWorld();
  const terminal = await openTerminal({ env: world.env });
  await terminal.import({ teams: TEAMS });
  const person = await world.person();
  for (const verb of ['grant', 'revoke']) {
    await terminal.run(verb, 'curator', person.contact);
    await terminal.run(verb, 'manager', person.contact, '한강');
  }
  const { role, memberships } = await person.get('/me');
  expect(role).toBe('user');
  expect(memberships.filter(({ status }) => status === 'active')).toEqual([]);
  expect((await terminal.run('revoke', 'curator', person.contact)).out).toContain('is not a curator');
  expect((await terminal.run('revoke', 'manager', person.contact, '한강')).out).toContain('is not a manager');
  expect(await terminal.run('revoke', 'curator', 'nobody@example.com')).toEqual(failsWith('No account'));
  const log = await world
    .db()
    .selectFrom('auditLog')
    .select('action')
    .where('action', 'like', 'revoke%')
    .orderBy('action')
    .execute();
  expect(log).toEqual([{ action: 'revokeCurator' }, { action: 'revokeManager' }]);
});

test('a team that people rely on keeps its last manager', async () => {
  const world = await openWorld();
  const terminal = await openTerminal({ env: world.env });
  await terminal.import({ teams: TEAMS });
  const [founded, captain, player] = [
    await world.team('마포배구'),
    await world.person(),
    await world.person(),
  ];
  expect(await terminal.run('revoke', 'manager', founded.manager.contact, founded.id)).toEqual(
    failsWith('last manager'),
  );

  await terminal.run('grant', 'manager', captain.contact, '한강');
  await world.join({ id: (await captain.get('/me')).memberships[0].teamId, manager: captain }, player);
  expect(await terminal.run('revoke', 'manager', captain.contact, '한강')).toEqual(failsWith('last manager'));
  await terminal.run('grant', 'manager', player.contact, '한강');
  expect((await terminal.run('revoke', 'manager', captain.contact, '한강')).code).toBe(0);
  expect((await captain.get('/me')).memberships).toMatchObject([{ role: 'member', status: 'active' }]);
});
