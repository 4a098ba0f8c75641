import { expect, it } from 'vitest';

import { DAY, HOUR } from '@/domain/koreaTime';

import { attempt, enter, matchStarted, twoTeams } from '../support/scenes';

/** Just after midnight in Korea, when the day in UTC is still the 4th. */
const SATURDAY = { startAt: '2026-09-05T00:30:00+09:00' };

async function messagesOf(person) {
  const { items } = await person.get('/notifications');
  return items
    .filter(({ kind }) => !kind.startsWith('join'))
    .map(({ message }) => message)
    .reverse();
}

it('tell a proposal that was declined, withdrawn or left to expire from a cancelled match', async () => {
  const { world, host, guest } = await twoTeams();
  const propose = () => world.offer(host, { ...SATURDAY, invitedTeamId: guest.id });
  await attempt('cancel', await propose(), guest);
  await attempt('cancel', await propose(), host);
  await propose();
  await world.pass(5 * DAY);
  await world.pass(DAY);

  const proposed = '강남배구 proposed a match on 5 Sep.';
  expect(await messagesOf(host.manager)).toEqual([
    '마포배구 declined your proposal for a match on 5 Sep.',
    'The proposed match against 마포배구 on 5 Sep expired unanswered.',
  ]);
  expect((await messagesOf(guest.manager)).filter((message) => message !== proposed)).toEqual([
    '강남배구 withdrew its proposal for a match on 5 Sep.',
    'The proposed match against 강남배구 on 5 Sep expired unanswered.',
  ]);
});

it('tell every member of a booking and its cancellation, and a member of both teams once', async () => {
  const { world, host, guest } = await twoTeams();
  const [member, both] = [await world.person(), await world.person()];
  await world.join(guest, member);
  for (const team of [host, guest]) await world.join(team, both);
  await attempt('cancel', await world.booked(host, guest, SATURDAY), host);

  expect(await messagesOf(member)).toEqual([
    'Your match against 강남배구 on 5 Sep is booked.',
    'Your match against 강남배구 on 5 Sep was cancelled.',
  ]);
  expect(await messagesOf(both)).toHaveLength(2);
});

it('tell a corrected result from the first', async () => {
  const { world, host, guest, offerId } = await matchStarted();
  await enter(host, offerId);
  await enter(host, offerId, '25-20 25-23');
  await world.pass(72 * HOUR);
  expect(await messagesOf(guest.manager)).toEqual([
    '강남배구 entered the result of your match on 1 Sep. Confirm or dispute it.',
    '강남배구 corrected the result of your match on 1 Sep. Confirm or dispute the new figures.',
    'The result of your match against 강남배구 on 1 Sep is confirmed.',
  ]);
});
