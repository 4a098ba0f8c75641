import { expect, it } from 'vitest';

import { initialsOf } from '@/domain/initials';

it.each([
  ['마포 화이팅', '화이'],
  ['마포구 한빛배구단', '한빛'],
  ['강남블루', '블루'],
  ['서울강남 스파이크 2', '스파'],
  ['분당 에이스 VC', '에이'],
  ['가람 (여자부)', '가람'],
  ['효돈배구동호회', '효돈'],
  ['Seoul Eagles', 'SE'],
  ['Aces Volleyball Club', 'AC'],
  ['마포 aces', 'AC'],
])('takes the initials of %s from the part that is its own', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

it.each([
  ['강남배구', '강남'],
  ['서귀포시청', '서귀'],
  ['제주시청', '제주'],
  ['수원 클럽', '수원'],
  ['🏐🏐🏐', '🏐🏐'],
  ['007', '00'],
])('takes the first two letters of %s, which has no such part', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
