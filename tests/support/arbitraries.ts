import fc from 'fast-check';

export const DISTRICTS = ['11680', '11440', '41110'];

const setTo = (target) =>
  fc.nat(target + 10).map((loser) => ({ winner: Math.max(target, loser + 2), loser }));

/** A whole, valid match, played out set by set until one side has enough. */
export const anyMatch = fc
  .record({
    format: fc.constantFrom('bo3', 'bo5'),
    hostTakes: fc.array(fc.boolean(), { minLength: 5, maxLength: 5 }),
    fullSets: fc.array(setTo(25), { minLength: 4, maxLength: 4 }),
    decider: setTo(15),
  })
  .map(({ format, hostTakes, fullSets, decider }) => {
    const needed = format === 'bo3' ? 2 : 3;
    const sets = [];
    let [hostSets, guestSets] = [0, 0];
    while (hostSets < needed && guestSets < needed) {
      const { winner, loser } = sets.length === 2 * needed - 2 ? decider : fullSets[sets.length];
      const isHosts = hostTakes[sets.length];
      sets.push(isHosts ? { host: winner, guest: loser } : { host: loser, guest: winner });
      if (isHosts) hostSets += 1;
      else guestSets += 1;
    }
    return { format, sets, hostWins: hostSets === needed };
  });

/** Narrow ranges, so that ties of every kind are common. */
const rankedMerit = fc.record({
  score: fc.integer({ min: 998, max: 1002 }),
  setDifference: fc.integer({ min: -1, max: 1 }),
  matchesPlayed: fc.integer({ min: 1, max: 3 }),
});

const standing = fc.oneof(
  { weight: 1, arbitrary: fc.constant({ score: 1000, setDifference: 0, matchesPlayed: 0, earlier: null }) },
  {
    weight: 4,
    arbitrary: fc
      .tuple(rankedMerit, fc.option(rankedMerit, { freq: 4 }))
      .map(([merit, earlier]) => ({ ...merit, earlier })),
  },
);

/** Teams whose ids are drawn from a pool twice their greatest number, so that two draws overlap. */
export const anyEntrants = ({ minLength = 0, maxLength = 30 } = {}) =>
  fc.uniqueArray(
    fc
      .tuple(
        fc.nat(2 * maxLength),
        fc.constantFrom('가', '나', 'A', 'a', 'ｱ', '🏐'),
        fc.constantFrom(...DISTRICTS),
        fc.constantFrom(null, 'men', 'women'),
        standing,
      )
      .map(([number, initial, districtCode, division, figures]) => ({
        id: `t${number}`,
        name: `${initial}${number}`,
        logoId: null,
        districtCode,
        division,
        lastPlayedDay: figures.matchesPlayed > 0 ? 20_000 : null,
        wins: 0,
        ...figures,
      })),
    { selector: (team) => team.id, minLength, maxLength, size: 'max' },
  );
