/** `+18`, `−4.0`, `0`. */
export function signed(value: number, decimals = 0): string {
  const size = Math.abs(value).toFixed(decimals);
  return Number(size) === 0 ? size : `${value > 0 ? '+' : '−'}${size}`;
}

export const percent = (share: number): string => `${Math.round(share * 100)}%`;

export const grouped = (value: number): string => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

/** A whole number as people type it, full-width digits and thousands commas included; NaN if it is not one. */
export function readWholeNumber(typed: string): number {
  const text = typed.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(text) ? Number(text.replace(/,/g, '')) : NaN;
}
