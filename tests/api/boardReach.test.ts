import { expect, it } from 'vitest';

import { isInReach } from '@/domain/boardReach';
import { HOUR, toIso } from '@/domain/koreaTime';
import { Random } from '@/server/demo/random';
import { postOffer } from '@/server/matches/booking';

import { openWorld } from '../support/openWorld';
import { GANGNAM, MAPO, regionOf, SUWON } from '../support/world';

const DIVISIONS = ['men', 'women', null];

it("changes a list of offers only by one that is inside the list's reach", async () => {
  const random = new Random(12);
  const world = await openWorld();
  const teams = [];
  for (let index = 0; index < 16; index += 1) {
    const team = await world.team(`팀${index}`);
    const facts = { score: random.between(75, 125) * 10, division: DIVISIONS[index % 3] };
    await world.write(({ db }) => db.updateTable('teams').set(facts).where('id', '=', team.id).execute());
    teams.push({ ...team, ...facts });
  }
  const readers = [...teams.slice(0, 3).map((team) => team.manager), await world.person()];
  const paths = [
    '/home',
    '/offers?limit=3&recommended=true',
    '/offers?gap=any&limit=5&code=11&from=2026-09-03&to=2026-09-08',
  ];
  const readAll = () => Promise.all(readers.flatMap((reader) => paths.map((path) => reader.get(path))));

  let before = await readAll();
  let spared = 0;
  for (let count = 0; count < 70; count += 1) {
    const host = random.pick(teams);
    const startAt = toIso(world.now() + random.between(3, 240) * HOUR + count);
    const fields = world.offerFields(host, {
      startAt,
      ...regionOf(random.pick([GANGNAM, MAPO, SUWON, SUWON])),
    });
    const id = await world.write((tx) => postOffer(tx, host.manager.id, fields));
    const posted = { ...fields, id, hostScore: host.score, division: host.division };

    const after = await readAll();
    for (const [index, list] of before.entries()) {
      if (list.reach.some((reach) => isInReach(posted, reach))) continue;
      expect(after[index]).toEqual(list);
      spared += 1;
    }
    before = after;
  }
  expect(spared).toBeGreaterThan((70 * before.length) / 2);
});
