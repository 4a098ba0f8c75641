import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { withUnmigrated } from '@/cli/database';
import { addDays, koreaDay } from '@/domain/koreaTime';

import { FIRST_MATCH, matchesListed, matchesOf, recordsOf, SECOND_MATCH, TEAMS, teamsOf } from './samples';
import { openTerminal } from '../support/command';
import { openWorld } from '../support/openWorld';
import { RELEASED_AT, releasedWorldUnderTest } from '../support/released';

const SWEEP = { 한강: '1020 1-0', '똠방 VC': '980 0-1' };

async function leagueOf(...rows) {
  const terminal = await openTerminal();
  expect(await terminal.import({ teams: TEAMS, matches: matchesOf(...rows) })).toMatchObject({ code: 0 });
  return terminal;
}

/** Two teams of the app that sheets may name, and a result of theirs that waits to be confirmed. */
async function enteredInApp() {
  const world = await openWorld({ at: '2025-03-01T01:00:00Z' });
  const terminal = await openTerminal({ env: world.env });
  const [host, guest] = [await world.team('한강'), await world.team('똠방 VC')];
  for (const { name, id } of [host, guest]) await terminal.run('link', name, id);
  const result = await world.entered(host, guest, '25-20 25-18');
  expect(koreaDay(world.now())).toBe('2025-03-01');
  return { terminal, confirm: () => guest.manager.post(`/results/${result.id}/confirm`) };
}

test.each([FIRST_MATCH, '2025-03-01 19:00,똠방 VC,한강,20-25 18-25', '2025-03-01,똠방 VC,한강,0-2'])(
  'a match in the app and in a sheet counts once in either order: %s',
  async (row) => {
    for (const isAppFirst of [true, false]) {
      const { terminal, confirm } = await enteredInApp();
      if (isAppFirst) await confirm();
      const { out } = await terminal.import({ matches: matchesOf(row) });
      expect(out).toContain(isAppFirst ? 'already confirmed in the app' : 'Imported 1 match');
      if (!isAppFirst) await confirm();
      expect((await terminal.import({ matches: matchesOf(row) })).out).toContain('Imported 0 matches');
      expect(await recordsOf(terminal)).toEqual(SWEEP);
    }
  },
);

