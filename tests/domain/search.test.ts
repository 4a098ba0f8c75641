import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findTeams } from '@/domain/search';

const TEAMS = ['강남배구', '강남 블루윙스', '광주 백호', '가람 VC', '부산 스파이크', 'A+ (주)클럽'].map(
  (name) => ({ name }),
);
const find = (query) => findTeams(TEAMS, query).map((team) => team.name);

it.each([
  ['ㄱㄴㅂㄱ', ['강남배구']],
  ['강남ㅂ', ['강남배구', '강남 블루윙스']],
  ['남블', ['강남 블루윙스']],
  ['람vc', ['가람 VC']],
  ['강남배구'.normalize('NFD'), ['강남배구']],
  ['ㅄ', ['부산 스파이크']],
  ['a+(', ['A+ (주)클럽']],
  ['.*', []],
  ['  ', TEAMS.map((team) => team.name)],
])('finds %j', (query, names) => expect(find(query)).toEqual(names));

it('keeps a team in view at every keystroke of its name', () => {
  for (const typed of ['ㄱ', '가', '강', '강ㄴ', '강나', '강남', '강남ㅂ', '강남배', '강남백', '강남배구']) {
    expect(find(typed), typed).toContain('강남배구');
  }
});

it('finds any name by the whole of itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'가값닭ㄱㅏaZ1 .[\\-^$😀'), minLength: 1 }), (name) => {
      expect(findTeams([{ name }], name)).toHaveLength(1);
    }),
  );
});
