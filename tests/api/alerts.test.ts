import { describe, expect, it, vi } from 'vitest';

import { DAY } from '@/domain/koreaTime';
import { PING } from '@/domain/liveProtocol';

import { alertsOf, attempt, twoTeams } from '../support/scenes';
import { tournamentFields } from '../support/tournament';

/** Two teams, a member of the host who does not manage it, and a fan with no team. */
async function club() {
  const scene = await twoTeams();
  const { world, host, guest } = scene;
  const people = {
    host: host.manager,
    member: await world.person(),
    guest: guest.manager,
    fan: await world.person(),
  };
  await world.join(host, people.member);
  return { ...scene, people };
}

/** Makes a function that gives what is new, by person, since it was last called. */
async function newsOf(people, read) {
  const seen = {};
  async function news() {
    const fresh = {};
    for (const [name, person] of Object.entries(people)) {
      const all = await read(person);
      if (all.length > (seen[name] ?? 0)) fresh[name] = [...new Set(all.slice(seen[name]))].sort().join(', ');
      seen[name] = all.length;
    }
    return fresh;
  }
  await news();
  return news;
}

describe('alerts', () => {
  async function watched() {
    const scene = await club();
    return { ...scene, news: await newsOf(scene.people, alertsOf) };
  }

  it('tell the managers of a join request, and its maker of the approval', async () => {
    const { world, host, people, news } = await watched();
    await world.join(host, people.fan);
    expect(await news()).toEqual({ host: 'joinRequested 강남배구', fan: 'joinApproved 강남배구' });
  });

  it('follow a match from proposal to cancellation, sparing whoever acted', async () => {
    const { world, host, guest, news } = await watched();
    const proposal = await world.offer(guest, { invitedTeamId: host.id });
    expect(await news()).toEqual({ host: 'matchProposed 마포배구' });

    await attempt('book', proposal, host);
    expect(await news()).toEqual({ member: 'matchBooked 마포배구', guest: 'matchBooked 강남배구' });

    await attempt('cancel', proposal, guest);
    expect(await news()).toEqual({ host: 'matchCancelled 마포배구', member: 'matchCancelled 마포배구' });
  });

  it('follow a result from entry through dispute to review', async () => {
    const { world, host, guest, news } = await watched();
    const { id } = await world.entered(host, guest);
    expect((await news()).guest).toBe('resultEntered 강남배구');

    await guest.manager.post(`/results/${id}/dispute`, { reason: '다릅니다' });
    expect(await news()).toEqual({ host: 'resultDisputed 마포배구' });

    await (await world.curator()).post(`/results/${id}/review`, { decision: 'confirm' });
    expect(await news()).toEqual({
      host: 'resultConfirmed 마포배구',
      member: 'resultConfirmed 마포배구',
      guest: 'resultConfirmed 강남배구',
    });
  });

  it('tell both teams of a match that is voided', async () => {
    const { world, host, guest, news } = await watched();
    await world.booked(host, guest);
    await news();
    await world.pass(15 * DAY);
    expect(await news()).toMatchObject({ member: 'matchVoided 마포배구', guest: 'matchVoided 강남배구' });
  });

  it("are worded in the reader's language, and marked read up to the newest that was seen", async () => {
    const { world, host, guest, people } = await club();
    const { member } = people;
    const [seen] = (await member.get('/notifications')).items;
    const { id } = await world.booked(host, guest);
    await member.post('/notifications/read', { upTo: seen.id });

    expect((await member.get('/notifications', undefined, { 'accept-language': 'ko' })).items).toMatchObject([
      { message: '마포배구 팀과의 9월 1일 경기가 예약되었습니다.', targetId: id, read: false },
      { message: '강남배구 팀 가입이 승인되었습니다.', targetId: host.id, read: true },
    ]);
    expect((await host.manager.get('/notifications')).items.filter((alert) => alert.read)).toEqual([]);
  });
});

describe('the socket', () => {
  /** The answer to a ping comes after all that was sent before it. */
  async function staleTopics({ ws, messages }) {
    const answers = () => messages.filter((message) => message.type === 'version').length;
    const before = answers();
    ws.send(PING);
    await vi.waitUntil(() => answers() > before, { interval: 2, timeout: 10_000 });
    return messages.flatMap((message) => message.topics ?? []);
  }

  async function listening() {
    const scene = await club();
    const sockets = {};
    for (const [name, person] of Object.entries(scene.people)) sockets[name] = await person.socket();
    return { ...scene, news: await newsOf(sockets, staleTopics) };
  }

  it('refreshes the board for everyone, and a match for its two teams alone', async () => {
    const { world, host, guest, news } = await listening();
    const result = await world.entered(host, guest);
    const involved = 'alerts, board, offers';
    expect(await news()).toEqual({ host: involved, member: involved, guest: involved, fan: 'board' });

    await guest.manager.post(`/results/${result.id}/confirm`);
    const pages = [host, guest]
      .map(({ id }) => `team:${id}`)
      .sort()
      .join(', ');
    const told = `alerts, offers, ${pages}`;
    expect(await news()).toEqual({ host: told, member: told, guest: `offers, ${pages}`, fan: pages });
  });

  it('says nothing of a proposal to outsiders', async () => {
    const { world, host, guest, news } = await listening();
    await world.offer(host, { invitedTeamId: guest.id });
    expect(await news()).toEqual({ host: 'offers', member: 'offers', guest: 'alerts, offers' });
  });

  it("refreshes a Team Page for everyone when a member's profile changes", async () => {
    const { host, people, news } = await listening();
    await people.member.patch('/me', { position: 'libero' });
    const page = `team:${host.id}`;
    expect(await news()).toEqual({ host: page, member: `me, ${page}`, guest: page, fan: page });
  });

  it('wakes a follower when the reminder job runs', async () => {
    const { world, people, news } = await listening();
    const { id } = await (await world.curator()).post('/tournaments', tournamentFields(world, 4));
    await people.fan.put(`/tournaments/${id}/follow`);
    expect((await news()).guest).toBe('tournaments');
    await world.pass(DAY);
    expect(await news()).toEqual({ fan: 'alerts' });
  });
});
