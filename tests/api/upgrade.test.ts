import { expect, it, onTestFinished } from 'vitest';

import { DAY } from '@/domain/koreaTime';

import { apiClient } from '../support/client';
import { volleyrank } from '../support/command';
import { openWorld } from '../support/openWorld';
import { releasedPhone, releasedWorldUnderTest } from '../support/released';

it('opens a database of format 1 whole, and carries on from it', async () => {
  const { options, remove } = await releasedWorldUnderTest();
  onTestFinished(remove);
  const world = await openWorld(options);
  const captain = apiClient(world.url, /"token":"(.+?)"/.exec(releasedPhone['v1:session'])[1]);

  const { rows } = await captain.get('/rankings');
  expect(rows.map(({ name, score, trend }) => [name, score, trend])).toEqual([
    ['강남배구', 1020, 0],
    ['수원스파이크', 1017, 0],
    ['마포클럽', 980, 0],
  ]);
  expect((await fetch(world.url() + rows[0].logoUrl)).status).toBe(200);
  expect(await captain.get(`/teams/${rows[0].teamId}`)).toMatchObject({
    roster: [{ role: 'manager' }, { vbti: 'DIGS' }],
    joinRequests: [{}],
  });
  expect((await captain.get(`/teams/${rows[1].teamId}/history`)).items).toMatchObject([
    { opponentName: '없어진팀', opponentDeleted: true },
  ]);
  expect((await captain.get('/me/matches')).items).toMatchObject([{ result: { hostScoreDelta: 20 } }]);
  expect(await captain.get('/home')).toMatchObject({
    awaiting: [{ awaits: 'answerResult' }],
    closingSoon: [{ following: true }],
  });
  expect((await captain.get('/notifications')).items).toHaveLength(6);

  await world.pass(3 * DAY);
  expect(await captain.get(`/teams/${rows[0].teamId}`)).toMatchObject({ score: 998, matchesPlayed: 2 });
  expect(await volleyrank(world.env, 'verify')).toMatchObject({ code: 0 });
});
