import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { isDay, toIso } from '@/domain/koreaTime';
import { checkScore, scoreToText } from '@/domain/matchScore';
import { findRegion, placeName, provinceOf, REGIONS } from '@/domain/regions';
import { dayOrderOf, readDay, readMoment } from '@/server/import/dates';
import { divisionOfLabel } from '@/server/import/divisionLabels';
import { Fault } from '@/server/import/faults';
import { readAddress, readDistrict, readRegion } from '@/server/import/regionNames';
import { readScore } from '@/server/import/setScores';

const TODAY = '2026-09-01';

describe('dates', () => {
  test.each([
    ...[
      '2025-03-01',
      '2025. 3. 1.',
      '2025.03.01',
      '2025/3/1',
      '20250301',
      '２０２５－０３－０１',
      '45717',
      '45717.75',
    ],
    ...[
      '2025년 3월 1일',
      '25년 3월 1일',
      '2025년 3월 1일 토요일',
      '2025.3.1(토)',
      '2025-03-01 토',
      '2025년3월1일(토) 오후 2시 30분',
    ],
    ...[
      '2025-03-01 14:00',
      '2025-03-01 Sat 14:00',
      '2025-03-01 오후 2:00:00',
      '2025-03-01T23:30:00',
      '2025. 3. 1. (토) 9:00 PM',
    ],
    ...['2025-02-28T15:00:00Z', '2025-03-01T23:00:00+09:00'],
    ...['1 Mar 2025', '01-Mar-2025', 'Saturday, March 1st, 2025', '1 March 2025'],
  ])('%s is 1 March 2025', (text) => {
    expect(readDay(text, TODAY)).toBe('2025-03-01');
  });

  test.each([
    ['01/02/2025', 'ambiguous. Write 2025-02-01 or 2025-01-02'],
    ['25.03.01', 'with its whole year'],
    ['3월 1일', 'with its whole year'],
    ['2025-02-30', 'cannot be read'],
    ['2025-02-30T00:00:00Z', 'cannot be read'],
    ['2025-03-01~02', 'cannot be read'],
    ['1025-03-01', 'Check its year'],
    ['2026-09-02', 'in the future'],
    ['', 'empty'],
  ])('%j is refused', (text, cause) => {
    expect(readDay(text, TODAY).cause.en).toContain(cause);
  });

  test('another row settles the order of day and month, unless rows disagree', () => {
    expect(readDay('01/02/2025', TODAY, dayOrderOf(['25/02/2025', '2025-03-01']))).toBe('2025-02-01');
    expect(readDay('01/02/2025', TODAY, dayOrderOf(['2/25/2025']))).toBe('2025-01-02');
    expect(dayOrderOf(['25/02/2025', '2/25/2025'])).toBeUndefined();
    expect(dayOrderOf(['25 Feb 2025'])).toBeUndefined();
  });
});

test.each([
  ['2025-03-01', '00:00'],
  ['2025-03-01 09:05', '09:05'],
  ['2025-03-01T23:30:00', '23:30'],
  ['2025-03-01 2:30:00 PM', '14:30'],
  ['2025-03-01 12:00:00 AM', '00:00'],
  ['2025-03-01 2pm', '14:00'],
  ['2025-03-01 2:30', '14:30'],
  ['2025-03-01 02:30', '02:30'],
  ['2025. 3. 1. 오후 12:10:00', '12:10'],
  ['2025년 3월 1일 (토) 오후 2시 반', '14:30'],
  ['2025-03-01 14:00~16:00', '14:00'],
  ['2025-03-01T01:00:00Z', '10:00'],
  ['45717.75', '18:00'],
])('%s is at %s in Korea', (text, time) => {
  expect(toIso(readMoment(text, TODAY).time)).toBe(toIso(Date.parse(`2025-03-01T${time}+09:00`)));
});

test.each([
  ['men', ['남자부', '남자 3부', '남', '남성클럽부', '아버지부', "Men's", 'MALE']],
  ['women', ['여자부', '여성부', '어머니부', '여', '여 2부', "Women's", 'female']],
  ['mixed', ['혼성', '혼성부', '남녀 혼성', 'Mixed', 'co-ed']],
  [null, ['관공서부', '장년부', '3부', '남부리그', '여수', '남자·여자', '']],
])('labels that name %s', (division, labels) => {
  expect(labels.map(divisionOfLabel)).toEqual(labels.map(() => division));
});

