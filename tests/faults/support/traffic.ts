import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import { HOUR, toIso } from '@/domain/koreaTime';
import { setsFromText, setsToText } from '@/domain/sets';
import { engineFor, Database } from '@/server/db/database';

import { seededDice } from '../../resilience/support/dice';
import { apiClient } from '../../support/client';
import { GANGNAM, regionOf } from '../../support/world';

/** Three hours a second, so that matches start, deadlines pass and jobs run within the test. */
const CLOCK_RATE = 3 * 3600;
const RESULTS = ['25-20 25-23', '18-25 25-27', '25-20 20-25 15-10'].map(setsFromText);
/** What time alone refuses, when it has passed while the server was down. */
const TOO_LATE = ['start_passed', 'offer_closed', 'match_started', 'result_closed', 'result_not_pending'];
const PAIRS = 12;

export const TEAMS_FOR_TRAFFIC = 2 * PAIRS;

/**
 * Mixed writes from many managers at once. Like the phone, each sends a write again under the same
 * key until it is answered. So the database must end with exactly the acknowledged writes: no fewer,
 * and no more.
 */
export function startTraffic(league) {
  const from = Date.now();
  const now = () => from + (Date.now() - from) * CLOCK_RATE;
  const servers = [];
  const acknowledged = { offers: new Map(), teams: new Map(), memberships: new Map() };
  const counts = { writes: 0, cutOff: 0, unavailable: 0 };
  const dice = seededDice('traffic');
  let isRunning = true;
  let isAbandoned = false;
  onTestFinished(() => void (isAbandoned = true));

  /** The reply's body, or undefined if the write came too late. */
  async function write(person, method, path, body?) {
    const headers = { 'idempotency-key': randomUUID() };
    while (!isAbandoned) {
      const url = dice.pick(servers.filter((server) => server.url))?.url;
      const reply =
        url &&
        (await apiClient(() => url, person.token)
          .call(method, path, body, headers)
          .catch((error) => {
            if (error.cause?.code !== 'ECONNREFUSED') counts.cutOff += 1;
          }));
      if (reply?.status === 503) counts.unavailable += 1;
      if (!reply || reply.status === 503 || reply.body?.code === 'daily_limit') await sleep(20);
      else if (TOO_LATE.includes(reply.body?.code)) return undefined;
      else {
        expect(reply.status, `${method} ${path} gave ${reply.text}`).toBeLessThan(300);
        counts.writes += 1;
        return reply.body ?? {};
      }
    }
    throw new Error('The test has ended');
  }

  async function playMatch(host, guest, start) {
    const offer = await write(
      host.manager,
      'POST',
      '/offers',
      league.offerFields(host, { startAt: toIso(start) }),
    );
    if (!offer) return;
    const path = `/offers/${offer.id}`;
    const facts = {};
    acknowledged.offers.set(offer.id, facts);

    if (!(await write(guest.manager, 'POST', `${path}/book`, { teamId: guest.id }))) return;
    facts.guestTeamId = guest.id;
    if (dice.oneIn(6) && (await write(host.manager, 'POST', `${path}/cancel`, { teamId: host.id }))) {
      facts.cancelledBy = host.id;
      return;
    }

    await sleep(Math.max(0, start - now()) / CLOCK_RATE + 5);
    let result;
    do {
      const sets = dice.pick(RESULTS);
      result = await write(host.manager, 'POST', `${path}/result`, { teamId: host.id, sets });
      if (!result) return;
      Object.assign(facts, { resultId: result.id, sets: setsToText(sets) });
    } while (dice.oneIn(5));

    // The rest are left for the 72-hour job.
    const answer = dice.pick(['confirm', 'confirm', 'confirm', 'confirm', 'dispute', undefined]);
    const answered =
      answer &&
      (await write(guest.manager, 'POST', `/results/${result.id}/${answer}`, { reason: '다릅니다' }));
    if (answered) {
      const { hostScoreDelta, guestScoreDelta } = answered;
      Object.assign(facts, {
        status: answer === 'confirm' ? 'confirmed' : 'disputed',
        hostScoreDelta,
        guestScoreDelta,
      });
    }
  }

  async function playMatches(host, guest) {
    for (let start = 0; isRunning;) {
      start = Math.max(start + 2 * HOUR, now() + 2 * HOUR);
      await playMatch(host, guest, start);
    }
  }

  /** Hardly pauses, so that some write is under way at almost any moment. Everyone takes turns, for the daily limits. */
  async function foundAndDisband(people) {
    for (let turn = 0; isRunning; turn += 1) {
      const [founder, joiner] = [people[turn % people.length], people[(turn + 1) % people.length]];
      const name = randomUUID().slice(0, 18);
      const { id } = await write(founder, 'POST', '/teams', { name, ...regionOf(GANGNAM) });
      const membership = await write(joiner, 'POST', `/teams/${id}/members`);
      await write(founder, 'PATCH', `/members/${membership.id}`, { status: 'active' });
      await write(founder, 'PATCH', `/teams/${id}`, { intro: name });
      await write(joiner, 'PATCH', `/members/${membership.id}`, { status: 'left' });
      await write(founder, 'DELETE', `/teams/${id}`);
      acknowledged.teams.set(id, { intro: name, deletedAt: expect.any(String) });
      acknowledged.memberships.set(membership.id, { status: 'left', joinedAt: expect.any(String) });
    }
  }

  const { teams } = league;
  const writers = Promise.all([
    ...Array.from({ length: PAIRS }, (_, pair) => playMatches(teams[2 * pair], teams[2 * pair + 1])),
    ...[teams.slice(0, PAIRS), teams.slice(PAIRS)].map((half) =>
      foundAndDisband(half.map((team) => team.manager)),
    ),
  ]);
  // A writer's failure is reported by `finish`.
  writers.catch(() => (isRunning = false));

  return {
    counts,
    /** Waits for so many more writes to be acknowledged, however slow the machine. */
    async flow(writes) {
      const goal = counts.writes + writes;
      while (counts.writes < goal) await Promise.race([sleep(10), writers]);
    },
    /** Starts a server on the fast clock, which takes its share of the writes until it ends. */
    serve() {
      const server = league.serve(['--import', './tests/faults/support/fastClock.mjs'], {
        FAST_CLOCK_FROM: String(from),
        FAST_CLOCK_RATE: String(CLOCK_RATE),
      });
      servers.push(server);
      server.exited.then(() => servers.splice(servers.indexOf(server), 1));
      return server;
    },
    /** Lets each writer end its round and stops the servers, checks the database, and gives the number of confirmed results. */
    async finish() {
      isRunning = false;
      await writers;
      await Promise.all(servers.map((server) => server.kill()));
      await league.verify();
      return expectStored(league, acknowledged);
    },
  };
}

