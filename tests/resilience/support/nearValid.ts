import { DAY, koreaDay, toIso } from '@/domain/koreaTime';

import { GANGNAM, regionOf } from '../../support/world';

const ODD_TEXTS = [
  ...['', ' ', '\0', 'ab\0cd', '\ud800', 'ab\udfff', '\u202eabc', '가'.repeat(21), 'a'.repeat(3000), '😀😀'],
  ...["'; drop table teams; --", '%', '%00', '%c0%af', '..', '__proto__', 'constructor', 'null', '${1}'],
  ...['1e400', '-1', '0', '1.5', '0x10', 'NaN', '2147483648', '9007199254740991', '１２'],
];
const ODD_DAYS = [
  '0000-01-01',
  '0001-01-01',
  '0099-12-31',
  '1969-12-31',
  '2026-02-30',
  '9999-12-30',
  '9999-12-31',
  '+010000-01-01',
  '+275760-09-13',
];
const ODD_TIMES = [
  ...ODD_DAYS.flatMap((day) => [`${day}T00:00:00+23:59`, `${day}T23:59:59.999999999-23:59`]),
  ...['2026-10-01T24:00:00Z', '2026-10-01T23:59:60Z', '2026-10-01T10:00Z', '2026-10-01T10:00:00'],
];
/** Stands for a number that JSON can spell and JavaScript cannot hold. */
const BEYOND_DOUBLE = '<1e999>';
const ODD_NUMBERS = [-1, 0, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e21, 1e308, 5e-324, BEYOND_DOUBLE];
const WRONG_KINDS = [undefined, null, true, 7, 'text', [], [null], [[]], {}, { toString: 1, length: 1e9 }];

export const toJson = (value) => JSON.stringify(value)?.replaceAll(`"${BEYOND_DOUBLE}"`, '1e999');

/** Lone surrogates become the replacement character, and a list repeats its name. */
export const toQuery = (fields) =>
  new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]) =>
      [value ?? []].flat().map((item) => [name, typeof item === 'string' ? item : toJson(item)]),
    ),
  );

const plain = (schema) => schema.anyOf?.[0] ?? schema;

/** A value that the schema accepts, and that the rules behind it will too where `known` names one. */
export function validValue(whole, name, known, now) {
  const schema = plain(whole);
  const usual = { ...regionOf(GANGNAM), vbti: 'ABCD', ...known };
  if (name in usual) return usual[name];
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([key, inner]) => [key, validValue(inner, key, known, now)]),
    );
  }
  if (schema.items) return [validValue(schema.items, '', known, now)];
  if (schema.format === 'date') return koreaDay(now + 2 * DAY);
  if (schema.format === 'date-time') return toIso(now + 2 * DAY);
  return schema.enum?.[0] ?? schema.const ?? { integer: 5, number: 5, boolean: true }[schema.type] ?? '배구';
}

/** Copies of a valid value with one part made odd, for every part and every oddity of its kind. */
export function* oddValues(whole, valid) {
  const schema = plain(whole);
  yield* WRONG_KINDS;
  if (schema.properties) {
    for (const [key, inner] of Object.entries(schema.properties)) {
      for (const odd of oddValues(inner, valid[key])) yield { ...valid, [key]: odd };
    }
  } else if (schema.items) {
    yield Array(500).fill(valid[0]);
    for (const odd of oddValues(schema.items, valid[0])) yield [odd, ...valid.slice(1)];
  } else if (schema.format) {
    yield* ['', '\0', ...(schema.format === 'date' ? ODD_DAYS : ODD_TIMES)];
  } else {
    yield* schema.type === 'string' ? ODD_TEXTS : ODD_NUMBERS;
  }
}
