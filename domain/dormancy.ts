import { DAY, startOfDay } from './koreaTime';

/** A team is dormant after this many days with no match. It keeps its score and rank, and is marked. */
export const DORMANT_DAYS = 365;

const FIRST_DAY_STARTS = startOfDay('1970-01-01');

/** The Korean day of a time, counted from 1970: a whole table of these is cheap to hold, send and compare. */
export const dayNumber = (time: number): number => Math.floor((time - FIRST_DAY_STARTS) / DAY);

/** Both days are day numbers. A team that has never played is unranked, and not dormant. */
export const isDormant = (lastPlayedDay: number | null, today: number): boolean =>
  lastPlayedDay !== null && today - lastPlayedDay >= DORMANT_DAYS;
