import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { DATABASES, openLeague, report } from './support/product';
import { startTraffic, TEAMS_FOR_TRAFFIC } from './support/traffic';
import { seededDice } from '../resilience/support/dice';

const KILLS = Number(process.env.FAULT_KILLS ?? 10);

it.each(DATABASES)(
  `loses nothing and counts nothing twice through ${KILLS} SIGKILLs on %s`,
  { timeout: 60_000 + KILLS * 10_000 },
  async (engineName) => {
    const traffic = startTraffic(await openLeague(engineName, TEAMS_FOR_TRAFFIC));
    const { below } = seededDice('kills');

    for (let kill = 1; kill <= KILLS; kill += 1) {
      const server = await traffic.serve().ready;
      await traffic.flow(below(120));
      await sleep(below(100));
      expect(await server.kill()).toBe('SIGKILL');
      expect(server.output).not.toMatch(/Error/);

      // Some more kills land on a server that is opening the database or catching up on its jobs.
      if (kill % 5 === 0) {
        const starting = traffic.serve();
        await Promise.race([sleep(200 + below(400)), starting.ready]);
        await starting.kill();
      }
    }
    await traffic.serve().ready;
    const results = await traffic.finish();

    const { writes, cutOff } = traffic.counts;
    expect(cutOff).toBeGreaterThan(0);
    report(`${writes} writes acknowledged, ${cutOff} cut off and sent again, ${results} results confirmed`);
  },
);

it(
  'loses nothing when one of two servers on PostgreSQL is killed again and again',
  { timeout: 60_000 + KILLS * 5000 },
  async () => {
    const traffic = startTraffic(await openLeague('PostgreSQL', TEAMS_FOR_TRAFFIC));
    const survivor = await traffic.serve().ready;

    const kills = Math.ceil(KILLS / 4);
    for (let kill = 0; kill < kills; kill += 1) {
      const server = await traffic.serve().ready;
      await traffic.flow(100);
      await server.kill();
    }
    const results = await traffic.finish();

    expect(survivor.output).not.toMatch(/Error/);
    report(`${kills} kills, ${traffic.counts.writes} writes acknowledged, ${results} results confirmed`);
  },
);
