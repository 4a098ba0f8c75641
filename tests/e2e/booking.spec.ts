import { addDays, DAY, HOUR, koreaDay, MINUTE, startOfDay, toIso } from '@/domain/koreaTime';

import { button, byId, choice, field, pickDay, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { attempt, pageOf, setDivision } from '../support/steps';

const twoTeams = async (world) => [await world.team('에이팀'), await world.team('비팀')];

test('the form remembers the set length, which the board shows, and warns of a clash', async ({
  world,
  phone,
}) => {
  const [host, guest] = await twoTeams(world);
  const day = addDays(koreaDay(world.now()), 2);
  await world.booked(host, guest, { setPoints: 21, startAt: toIso(startOfDay(day) + 20 * HOUR) });
  const page = await phone(host.manager, { path: '/matches' });
  await button(page, 'New offer').click();
  await expect(field(page, 'Set length')).toHaveValue('21/15');

  await pickDay(page, 'Date', day);
  await expect(shown(page, /You already have a match on .* 20:00/)).toBeVisible();
  await field(page, 'Hour').selectOption({ label: '6 pm' });
  await expect(shown(page, /You already have a match/)).toBeHidden();
  await field(page, 'Venue').fill('구민 체육관');
  await button(page, 'Post offer').click();
  await expect(byId(page, 'offer-row')).toContainText('Sets to 21, decider to 15');
});

test('an offer says why it cannot be booked: another division, a clash, or "Already booked"', async ({
  world,
  phone,
}) => {
  const [host, mine] = await twoTeams(world);
  const third = await world.team('씨팀');
  await setDivision(host, 'men');
  await setDivision(mine, 'women');
  const offer = await world.offer(host, { startAt: toIso(world.now() + DAY) });
  const page = await phone(mine.manager, { path: `/match/${offer.id}` });
  await expect(shown(page, "for teams of the host's division")).toBeVisible();
  await expect(button(page, 'Book')).toBeDisabled();
  await attempt('book', offer, third);
  await expect(shown(page, 'Already booked')).toBeVisible();

  await world.booked(third, mine);
  await page.goto(`/match/${(await world.offer(await world.team('디팀'))).id}`);
  await expect(shown(page, '비팀 already has a match within 2 hours')).toBeVisible();
  await expect(button(page, 'Book')).toBeDisabled();
});

test('Cancel leaves an offer that was booked meanwhile, and a cancelled match is posted again with one tap', async ({
  world,
  phone,
}) => {
  const [host, guest] = await twoTeams(world);
  await guest.manager.patch(`/teams/${guest.id}`, { contactUrl: 'https://open.kakao.com/o/b' });
  const offer = await world.offer(host);
  const page = await phone(host.manager, { path: `/match/${offer.id}` });
  await button(page, 'Cancel').click();
  await attempt('book', offer, guest);
  await byId(page, 'go-ahead').click();
  await expect(shown(page, 'nothing was cancelled')).toBeVisible();
  await expect(button(page, /Contact the other team/)).toContainText('https://open.kakao.com/o/b');
  expect((await pageOf(host)).lateCancels).toBe(0);

  await attempt('cancel', offer, guest);
  await button(page, 'Post again').click();
  await button(page, 'Posted again').click();
  await expect(byId(page, 'scoreboard')).toContainText('Open');
});

test('Home moves on when the next match starts, and its shortcuts are about the team on screen', async ({
  world,
  phone,
}) => {
  const [host, guest] = await twoTeams(world);
  await world.booked(host, guest, { venue: '첫 경기', startAt: toIso(world.now() + HOUR) });
  await world.booked(host, guest, { venue: '둘째 경기', startAt: toIso(world.now() + DAY) });
  await world.join(await world.team('씨팀'), host.manager);
  const page = await phone(host.manager);
  await expect(byId(page, 'offer-row')).toHaveText([/Booked.*첫 경기/]);
  await page.clock.setSystemTime(world.now() + HOUR + MINUTE);
  await expect(byId(page, 'offer-row')).toHaveText([/Enter result.*첫 경기/, /Booked.*둘째 경기/]);

  await expect(button(page, /Insight Report/)).toBeVisible();
  await choice(page, '씨팀').click();
  await expect(button(page, /Insight Report/)).toBeHidden();

  await byId(page, 'tab-matches').click();
  await choice(page, 'Our matches').click();
  await byId(page, 'tab-home').click();
  await button(page, /Match Board$/).click();
  await expect(choice(page, 'Match Board')).toBeChecked();
});

test('two 20-character names keep to their halves of the scoreboard at 320 wide', async ({
  world,
  phone,
}) => {
  const names = ['W'.repeat(20), '배'.repeat(20)];
  const [host, guest] = [await world.team(names[0]), await world.team(names[1])];
  const { offerId } = await world.entered(host, guest);
  const page = await phone(host.manager, { path: `/match/${offerId}`, width: 320 });
  const [left, score, right] = await Promise.all(
    [names[0], '2:0', names[1]].map((text) => byId(page, 'scoreboard').getByText(text).boundingBox()),
  );
  expect(left.x + left.width).toBeLessThanOrEqual(score.x);
  expect(score.x + score.width).toBeLessThanOrEqual(right.x);
});
