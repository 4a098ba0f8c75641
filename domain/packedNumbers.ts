/*
 * Whole numbers with nothing between them. Each is written in base 26 with the letters as digits, and its
 * last digit is a capital: 0 is `A`, 25 is `Z`, 26 is `bA`. A sign goes in the lowest bit first, so that
 * 0, -1, 1, -2 are written as 0, 1, 2, 3.
 */

const BASE = 26;
const SMALL_A = 'a'.charCodeAt(0);
const CAPITAL_A = 'A'.charCodeAt(0);

function packNumber(value: number): string {
  let rest = value < 0 ? -2 * value - 1 : 2 * value;
  let text = String.fromCharCode(CAPITAL_A + (rest % BASE));
  while ((rest = Math.floor(rest / BASE)) > 0) text = String.fromCharCode(SMALL_A + (rest % BASE)) + text;
  return text;
}

export const packNumbers = (values: readonly number[]): string => values.map(packNumber).join('');

/** Undefined for text that `packNumbers` could not have written. */
export function unpackNumbers(text: string): number[] | undefined {
  if (!/^([a-zA-Z]*[A-Z])?$/.test(text)) return undefined;
  const values: number[] = [];
  let value = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    const isLastDigit = code < SMALL_A;
    value = value * BASE + code - (isLastDigit ? CAPITAL_A : SMALL_A);
    if (isLastDigit) {
      values.push(value % 2 === 1 ? -(value + 1) / 2 : value / 2);
      value = 0;
    }
  }
  return values;
}
