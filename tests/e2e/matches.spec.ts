import { addDays, DAY, HOUR, koreaDay, startOfDay, toIso } from '@/domain/koreaTime';

import { button, byId, choice, chooseScope, field, pickDay, rowOf, shown, typeSets } from './support/actions';
import { expect, test } from './support/fixtures';
import { MAPO, regionOf, SUWON } from '../support/world';

async function createTeam(page, name) {
  await button(page, 'Create a team').click();
  await field(page, 'Team name').fill(name);
  await byId(page, 'submit').click();
  await expect(byId(page, 'rank-card')).toContainText(name);
}

test('acceptance checks 2 and 5: two new captains play a whole match, and the ranking moves to 1020 and 980', async ({
  world,
  phone,
}) => {
  const [a, b] = [await phone(await world.person()), await phone(await world.person())];
  await createTeam(a, '에이팀');
  await createTeam(b, '비팀');
  await b.goto('/matches');
  await expect(shown(b, 'No open offers here')).toBeVisible();

  const day = addDays(koreaDay(world.now()), 2);
  await button(a, 'New offer').click();
  await pickDay(a, 'Date', day);
  await field(a, 'Hour').selectOption({ label: '8 pm' });
  await field(a, 'Venue').fill('구민 체육관');
  await button(a, 'Post offer').click();

  await byId(b, 'offer-row').last().click();
  await expect(shown(b, /20:00$/)).toBeVisible();
  await button(b, 'Book').click();
  await expect(button(b, 'Cancel')).toBeVisible();
  await expect(shown(a, /Your match against 비팀 on .* is booked\./)).toBeVisible();

  const start = startOfDay(day) + 20 * HOUR;
  expect(await world.db().selectFrom('offers').select('startAt').execute()).toEqual([
    { startAt: toIso(start) },
  ]);
  await world.pass(start + HOUR - world.now());
  await a.clock.setSystemTime(world.now());
  await a.goto('/');
  await byId(a, 'offer-row').click();
  await button(a, 'Enter result').click();
  await typeSets(a, '25-20 25-24');
  await button(a, 'Send result').click();
  await expect(byId(a, 'set-2-host').locator('../..')).toContainText(
    'A set must be won by a 2-point margin.',
  );
  await typeSets(a, '25-20 25-23');
  await a.getByRole('checkbox').click();
  await button(a, 'Send result').click();
  await expect(byId(a, 'scoreboard')).toContainText('Result pending');

  await button(b, 'Confirm or dispute').click();
  await button(b, 'Confirm').click();
  for (const page of [a, b])
    await expect(byId(page, 'scoreboard')).toHaveText(/^Confirmed.*1020 pts\+20.*980 pts−20/);
  await b.goto('/rankings');
  await expect(rowOf(b, '에이팀')).toContainText('1020');
  await expect(rowOf(b, '비팀')).toContainText('980');
  await a.goto('/me');
  await expect(byId(a, 'offer-row')).toContainText('에이팀2 : 0비팀');
});

test('acceptance check 3: an unanswered result is confirmed after 72 hours, on an open screen', async ({
  world,
  phone,
}) => {
  const [host, guest] = [await world.team('에이팀'), await world.team('비팀')];
  const { offerId } = await world.entered(host, guest);
  const page = await phone(guest.manager, { path: `/match/${offerId}` });
  await expect(shown(page, /Confirmed automatically on/)).toBeVisible();
  await world.pass(72 * HOUR);
  await expect(byId(page, 'scoreboard')).toHaveText(/^Confirmed.*1020 pts\+20.*980 pts−20/);
});

test('acceptance check 4: of two managers who tap Book together, one sees "Already booked"', async ({
  world,
  phone,
}) => {
  const offer = await world.offer(await world.team('에이팀'));
  const held = [];
  const pages = [];
  for (const name of ['비팀', '씨팀']) {
    const prepare = (page) => page.route('**/book', (route) => held.push(route));
    pages.push(await phone((await world.team(name)).manager, { path: `/match/${offer.id}`, prepare }));
  }
  for (const page of pages) await button(page, 'Book').click();
  await expect.poll(() => held.length).toBe(2);
  await Promise.all(held.map((route) => route.continue()));

  const toasts = await Promise.all(pages.map((page) => byId(page, 'toast').getByRole('alert').textContent()));
  expect(toasts.sort()).toEqual(['Already booked', 'Booked. Both teams have been told.']);
});

test('a dispute goes to a curator, who voids it', async ({ world, phone }) => {
  const [host, guest] = [await world.team('에이팀'), await world.team('비팀')];
  const { offerId } = await world.entered(host, guest);
  const page = await phone(guest.manager, { path: `/match/${offerId}/result` });
  await button(page, 'Dispute').click();
  await button(page, 'Send dispute').click();
  await expect(shown(page, 'Reason must be 1 to 500 characters.')).toBeVisible();
  await field(page, 'Reason').fill('2세트 점수가 다릅니다');
  await button(page, 'Send dispute').click();
  await expect(byId(page, 'scoreboard')).toContainText('Disputed');

  const curator = await phone(await world.curator(), { path: '/me' });
  await button(curator, 'Review list').click();
  await button(curator, /^에이팀 vs 비팀/).click();
  for (const fact of ['Entered by에이팀', 'Disputed by비팀', '2세트 점수가 다릅니다'])
    await expect(shown(curator, fact)).toBeVisible();
  await button(curator, 'Void the match').click();
  await byId(curator, 'go-ahead').click();
  await expect(byId(page, 'scoreboard')).toContainText('Void');
});

test('a proposal waits first in Our matches, and a late cancel shows on the Team Page', async ({
  world,
  phone,
}) => {
  const [host, guest] = [await world.team('에이팀'), await world.team('비팀')];
  await world.offer(guest, { startAt: toIso(world.now() + HOUR) });
  await world.offer(host, { invitedTeamId: guest.id, startAt: toIso(world.now() + 5 * HOUR) });
  const page = await phone(guest.manager, { path: '/matches' });
  await choice(page, 'Our matches').click();
  await expect(byId(page, 'offer-row')).toHaveText([/Answer proposal/, /Open/]);

  await byId(page, 'offer-row').first().click();
  await button(page, 'Book').click();
  await button(page, 'Cancel').click();
  await expect(shown(page, 'a late cancel will show on your Team Page')).toBeVisible();
  await byId(page, 'go-ahead').click();
  await button(page, /^비팀/).click();
  await expect(shown(page, 'Late cancels').locator('..')).toHaveText('1Late cancels');
});

test('the board filters by region and date, for someone with no team too', async ({ world, phone }) => {
  const host = await world.team('에이팀');
  await world.offer(host, { venue: '마포 체육관', ...regionOf(MAPO) });
  await world.offer(host, {
    venue: '수원 체육관',
    ...regionOf(SUWON),
    startAt: toIso(world.now() + 5 * DAY),
  });
  const page = await phone(await world.person(), { path: '/matches' });
  await expect(byId(page, 'offer-row')).toHaveText([/마포 체육관/, /수원 체육관/]);

  await pickDay(page, 'From', addDays(koreaDay(world.now()), 3));
  await expect(byId(page, 'offer-row')).toHaveText([/수원 체육관/]);
  await chooseScope(page, 'Seoul');
  await expect(shown(page, 'No open offers here')).toBeVisible();
});
