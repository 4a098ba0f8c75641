import fc from 'fast-check';
import { expect, it } from 'vitest';

import { REGIONS } from '@/domain/regions';
import { decodeTeams, encodeTeams, tableTag } from '@/domain/tableFormat';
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
    wins: fc.nat(5000),
    earlier: fc.oneof(fc.constantFrom(null, 'same'), anyMerit),
  })
  .map(({ merit, earlier, ...fields }) => ({
    ...fields,
    ...merit,
    earlier: earlier === 'same' ? merit : earlier,
  }));

const TEAM = {
  ...{ id: 'abc123', name: '강남배구', logoId: null, districtCode: '11680', wins: 1 },
  ...{ score: 1020, setDifference: -2, matchesPlayed: 36, earlier: null },
};

it('reads back whatever it writes', () => {
  fc.assert(
    fc.property(fc.array(anyEntrant), (teams) => {
      expect(decodeTeams(encodeTeams(teams))).toEqual(teams);
    }),
  );
});

it('writes a line as phones store it, with the earlier figures only where they differ', () => {
  const line = 'abc123\t강남배구\t\t90g\t1\tsc\t-2\t10';
  const withEarlier = (earlier) => encodeTeams([{ ...TEAM, earlier }]);
  expect(withEarlier(TEAM)).toBe(line);
  expect(withEarlier(null)).toBe(`${line}\t`);
  expect(withEarlier({ score: 1000, setDifference: 0, matchesPlayed: 35 })).toBe(`${line}\trs\t0\tz`);
});

it('refuses a line that was cut short', () => {
  expect(() => decodeTeams(encodeTeams([TEAM]).slice(0, 18))).toThrow('incomplete');
});

it('tags equal versions from before and after a restore differently', () => {
  const tagAt = (updatedAt) => tableTag({ version: 7, updatedAt });
  expect(tagAt('2026-09-01T00:00:00.000Z')).not.toBe(tagAt('2026-09-02T00:00:00.000Z'));
});