describe('sets', () => {
  test.each(['21-16 16-21 21-19', '21-23 21-14 15-12', '15-9 15-13', '25-20 23-25 25-20', '3-1', '0-2'])(
    '%s needs no flag',
    (text) => expect(scoreToText(readScore(text))).toBe(text),
  );

  test.each([
    '25-20 23-25 15-12',
    '25:20, 23:25, 15:12',
    '25–20 / 23—25 / 15−12',
    '25 - 20\n23 - 25\n15 - 12',
    '２５：２０ ２３：２５ １５：１２',
    '2:1 (25-20, 23-25, 15-12)',
    '25-20 23-25 15-12 (2-1)',
    '25:20:00 23:25:00 15:12:00',
    '25-20,23-25,15-12,0-0,NA',
    '1세트 25-20, 2세트 23-25, 3세트 15-12',
  ])('%j is read', (text) => {
    expect(scoreToText(readScore(text))).toBe('25-20 23-25 15-12');
  });

  test.each([
    ['25-24 25-20', 'at set 1: A set must be won by a 2-point margin'],
    ['25-15 21-10', 'played to 25'],
    ['25-20', 'The winner needs 2 sets'],
    ['25-20 23-25 21-10', 'at set 3'],
    ['1-1', 'A match ends 2-0'],
    ['Nov-25 25-20', 'turned a score into a date'],
    ['2-0 (20-25 20-25)', 'add up to 0-2'],
    ['25-20 25-20 기권', 'cannot be read'],
    ['25-2025-20', 'cannot be read'],
    ['', 'cannot be read'],
  ])('%j is refused', (text, cause) => {
    expect(readScore(text).cause.en).toContain(cause);
  });
});

describe('regions', () => {
  test('every region is found by its code and by the names that the app shows', () => {
    for (const { code, name, parentCode } of REGIONS) {
      expect(readRegion(code)).toBe(code);
      if (parentCode) expect(readDistrict(findRegion(parentCode).name, name)).toBe(code);
      for (const language of ['ko', 'en'])
        expect(readRegion(placeName(code, language))).toBe(code === '36110' ? provinceOf(code) : code);
    }
  });

  test.each([
    ['서울', '강남구', '11680'],
    ['서울시', '강남', '11680'],
    ['서울', '서울 강남구', '11680'],
    ['', '강남구', '11680'],
    ['SEOUL', 'gangnam gu', '11680'],
    ['강원도', '춘천시', '51110'],
    ['경기', '수원시 장안구', '41110'],
    ['경기', '수원 장안구', '41110'],
    ['경기도', '분당구', '41130'],
    ['경기도', '분당', '41130'],
    ['경기', '광주시', '41610'],
    ['경상북도', '군위군', '27720'],
    ['경북', '남구', '47110'],
    ['인천', '남구', '28177'],
    ['세종', '', '36110'],
    ['세종특별자치시', '세종시', '36110'],
    ['세종시', '-', '36110'],
  ])('%j, %j is %s', (province, district, code) => {
    expect(readDistrict(province, district)).toBe(code);
  });

  test.each([
    ['(04000) 서울 마포구 가상로 1', '11440'],
    ['경기도 수원시 장안구 가상로 1', '41110'],
    ['세종특별자치시 가상대로 1', '36110'],
    ['마포구 가상동', '11440'],
  ])('the address %j is in %s', (address, code) => {
    expect(readAddress(address)).toBe(code);
  });

  test('the former Gwangju is not the city in Gyeonggi', () => {
    for (const province of ['광주광역시', '광주시', '광주'])
      expect(placeName(readDistrict(province, '서구'), 'ko')).toBe('전남광주 서구');
    expect(readDistrict('광주시', '').cause.en).toContain('needs its district');
    expect([readRegion('광주'), readRegion('광주시')]).toEqual(['12', '41610']);
  });

  test.each([
    ['인천', '중구', 'ambiguous. Write 인천 제물포구 or 인천 영종구'],
    ['', '고성군', 'ambiguous'],
    ['부산', '강남구', 'Unknown region'],
    ['평양', '중구', 'Unknown province'],
    ['서울', '', 'needs its district'],
    ['', '', 'empty'],
  ])('%j, %j is refused', (province, district, cause) => {
    expect(readDistrict(province, district).cause.en).toContain(cause);
  });
});

test('any text gives a sound value or a fault', () => {
  const pieces = fc.constantFrom(
    '2025',
    '25',
    '20',
    '3',
    '0',
    '99999',
    '-',
    ':',
    '.',
    ' ',
    '/',
    'T',
    'Z',
    '년',
    'mar',
    '서울',
    '중구',
  );
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces, maxLength: 14 }));
  fc.assert(
    fc.property(texts, texts, (text, other) => {
      const [day, sets, code] = [readDay(text, TODAY), readScore(text), readDistrict(text, other)];
      expect(day instanceof Fault || (isDay(day) && day <= TODAY)).toBe(true);
      expect(sets instanceof Fault || checkScore(sets) === null).toBe(true);
      expect(code instanceof Fault || findRegion(code).parentCode !== null).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
