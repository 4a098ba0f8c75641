import tree from '@/assets/regions.json';

import type { Language, Problem } from './problem';

export interface Region {
  /** Two digits for a province; five, starting with its province's two, for a district. */
  code: string;
  name: string;
  shortName: string;
  nameEn: string;
  parentCode: string | null;
}

/** The scope code of the whole country. Every region code starts with it. */
export const NATIONWIDE = '';

export const REGIONS: readonly Region[] = tree.flatMap(({ districts, ...province }) => [
  { ...province, parentCode: null },
  ...districts.map(([code = '', name = '', nameEn = '']) => ({
    code,
    name,
    shortName: name,
    nameEn,
    parentCode: province.code,
  })),
]);

export const PROVINCES: readonly Region[] = REGIONS.filter((region) => region.parentCode === null);

const byCode = new Map(REGIONS.map((region) => [region.code, region]));

export const findRegion = (code: string): Region | undefined => byCode.get(code);

export const districtsOf = (provinceCode: string): Region[] =>
  REGIONS.filter((region) => region.parentCode === provinceCode);

/** The district of a province that has just one, as Sejong does, and so needs no choosing. */
export function soleDistrictOf(provinceCode: string): string | undefined {
  const [first, second] = districtsOf(provinceCode);
  return second ? undefined : first?.code;
}

export const provinceOf = (code: string): string => code.slice(0, 2);

const SOLE_DISTRICTS = new Set(PROVINCES.map(({ code }) => soleDistrictOf(code)));

/** One code for each list: Sejong's only district has the same list as Sejong, and goes by its code. */
export const scopeOf = (code: string): string => (SOLE_DISTRICTS.has(code) ? provinceOf(code) : code);

/** The lists that a district's teams are in, widest first. */
export const scopesAround = (districtCode: string): string[] => [
  ...new Set([NATIONWIDE, provinceOf(districtCode), scopeOf(districtCode)]),
];

/** Whether a district lies in a scope: the country, a province or that district. */
export const isWithin = (districtCode: string, scopeCode: string): boolean =>
  districtCode.startsWith(scopeCode);

/** A region's own short name: `서울`, `강남구`. */
export function regionName(code: string, language: Language): string {
  const region = findRegion(code);
  return (language === 'ko' ? region?.shortName : region?.nameEn) ?? code;
}

/** A district with its province, as each language orders them: `서울 강남구`, `Gangnam-gu, Seoul`. */
export function placeName(code: string, language: Language): string {
  const provinceCode = provinceOf(code);
  const province = regionName(provinceCode, language);
  if (code === provinceCode || findRegion(code)?.name === findRegion(provinceCode)?.name) return province;
  const district = regionName(code, language);
  return language === 'ko' ? `${province} ${district}` : `${district}, ${province}`;
}

export function checkProvince(provinceCode: string | null | undefined): Problem | null {
  if (findRegion(provinceCode ?? '')?.parentCode === null) return null;
  return { code: 'province_unknown', en: 'Choose a province.', ko: '시·도를 선택하세요.' };
}

export function checkDistrict(
  provinceCode: string | null | undefined,
  districtCode: string | null | undefined,
): Problem | null {
  if (provinceCode && findRegion(districtCode ?? '')?.parentCode === provinceCode) return null;
  return (
    checkProvince(provinceCode) ?? {
      code: 'district_unknown',
      en: 'Choose a district in that province.',
      ko: '해당 시·도의 시·군·구를 선택하세요.',
    }
  );
}
