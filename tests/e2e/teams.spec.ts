import { button, byId, choice, doubleTap, field, rowOf, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { redImage } from '../support/images';

test('acceptance check 11: a request to join is approved, and the roster shows position and VBTI', async ({
  world,
  phone,
}) => {
  const team = await world.team('강남배구');
  const manager = await phone(team.manager);
  const player = await phone(await world.person({ nickname: '새내기', position: 'libero', vbti: 'digs' }));

  await button(player, 'Join a team').click();
  await byId(player, 'team-search').fill('ㄱㄴ');
  await rowOf(player, '강남배구').click();
  await button(player, 'Request to join').click();
  await expect(button(player, 'Withdraw request')).toBeVisible();

  await button(manager, /1 join request/).click();
  await button(manager, 'Approve').click();
  await expect(byId(player, 'player').last()).toHaveText('새내기Libero · DIGS');

  await button(manager, 'Make manager').click();
  await expect(button(player, /Edit team/)).toBeVisible();
  await button(manager, 'Step down').click();
  await byId(manager, 'go-ahead').click();
  await expect(shown(manager, 'Only this team’s managers can do this')).toBeVisible();
});

test('acceptance check 10: deleting a team with a booked match is blocked with an explanation', async ({
  world,
  phone,
}) => {
  const [host, guest] = [await world.team('에이팀'), await world.team('비팀')];
  const offer = await world.booked(host, guest);
  const page = await phone(host.manager, { path: `/team/${host.id}/edit` });
  const deleteTeam = async () => {
    await button(page, 'Delete team').click();
    await byId(page, 'go-ahead').click();
  };
  await deleteTeam();
  await expect(shown(page, 'This team has a booked match')).toBeVisible();

  await guest.manager.post(`/offers/${offer.id}/cancel`, { teamId: guest.id });
  await deleteTeam();
  await expect(shown(page, 'Create or join a team')).toBeVisible();
});

test('a logo is uploaded, shows in the ranking, and is removed', async ({ world, phone }) => {
  const team = await world.team('강남배구');
  const page = await phone(team.manager, { path: `/team/${team.id}/edit` });
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Change logo').click();
  await (
    await choosing
  ).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: await redImage(300, 200).png().toBuffer() });
  await expect(page.locator('img[src*="/logo/"]')).toHaveCount(1);

  await page.goto('/rankings');
  await expect(rowOf(page, '강남배구').locator('img')).toHaveJSProperty('naturalWidth', 256);

  await page.goto(`/team/${team.id}/edit`);
  await button(page, 'Remove logo').click();
  await byId(page, 'go-ahead').click();
  await expect(page.locator('img[src*="/logo/"]')).toHaveCount(0);
});

test("a refusal shows the server's message, and leaving a form asks first", async ({ world, phone }) => {
  await world.team('강남 배구');
  const page = await phone(await world.person());
  await button(page, 'Create a team').click();
  await field(page, 'Team name').fill('강남배구');
  await byId(page, 'submit').click();
  await expect(shown(page, 'Another team has this name.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Go back').click();
  await expect(field(page, 'Team name')).toHaveValue('강남배구');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Create or join a team')).toBeVisible();
});

test('acceptance check 7: the Insight Report needs three matches', async ({ world, phone }) => {
  const [team, rival] = [await world.team('에이팀'), await world.team('비팀')];
  const closeLoss = [team, rival, '25-20 20-25 25-20 20-25 13-15'];
  await world.record(closeLoss, closeLoss);
  const page = await phone(team.manager);
  await button(page, 'Insight Report').click();
  await expect(shown(page, 'Not enough matches yet')).toBeVisible();

  await world.record(closeLoss);
  await expect(shown(page, 'Loses close 5th sets').locator('..')).toContainText('Won 0 of 3');
  await choice(page, 'All time').click();
  await expect(shown(page, 'Sets won–lost').locator('..')).toContainText('6–9');
  await expect(page.getByRole('img', { name: /Score over time: from 1000 to 954/ })).toBeVisible();
});

test("a new name keeps a co-manager's new intro, and a clash over the intro keeps both texts on screen", async ({
  world,
  phone,
}) => {
  const team = await world.team('강남배구');
  const path = `/teams/${team.id}`;
  const page = await phone(team.manager, {
    path: `/team/${team.id}/edit`,
    // With no socket, the form hears of nothing until it saves.
    prepare: (deaf) => deaf.routeWebSocket('**/api/live', () => undefined),
  });
  await field(page, 'Team name').fill('강남파워');
  await team.manager.patch(path, { intro: '동료의 소개' });
  await byId(page, 'submit').click();
  await expect(field(page, 'Intro (optional)')).toHaveValue('동료의 소개');

  await field(page, 'Intro (optional)').fill('나의 소개');
  await team.manager.patch(path, { intro: '동료의 새 소개' });
  await byId(page, 'submit').click();
  await expect(byId(page, 'theirs')).toContainText('동료의 새 소개');
  await expect(field(page, 'Intro (optional)')).toHaveValue('나의 소개');
  expect(await team.manager.get(path)).toMatchObject({ name: '강남파워', intro: '동료의 새 소개' });
});

test('a second tap approves, promotes and withdraws nobody else', async ({ world, phone }) => {
  const [team, other] = [await world.team('강남배구'), await world.team('마포배구')];
  await world.join(team, await world.person({ nickname: '고참' }));
  for (const nickname of ['첫째', '둘째'])
    await (await world.person({ nickname })).post(`/teams/${team.id}/members`);
  const page = await phone(team.manager, { path: `/team/${team.id}/edit` });

  await doubleTap(button(page, 'Approve').first());
  await expect(button(page, 'Make manager')).toHaveCount(2);
  await doubleTap(button(page, 'Make manager').last());
  await expect(button(page, 'Make member')).toHaveCount(1);
  await page.goto(`/team/${other.id}`);
  await doubleTap(button(page, 'Request to join'));
  await expect(button(page, 'Withdraw request')).toBeVisible();

  expect(await team.manager.get(`/teams/${team.id}`)).toMatchObject({
    roster: [
      { role: 'manager' },
      { nickname: '첫째', role: 'manager' },
      { nickname: '고참', role: 'member' },
    ],
    joinRequests: [{ nickname: '둘째' }],
  });
  expect((await other.manager.get(`/teams/${other.id}`)).joinRequests).toHaveLength(1);
});

test('a founder whose reply was lost tries again and gets the team', async ({ world, phone }) => {
  const page = await phone(await world.person(), { path: '/team/new?division=women' });
  await page.route('**/api/teams', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, 'Team name').fill('강남배구');
  await byId(page, 'submit').click();
  await expect(shown(page, 'Cannot reach the server')).toBeVisible();
  await byId(page, 'submit').click();
  await expect(byId(page, 'rank-card')).toContainText("Women's");
});

test('asking to join an imported team says that it has no manager, and its page says when it is gone', async ({
  world,
  phone,
}) => {
  const [team] = await world.bareTeams(['효돈동호회']);
  const page = await phone(await world.person(), { path: `/team/${team.id}` });
  await button(page, 'Request to join').click();
  await expect(shown(page, 'Your request will wait until this team has a manager')).toBeVisible();

  await (await world.curator()).post(`/teams/${team.id}/remove`, { reason: '해체' });
  await expect(shown(page, 'This is no longer here')).toBeVisible();
  await expect(byId(page, 'rank-card')).toBeHidden();
});
