import { addDays, addMonths, DAY, firstOfMonth, koreaDay, startOfDay } from '@/domain/koreaTime';

import { button, byId, choice, field, pickDay, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { tournamentFields } from '../support/tournament';

test('a curator drafts and publishes a tournament, which then has dots on every event day', async ({
  world,
  phone,
}) => {
  const today = koreaDay(world.now());
  const event = addDays(addMonths(firstOfMonth(today), 1), 9);
  const curator = await phone(await world.curator(), { path: '/tournaments' });
  const fan = await phone(await world.person(), { path: '/tournaments' });
  await button(fan, 'Next month').click();

  await button(curator, 'New tournament').click();
  for (const [label, text] of [
    ['Name', '봄 대회'],
    ['Organiser', '구 협회'],
    ['Venue', '구민 체육관'],
    ['Fee', '50,000원'],
    ['Divisions', '남자부\n여자부'],
  ])
    await field(curator, label).fill(text);
  await field(curator, 'Province').selectOption({ label: 'Busan' });
  await pickDay(curator, 'Entry opens', today);
  await pickDay(curator, 'Entry closes', addDays(today, 1));
  await pickDay(curator, 'Event starts', event);
  await pickDay(curator, 'Event ends', addDays(event, -1));
  await button(curator, 'Save').click();
  await expect(shown(curator, 'The event cannot end before it starts.')).toBeVisible();
  await pickDay(curator, 'Event ends', addDays(event, 2));
  await button(curator, 'Save').click();
  await expect(shown(curator, 'Draft')).toBeVisible();
  await expect(shown(curator, '₩50,000')).toBeVisible();
  await expect(shown(fan, 'No tournaments here')).toBeVisible();

  await button(curator, 'Edit tournament').click();
  await curator.getByRole('checkbox').click();
  await button(curator, 'Save').click();
  await expect(fan.getByRole('radio', { name: /has a tournament/ })).toHaveText(['10', '11', '12']);
  await expect(byId(fan, 'tournament-row')).toContainText('Entry open');

  await choice(fan, 'List').click();
  await field(fan, 'Entry status').selectOption({ label: 'Closed' });
  await expect(shown(fan, 'No tournaments here')).toBeVisible();
});

test('acceptance check 8: a follower is alerted three days before entry closes', async ({ world, phone }) => {
  const { id } = await (await world.curator()).post('/tournaments', tournamentFields(world, 4));
  const page = await phone(await world.person(), { path: `/tournament/${id}` });
  await button(page, 'Follow').click();
  await expect(button(page, 'Unfollow')).toBeVisible();

  await world.pass(DAY);
  await expect(byId(page, 'toast')).toContainText('Entry for 가을 배구 축제 closes on');
  await page.goto('/');
  const marked = page.waitForResponse('**/api/notifications/read');
  await button(page, 'Alerts, 1 unread').click();
  await marked;
  await button(page, /Entry for 가을 배구 축제/).click();
  await expect(button(page, 'Unfollow')).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'Alerts')).toBeVisible();
});

test('entry closes at Korean midnight on a device in Los Angeles', async ({ world, phone }) => {
  const fields = tournamentFields(world, 0);
  const { id } = await (await world.curator()).post('/tournaments', fields);
  const page = await phone(await world.person());
  const midnight = startOfDay(addDays(fields.entryEnd, 1));
  await page.clock.setFixedTime(midnight - 1);
  await page.goto(`/tournament/${id}`);
  await expect(shown(page, 'Entry open')).toBeVisible();
  await page.clock.setFixedTime(midnight);
  await expect(shown(page, /^Closed$/)).toBeVisible();
});

test('markup in the rules, a note, an intro or a name stays text', async ({ world, phone }) => {
  const script = '<script>window.ran = true</script>';
  const rulesText = `# 요강\n${script}\n[눌러 보세요](javascript:window.ran=true)\n- **접수**는 [여기](https://example.com/entry)`;
  const { id } = await (
    await world.curator()
  ).post('/tournaments', tournamentFields(world, 9, { rulesText }));
  const team = await world.team('<img src=x>');
  await team.manager.patch(`/teams/${team.id}`, { intro: script });
  const offer = await world.offer(team, { note: script });

  const page = await phone(team.manager, { path: `/tournament/${id}` });
  await expect(byId(page, 'rules').getByRole('link')).toHaveText(['여기']);
  await shown(page, '[눌러 보세요](javascript:window.ran=true)').click();
  for (const path of [`/tournament/${id}`, `/match/${offer.id}`, `/team/${team.id}`]) {
    await page.goto(path);
    await expect(shown(page, script)).toBeVisible();
    expect(await page.evaluate(() => window.ran)).toBeUndefined();
  }
  await expect(byId(page, 'rank-card')).toContainText('<img src=x>');
});
