import fc from 'fast-check';
import { expect, it } from 'vitest';

import { DIVISIONS } from '@/domain/division';
import { packNumbers, unpackNumbers } from '@/domain/packedNumbers';
import { REGIONS } from '@/domain/regions';
import { decodeTeams, encodeTeams, tableTag, UnreadableTable } from '@/domain/tableFormat';
import { TEAM_NAME } from '@/domain/team';
import { checkText } from '@/domain/text';

const anyMerit = fc.record({
  score: fc.integer({ min: -1000, max: 5000 }),
  setDifference: fc.integer({ min: -5000, max: 5000 }),
  matchesPlayed: fc.nat(5000),
});

const anyEntrant = fc
  .record({
    merit: anyMerit,
    id: fc.stringMatching(/^[0-9a-z]{6}$/),
    name: fc.string({ unit: 'grapheme', minLength: 2 }).filter((name) => !checkText(name, TEAM_NAME)),
    logoId: fc.option(fc.stringMatching(/^[0-9a-f]{6}$/)),
    districtCode: fc.constantFrom(...REGIONS.filter((one) => one.parentCode).map((one) => one.code)),
    division: fc.constantFrom(null, ...DIVISIONS),
    lastPlayedDay: fc.option(fc.integer({ min: 1, max: 40_000 })),
    wins: fc.nat(5000),
    earlier: fc.oneof(fc.constantFrom(null, 'same'), anyMerit),
  })
  .map(({ merit, earlier, ...fields }) => ({
    ...fields,
    ...merit,
    earlier: earlier === 'same' ? merit : earlier,
  }));

const TEAM = {
  ...{ id: 'abc123', name: '강남배구', logoId: null, districtCode: '11680', division: 'women', wins: 1 },
  ...{ lastPlayedDay: 20_800, score: 1020, setDifference: -2, matchesPlayed: 36, earlier: null },
};
const LINE = 'abc123\t강남배구\t\tbioMEcjoACbODcU';

it('packs numbers as letters, each ending in a capital', () => {
  expect(packNumbers([0, -1, 1, 12, 13, -14])).toBe('ABCYbAbB');
  expect(unpackNumbers('ABCYbAbB')).toEqual([0, -1, 1, 12, 13, -14]);
  expect(['Ab', 'A1', 'A B'].map(unpackNumbers)).toEqual([undefined, undefined, undefined]);
});

it('reads back whatever it writes', () => {
  fc.assert(
    fc.property(fc.array(anyEntrant), (teams) => {
      expect(decodeTeams(encodeTeams(teams))).toEqual(teams);
    }),
  );
});

it('writes format 2 as phones store it, so a change here needs a new format', () => {
  const withEarlier = (earlier) => encodeTeams([{ ...TEAM, earlier }]);
  expect(DIVISIONS).toEqual(['men', 'women', 'mixed']);
  expect(withEarlier(null)).toBe(`format 2\n${LINE}`);
  expect(withEarlier(TEAM)).toBe(`format 2\n${LINE}A`);
  expect(withEarlier({ score: 1000, setDifference: 0, matchesPlayed: 35 })).toBe(`format 2\n${LINE}CbOD`);
});

it.each([
  ['format 1', 'abc123\t강남배구\t\t90g\t1\tsc\t-2\t10'],
  ['a later format', `format 3\n${LINE}`],
  ['a line that was cut short', `format 2\n${LINE.slice(0, -2)}`],
  ['one more field', `format 2\n${LINE}\tA`],
  ['one more number', `format 2\n${LINE}CbODA`],
])('refuses %s', (_, text) => {
  expect(() => decodeTeams(text)).toThrow(UnreadableTable);
});

it('tags equal versions from before and after a restore differently', () => {
  const tagAt = (updatedAt) => tableTag({ version: 7, updatedAt });
  expect(tagAt('2026-09-01T00:00:00.000Z')).not.toBe(tagAt('2026-09-02T00:00:00.000Z'));
});