test("a sheet corrects the app's match only with --correct, and only with points", async () => {
  const { terminal, confirm } = await enteredInApp();
  await confirm();
  const reversed = { matches: matchesOf('2025-03-01,똠방 VC,한강,25-20 25-18') };
  expect((await terminal.import(reversed)).err).toContain('looks like a correction');
  expect(
    (await terminal.import({ matches: matchesOf('2025-03-01,똠방 VC,한강,2-0') }, '--correct')).err,
  ).toMatch(/line 2: .* needs each set's points/);
  await terminal.import(reversed, '--correct');
  expect((await matchesListed(terminal, '한강'))[0].slice(2)).toEqual([
    '한강',
    '똠방 VC',
    '20-25 18-25',
    'app',
  ]);
});

test.each([
  ['the sets', '2025-03-01,똠방 VC,한강,25-20 25-18'],
  ['the date', '2025-03-08,한강,똠방 VC,25-20 25-18'],
  ['the date', '2025-02-22,똠방 VC,한강,0-2'],
  ['a team', '2025-03-01,한강,갈매기,25-20 25-18'],
  ['a team', '2025-03-01,똠방 VC,갈매기,20-25 18-25'],
])('a row that differs only in %s is a correction, unless both are listed: %s', async (difference, row) => {
  const terminal = await leagueOf(FIRST_MATCH);
  const { code, err } = await terminal.import({ matches: matchesOf(row) });
  expect(code).toBe(1);
  expect(err).toContain(
    `match m1 (2025-03-01 한강 vs 똠방 VC 25-20 25-18): they differ only in ${difference}.`,
  );

  await terminal.import({ matches: matchesOf(row) }, '--correct');
  expect(await terminal.table()).toEqual(await (await leagueOf(row)).table());
  const listingBoth = await (await leagueOf(FIRST_MATCH)).import({ matches: matchesOf(row, FIRST_MATCH) });
  expect(listingBoth.out).toContain('Imported 1 match,');
});

test.each([
  '2025-03-09,한강,똠방 VC,25-20 25-18',
  '2025-03-02,한강,똠방 VC,25-20 25-19',
  '2025-03-01,한강,갈매기,25-20 25-19',
])('a row that differs in more is a new match: %s', async (row) => {
  const terminal = await leagueOf(FIRST_MATCH);
  expect((await terminal.import({ matches: matchesOf(row) })).out).toContain('Imported 1 match,');
});

test('points complete a tally, and each row is paired with the match that leaves none over', async () => {
  const terminal = await leagueOf('2025-03-01,한강,똠방 VC,2-0', '2025-03-01,한강,똠방 VC,25-10 25-10');
  const { out } = await terminal.import({
    matches: matchesOf('2025-03-01,똠방 VC,한강,0-2', '2025-03-01,똠방 VC,한강,20-25 18-25'),
  });
  expect(out).toMatch(/line 3: .* now given its points.\nImported 0 matches/);
  expect((await matchesListed(terminal, '한강')).map((match) => match[4])).toEqual([
    '25-20 25-18',
    '25-10 25-10',
  ]);
});

test('a late sheet goes in at its own dates', async () => {
  const late = '2025-02-01,갈매기,한강,25-20 25-11';
  const terminal = await leagueOf(FIRST_MATCH, SECOND_MATCH);
  expect((await terminal.import({ matches: matchesOf(late) })).code).toBe(0);
  expect(await terminal.table()).toEqual(await (await leagueOf(late, FIRST_MATCH, SECOND_MATCH)).table());
});

test('overlapping sheets, in any order and from either side, give the table of one whole sheet', async () => {
  const names = ['한강', '똠방 VC', '갈매기'];
  const match = fc.record({ host: fc.nat(2), step: fc.constantFrom(1, 2), isWon: fc.boolean() });
  const copy = fc.record({ index: fc.nat(), isSwapped: fc.boolean(), isTally: fc.boolean() });
  const sheets = fc.array(fc.array(copy, { maxLength: 6 }), { minLength: 2, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.array(match, { minLength: 4, maxLength: 8 }), sheets, async (matches, copies) => {
      function rowOf({ index, isSwapped = false, isTally = false }) {
        const { host, step, isWon } = matches[index];
        const teams = [names[host], names[(host + step) % 3]];
        const pairs = isTally
          ? [[2, 0]]
          : [
              [25, index],
              [25, 20],
            ];
        const sets = pairs.map((pair) => (isWon === isSwapped ? pair.reverse() : pair).join('-'));
        return [
          addDays('2025-01-01', 8 * index),
          ...(isSwapped ? teams.reverse() : teams),
          sets.join(' '),
        ].join();
      }
      const whole = matches.map((_, index) => rowOf({ index }));
      const terminal = await leagueOf();
      for (const sheet of copies) {
        const rows = new Map(sheet.map((each) => [each.index % matches.length, each]));
        const text = matchesOf(...[...rows].map(([index, each]) => rowOf({ ...each, index })));
        expect(await terminal.import({ matches: text })).toMatchObject({ code: 0 });
      }
      await terminal.import({ matches: matchesOf(...whole) });
      expect(await terminal.table()).toEqual(await (await leagueOf(...whole)).table());
    }),
    { numRuns: 8 },
  );
});

test('a sheet that format 1 imported without its times of day does not count again', async () => {
  const released = await releasedWorldUnderTest();
  onTestFinished(released.remove);
  vi.setSystemTime(RELEASED_AT);
  onTestFinished(() => void vi.useRealTimers());
  const { env } = released.options;
  await withUnmigrated(env, (db) =>
    sql`insert into "importedNames" select name, id from teams where name in ('수원스파이크', '없어진팀')`.execute(
      db,
    ),
  );
  const terminal = await openTerminal({ env });
  const { out } = await terminal.import({
    teams: teamsOf('수원 스파이크,경기,수원시', '없어진 팀,서울,강남구'),
    matches: matchesOf('2026-12-20 19:30,수원 스파이크,없어진 팀,25-20 20-25 15-10'),
  });
  expect(out).toMatch(/Imported 0 teams[^]*Imported 0 matches. Skipped 1 already imported/);
  expect((await terminal.run('verify')).code).toBe(0);
});
