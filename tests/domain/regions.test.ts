import { expect, it } from 'vitest';

import {
  checkDistrict,
  checkProvince,
  districtsOf,
  isWithin,
  NATIONWIDE,
  placeName,
  scopesAround,
  provinceOf,
  PROVINCES,
  REGIONS,
} from '@/domain/regions';

const DISTRICTS = PROVINCES.flatMap((province) => districtsOf(province.code));

it('has 16 provinces and 230 districts, each with its own code and both names', () => {
  expect([PROVINCES.length, DISTRICTS.length]).toEqual([16, 230]);
  expect(new Set(REGIONS.map((region) => region.code)).size).toBe(246);
  expect(REGIONS.filter((region) => !region.name || !region.nameEn)).toEqual([]);
});

it('places each district in the country, its province and itself, and nowhere else', () => {
  const scopes = [NATIONWIDE, ...REGIONS.map((region) => region.code)];
  for (const { code, parentCode } of DISTRICTS) {
    expect(scopes.filter((scope) => isWithin(code, scope))).toEqual([NATIONWIDE, parentCode, code]);
    expect(provinceOf(code)).toBe(parentCode);
  }
});

it('gives Sejong one district', () => {
  expect(districtsOf('36').map((district) => district.code)).toEqual(['36110']);
});

it.each([
  ['11680', '서울 강남구', 'Gangnam-gu, Seoul'],
  ['11', '서울', 'Seoul'],
  ['36110', '세종', 'Sejong'],
])('names %s %s and %s', (code, korean, english) => {
  expect([placeName(code, 'ko'), placeName(code, 'en')]).toEqual([korean, english]);
});

it.each([
  ['11', '11680', undefined],
  ['41', '11680', 'district_unknown'],
  ['11', '11', 'district_unknown'],
  ['11', null, 'district_unknown'],
  ['99', '99110', 'province_unknown'],
  [null, '11', 'province_unknown'],
])('checks province %s with district %s: %s', (provinceCode, districtCode, code) => {
  expect(checkDistrict(provinceCode, districtCode)?.code).toBe(code);
});

it('does not take a district for a province', () => {
  expect(checkProvince('11680').code).toBe('province_unknown');
});

it('gives a district three lists, and Sejong two', () => {
  expect([scopesAround('11680'), scopesAround('36110')]).toEqual([
    ['', '11', '11680'],
    ['', '36'],
  ]);
});
