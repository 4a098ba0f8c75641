import former from '@/assets/former-regions.json';
import {
  districtsOf,
  placeName,
  PROVINCES,
  provinceOf,
  REGIONS,
  soleDistrictOf,
  type Region,
} from '@/domain/regions';
import { nameKey } from '@/domain/text';

import { Fault, quote } from './faults';

type Index = Map<string, Set<string>>;

const regionKey = (name: string): string => nameKey(name).replace(/[-,.·]/g, '');

/** `강남` for `강남구`, `Suwon` for `Suwon-si`. `중구` has no shorter form. */
const stemOf = (name: string): string => name.replace(/(?<=..)(특별자치시|[시군구]|-(si|gun|gu))$/, '');

const officialNames = ({ code, name, shortName, nameEn }: Region): string[] => [
  code,
  name,
  shortName,
  nameEn,
];

function provinceNames(province: Region): string[] {
  const formerNames = Object.entries(former.provinces).filter(([, code]) => code === province.code);
  const everyday = province.name.endsWith('시') ? `${province.shortName}시` : `${province.nameEn}-do`;
  return [...officialNames(province), everyday, ...formerNames.map(([name]) => name)];
}

/** A former district, or a ward with its city, with the city's stem, or alone. */
function formerNames(name: string): string[] {
  const [city = '', ward] = name.split(' ');
  return ward ? [name, stemOf(city) + ward, ward, stemOf(ward)] : [name, stemOf(name)];
}

function buildIndexes(): { provinces: Index; all: Index[] } {
  const [official, provinces, districts]: [Index, Index, Index] = [new Map(), new Map(), new Map()];
  const add = (index: Index, keys: string[], code: string): void => {
    for (const key of keys) index.set(key, (index.get(key) ?? new Set<string>()).add(code));
  };
  for (const region of REGIONS) add(official, officialNames(region).map(regionKey), region.code);

  for (const province of PROVINCES) {
    const provinceKeys = provinceNames(province).map(regionKey);
    add(provinces, provinceKeys, province.code);
    const addDistrict = (names: string[], code: string): void => {
      for (const key of names.map(regionKey))
        add(districts, [key, ...provinceKeys.flatMap((outer) => [outer + key, key + outer])], code);
    };
    for (const { code, name, nameEn } of districtsOf(province.code))
      addDistrict([code, name, nameEn, stemOf(name), stemOf(nameEn), stemOf(name) + name.slice(-1)], code);
    for (const { name, leadsTo } of former.districts.filter((old) => old.provinceCode === province.code))
      for (const code of leadsTo) addDistrict(formerNames(name), code);
  }
  return { provinces, all: [official, provinces, districts] };
}

let indexes: ReturnType<typeof buildIndexes> | undefined;

/**
 * The codes that a name may mean: a province, or a district with or without its province. Official
 * names come first, so `광주시` is the city in Gyeonggi and `제주` the province.
 */
function regionsNamed(name: string): string[] {
  indexes ??= buildIndexes();
  const key = regionKey(name);
  const codes = [...(indexes.all.find((index) => index.has(key))?.get(key) ?? [])];
  // Sejong's one district has its province's name.
  return codes.filter((code) => code === provinceOf(code) || !codes.includes(provinceOf(code)));
}

function onlyRegion(name: string, codes: string[]): string | Fault {
  if (codes.length <= 1)
    return (
      codes[0] ??
      new Fault({ en: `Unknown region ${quote(name)}.`, ko: `알 수 없는 지역입니다: ${quote(name)}.` })
    );
  const choices = codes.map((code) => placeName(code, 'ko'));
  return new Fault({
    en: `The region ${quote(name)} is ambiguous. Write ${choices.join(' or ')}.`,
    ko: `${quote(name)}에 해당하는 지역이 여럿입니다. ${choices.join(', ')} 중 하나로 적으세요.`,
  });
}

/** A province stands for its district only where it has just one. */
function asDistrict(name: string, code: string | Fault): string | Fault {
  if (code instanceof Fault || code !== provinceOf(code)) return code;
  return (
    soleDistrictOf(code) ??
    new Fault({
      en: `The region ${quote(name)} needs its district.`,
      ko: `${quote(name)}의 시·군·구도 적어야 합니다.`,
    })
  );
}

/** The code of a province or district, from its code or its Korean, English or former name. */
export const readRegion = (name: string): string | Fault => onlyRegion(name, regionsNamed(name));

/** A district's code from a row's two cells. Either may be empty where the other settles it. */
export function readDistrict(province: string, district: string): string | Fault {
  indexes ??= buildIndexes();
  const provinceCodesOf = (name: string): string[] => [...(indexes?.provinces.get(regionKey(name)) ?? [])];
  const [provinceCode] = provinceCodesOf(province);
  if (regionKey(province) !== '' && !provinceCode)
    return new Fault({
      en: `Unknown province ${quote(province)}.`,
      ko: `알 수 없는 시·도입니다: ${quote(province)}.`,
    });

  const name = `${province} ${district}`.trim();
  if (regionKey(name) === '')
    return new Fault({ en: 'The province and district are empty.', ko: '시·도와 시·군·구가 비어 있습니다.' });
  const named = provinceCode && regionKey(district) === '' ? [provinceCode] : regionsNamed(name);
  // The district's cell may repeat its province: `서울 강남구`.
  const inProvince = (): string[] =>
    regionsNamed(district).filter((code) => provinceOf(code) === provinceCode);
  return asDistrict(name, onlyRegion(name, named.length > 0 ? named : inProvince()));
}

/** A province, a city and its ward. */
const MAX_REGION_WORDS = 3;
const BEFORE_REGION = /^(\(?(우\)? ?)?\d{3}-?\d{2,3}\)?\s+)?(대한민국\s+)?/;

/** A district's code from an address, which starts with it: `(04000) 서울특별시 마포구 가상로 1`. */
export function readAddress(address: string): string | Fault {
  const words = address.replace(BEFORE_REGION, '').split(/[\s,/>]+/, MAX_REGION_WORDS);
  for (let count = words.length; count > 0; count -= 1) {
    const name = words.slice(0, count).join(' ');
    const codes = regionsNamed(name);
    if (codes.length > 0) return asDistrict(address, onlyRegion(name, codes));
  }
  return readDistrict('', address);
}
