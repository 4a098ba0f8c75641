/** ISO 8601 in UTC with milliseconds, so times compare as text. */
export type Time = string;
export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
