import { addDays, koreaDay } from '@/domain/koreaTime';

/** A published tournament whose entry opened a month ago and closes in `daysLeft`. */
export function tournamentFields(world, daysLeft, fields = {}) {
  const today = koreaDay(world.now());
  return {
    name: '가을 배구 축제',
    organiser: '구 배구협회',
    venue: '구민 체육관',
    provinceCode: '11',
    entryStart: addDays(today, -30),
    entryEnd: addDays(today, daysLeft),
    eventStart: addDays(today, 60),
    eventEnd: addDays(today, 61),
    published: true,
    ...fields,
  };
}
