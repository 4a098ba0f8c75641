import { DAY, HOUR, MINUTE } from '@/domain/koreaTime';

const SECOND = 1000;
/** A sheet that goes 11:00, 12:00, 1:00 means the afternoon: nobody plays before this hour. */
const EARLIEST_BARE_HOUR = 7;

/** A time at the end of lower-case text: `14:30`, `2:30:00 pm`, `오후 2시 반`, or the first of `14:00~16:00`. */
export const TIME_OF_DAY =
  /(?:(?<=\d)t)?(?<before>오전|오후|저녁|밤|[ap]m)? ?(?<hour>\d\d?)(?::(?<minute>\d\d)(?::(?<second>\d\d)(?:\.\d+)?)?|시(?: ?(?<spoken>\d\d?분|반))?|(?= ?[ap]m$)) ?(?<after>[ap]m|오전|오후)? ?(?:kst)?(?: ?[~-] ?(?:\d\d?:\d\d|\d\d?시)| ?~)?$/;

function hourOfDay(written: string, half: string | undefined): number {
  const hour = Number(written);
  if (half === undefined) return /^[1-9]$/.test(written) && hour < EARLIEST_BARE_HOUR ? hour + 12 : hour;
  if (hour > 12) return hour;
  return (hour % 12) + (half === 'am' || half === '오전' ? 0 : 12);
}

/** Milliseconds since midnight, or null. A spreadsheet shows an unformatted time as a share of the day. */
export function readTimeOfDay(cell: string): number | null {
  const text = cell.normalize('NFKC').toLowerCase().trim();
  if (/^0?\.\d+$/.test(text))
    return Math.min(Math.round((Number(text) * DAY) / MINUTE) * MINUTE, DAY - MINUTE);

  const parts = TIME_OF_DAY.exec(text)?.groups;
  if (!parts?.hour) return null;
  const hour = hourOfDay(parts.hour, parts.before ?? parts.after);
  const minute = parts.spoken === '반' ? 30 : parseInt(parts.minute ?? parts.spoken ?? '0', 10);
  const second = Number(parts.second ?? 0);
  return hour < 24 && minute < 60 && second < 60 ? hour * HOUR + minute * MINUTE + second * SECOND : null;
}
