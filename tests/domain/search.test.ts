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
  ['ｖＣ', ['가람 VC']],
  ['가람\u3000ＶＣ', ['가람 VC']],
  ['Ａ＋', ['A+ (주)클럽']],
  ['강나ㅁ', []],
  ['.*', []],
  ['  ', TEAMS.map((team) => team.name)],
])('finds %j', (query, names) => expect(find(query)).toEqual(names));

it('keeps a team in view at every keystroke of its name', () => {
  for (const typed of ['ㄱ', '가', '강', '강ㄴ', '강나', '강남', '강남ㅂ', '강남배', '강남백', '강남배구']) {
    expect(find(typed), typed).toContain('강남배구');
  }
});

it.each([
  ['마포 화이팅', ['마포 ㅎ', '마포 호', '마포 화', '마포 황', '마포 화이']],
  ['괴물', ['고', '괴', '굄']],
  ['왜관', ['오', '왜']],
  ['수원', ['숭', '수우', '수워']],
  ['웨이브', ['우', '웨']],
  ['윙스', ['우', '위', '윙']],
  ['의왕', ['으', '의', '읭', '의오', '의와']],
  ['닭갈비', ['다', '달', '닭', '닭ㄱ']],
  ['서울', ['ㅅㆍ', '서ㅇ']],
  ['ＫＢ 스타', ['k', 'kb', 'ｋｂ스']],
])('keeps %s in view through a compound vowel, a double final or another width', (name, keystrokes) => {
  expect(keystrokes.filter((typed) => findTeams([{ name }], typed).length === 0)).toEqual([]);
});

it('widens only the last syllable, and only to what it can become', () => {
  const names = [{ name: '화이팅' }, { name: '효자' }, { name: '휴일' }];
  expect(['호이', '호', '후'].map((typed) => findTeams(names, typed).length)).toEqual([0, 1, 0]);
});

it('finds any name by the whole of itself', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'가값닭ㄱㅏaZ1Ｚ］ .[]\\-^$😀'), minLength: 1 }),
      (name) => {
        expect(findTeams([{ name }], name)).toHaveLength(1);
      },
    ),
  );
});