async function expectStored({ env, teams }, acknowledged) {
  const database = await Database.open(engineFor(env));
  const { db } = database;
  const seededIds = teams.map((team) => team.id);
  const [offers, ledger, foundedTeams, memberships] = await Promise.all([
    db
      .selectFrom('offers')
      .leftJoin('results', 'results.offerId', 'offers.id')
      .selectAll('offers')
      .select(['results.id as resultId', 'sets', 'hostScoreDelta', 'guestScoreDelta'])
      .execute(),
    db.selectFrom('ledger').select(['offerId', 'sets']).where('isHost', '=', 1).execute(),
    db.selectFrom('teams').selectAll().where('id', 'not in', seededIds).execute(),
    db.selectFrom('memberships').selectAll().where('role', '=', 'member').execute(),
  ]).finally(() => database.close());

  for (const [rows, facts] of [
    [offers, acknowledged.offers],
    [foundedTeams, acknowledged.teams],
    [memberships, acknowledged.memberships],
  ]) {
    expect(rows.map((row) => row.id).sort()).toEqual([...facts.keys()].sort());
    for (const row of rows) expect(row).toMatchObject(facts.get(row.id));
  }
  const confirmed = offers.filter((offer) => offer.status === 'confirmed');
  expect(ledger.map((row) => `${row.offerId} ${row.sets}`).sort()).toEqual(
    confirmed.map((offer) => `${offer.id} ${offer.sets}`).sort(),
  );
  expect(confirmed.length).toBeGreaterThan(0);
  return confirmed.length;
}
