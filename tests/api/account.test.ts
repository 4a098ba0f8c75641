import { describe, expect, it } from 'vitest';

import { CLOSE } from '@/domain/liveProtocol';

import { apiClient } from '../support/client';
import { openWorld, refused } from '../support/openWorld';
import { pageOf, twoTeams } from '../support/scenes';
import { askForCode, signIn } from '../support/signIn';
import { regionOf, SUWON } from '../support/world';

async function tablesHolding(world, text) {
  const names = [];
  for (const { name } of await world.db().introspection.getTables()) {
    const rows = await world.db().selectFrom(name).selectAll().execute();
    if (JSON.stringify(rows).includes(text)) names.push(name);
  }
  return names.sort();
}

describe('the profile', () => {
  it('saves every field, cleaned, and keeps those that an edit leaves out', async () => {
    const person = await (await openWorld()).person();
    const fields = { position: 'libero', yearsPlayed: 60, ...regionOf(SUWON) };
    await person.patch('/me', { ...fields, nickname: ' 김리베로 '.normalize('NFD'), vbti: 'enfp' });

    expect(await person.patch('/me', {})).toMatchObject({ ...fields, nickname: '김리베로', vbti: 'ENFP' });
    expect(await person.patch('/me', { vbti: '' })).toMatchObject({ ...fields, vbti: null });
  });

  it('refuses a bad field with its cause, and saves none of the edit', async () => {
    const person = await (await openWorld()).person();
    const before = await person.get('/me');
    for (const [edit, code] of [
      [{ nickname: '김' }, 'nickname_length'],
      [{ yearsPlayed: 61 }, 'years_played_range'],
      [{ vbti: 'EN' }, 'vbti_letters'],
      [{ position: 'goalkeeper' }, 'invalid_request'],
      [{ provinceCode: '41' }, 'district_unknown'],
    ]) {
      expect(await person.call('PATCH', '/me', { yearsPlayed: 5, ...edit })).toMatchObject(
        refused(400, code),
      );
    }
    expect(await person.get('/me')).toEqual(before);
  });

  it('cannot make a curator or change the contact', async () => {
    const person = await (await openWorld()).person();
    expect(await person.patch('/me', { role: 'curator', contact: 'other@example.com' })).toMatchObject({
      role: 'user',
      contact: person.contact,
    });
  });

  it('is refused in the language of the request', async () => {
    const person = await (await openWorld()).person();
    const refusalIn = async (language) =>
      (await person.call('PATCH', '/me', { nickname: '' }, { 'accept-language': language })).body.message;
    expect(await refusalIn('ko-KR')).toBe('닉네임: 2~12자로 입력하세요.');
    expect(await refusalIn('en-GB')).toBe('Nickname must be 2 to 12 characters.');
  });
});

describe('deleting an account', () => {
  it('anonymises past matches, and removes the contact and nickname from every table', async () => {
    const { world, host, guest } = await twoTeams();
    const player = await world.person({ nickname: '떠날선수', vbti: 'ISTJ' });
    await world.join(host, player);
    await player.post(`/teams/${guest.id}/members`);
    const result = await world.entered(host, guest, undefined, { playerIds: [player.id] });
    await guest.manager.post(`/results/${result.id}/confirm`);
    await askForCode(world, player.contact);
    await player.patch('/me', { yearsPlayed: 3 }, { 'idempotency-key': 'one' });
    expect(await tablesHolding(world, player.contact)).toEqual(['codeRequests', 'users']);

    await player.delete('/me');
    for (const trace of [player.contact, '떠날선수', 'ISTJ'])
      expect(await tablesHolding(world, trace)).toEqual([]);
    expect((await host.manager.get(`/offers/${result.offerId}`)).appearances).toEqual([
      { teamId: host.id, userId: player.id, nickname: null },
    ]);
    expect((await pageOf(host)).roster).toHaveLength(1);
    expect((await pageOf(guest)).joinRequests).toEqual([]);
  });

  it('ends every session and closes its sockets; the contact may start a new account', async () => {
    const world = await openWorld();
    const phone = await world.curator();
    const tablet = apiClient(world.url, (await signIn(world, phone.contact)).token);
    const sockets = [await phone.socket(), await tablet.socket()];

    await phone.delete('/me');
    for (const { closed } of sockets) expect(await closed).toBe(CLOSE.signedOut);
    expect(await tablet.call('GET', '/me')).toMatchObject(refused(401, 'signed_out'));

    const { user } = await signIn(world, phone.contact);
    expect(user).toMatchObject({ nickname: null, role: 'user' });
    expect(user.id).not.toBe(phone.id);
  });

  it('is refused, whole, for a last manager until the role is handed over', async () => {
    const { world, host, guest } = await twoTeams();
    await world.join(guest, host.manager);
    const before = await host.manager.get('/me');

    const reply = await host.manager.call('DELETE', '/me');
    expect(reply).toMatchObject(refused(409, 'last_manager'));
    expect(reply.body.message).toContain('last manager of 강남배구');
    expect(await host.manager.get('/me')).toEqual(before);

    await world.join(host, await world.person(), 'manager');
    expect((await host.manager.call('DELETE', '/me')).status).toBe(204);
  });
});
