import { expect, it } from 'vitest';

import { ALERT_KINDS, MATCH_ALERTS } from '@/domain/alerts';
import { alertText } from '@/domain/alertText';

const about = (kind, subject = '한강') => ({ kind, subject, targetId: 'x', day: '2026-03-07' });

it.each(['en', 'ko'])('has a sentence of its own for each kind in %s', (language) =>
  expect(new Set(ALERT_KINDS.map((kind) => alertText(about(kind), language))).size).toBe(ALERT_KINDS.length),
);

it.each(MATCH_ALERTS)('names the opponent and the day in %s', (kind) => {
  expect(alertText(about(kind), 'en')).toMatch(/한강.* on 7 Mar/);
  expect(alertText(about(kind), 'ko')).toMatch(/한강.*3월 7일/);
});

it('reads well for an alert that was stored without a day', () =>
  expect(alertText({ ...about('matchBooked'), day: null }, 'en')).toBe('Your match against 한강 is booked.'));

it.each([
  ['한강', '한강 팀이 3월 7일 경기를 제안했습니다.'],
  ['마포배구단', '마포배구단이 3월 7일 경기를 제안했습니다.'],
  ['수원클럽', '수원클럽이 3월 7일 경기를 제안했습니다.'],
  ['효돈동호회', '효돈동호회가 3월 7일 경기를 제안했습니다.'],
])('adds 팀 only where %s needs it, with the right particle', (name, sentence) =>
  expect(alertText(about('matchProposed', name), 'ko')).toBe(sentence),
);
