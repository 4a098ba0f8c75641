import type { Day } from './koreaTime';
import type { Problem } from './problem';

/** For a form whose day has yet to be picked. */
export const checkDayChosen = (day: Day): Problem | null =>
  day ? null : { code: 'day_missing', en: 'Choose a date.', ko: '날짜를 선택하세요.' };
