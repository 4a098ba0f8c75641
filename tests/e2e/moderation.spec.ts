import { button, byId, choice, doubleTap, field, shown } from './support/actions';
import { expect, test } from './support/fixtures';

const items = (page) => byId(page, 'review-item');

async function giveReason(page, opener) {
  await button(page, opener).click();
  await field(page, 'Reason').fill('허위 기록');
}

test('a report reaches an open list, and the curator resets the name, blocks the manager and dismisses it', async ({
  world,
  phone,
}) => {
  const team = await world.team('나쁜이름');
  const curator = await phone(await world.curator(), { path: '/curator/disputes' });
  await expect(shown(curator, 'Nothing to review')).toBeVisible();

  const reader = await phone(await world.person(), { path: `/team/${team.id}` });
  await button(reader, 'Report this team').click();
  await field(reader, 'What is wrong?').fill('욕설이 들어간 이름');
  await doubleTap(button(reader, 'Send report'));
  await expect(shown(reader, 'Your report is with the curators')).toBeVisible();
  await expect(items(curator)).toContainText(['욕설이 들어간 이름']);

  await button(curator, 'Act on 나쁜이름').click();
  await giveReason(curator, 'Reset name');
  await byId(curator, 'submit').click();
  await expect(byId(reader, 'rank-card')).toContainText(/Team \w{8}/);
  await expect(field(curator, 'Reason')).toBeHidden();

  await giveReason(curator, 'Block account');
  await byId(curator, 'submit').click();
  await expect(byId(curator, 'person')).toContainText('Blocked');
  await expect(shown(reader, 'This team has no manager in the app')).toBeVisible();

  await button(curator, 'Back').click();
  await button(curator, 'Dismiss').click();
  await byId(curator, 'go-ahead').click();
  await expect(shown(curator, 'Nothing to review')).toBeVisible();
});

test('23 wins over a dummy show on the Team Page, and removing the dummy takes them back', async ({
  world,
  phone,
}) => {
  const [farmer, dummy] = [await world.team('승수농장'), await world.team('허수아비')];
  await world.record(...Array.from({ length: 23 }, () => [farmer, dummy]));
  const owner = await phone(dummy.manager, { path: `/team/${farmer.id}` });
  await expect(shown(owner, '23 of its 23 wins are over one team.')).toBeVisible();

  const curator = await phone(await world.curator(), { path: '/curator/disputes' });
  await button(curator, 'Act on 허수아비').click();
  await giveReason(curator, 'Remove team');
  await curator.getByRole('checkbox', { name: 'Also void its 23 matches' }).click();
  await byId(curator, 'submit').click();
  await expect(shown(curator, 'No longer in the league')).toBeVisible();
  await expect(byId(owner, 'rank-card')).toContainText('1000');
  await expect(byId(owner, 'trust-sign')).toHaveCount(0);

  await owner.goto('/me');
  await expect(shown(owner, 'No longer in the league')).toBeVisible();
  await expect(button(owner, /허수아비.*Joined/)).toHaveCount(0);
});

test("a division is fixed for a team's managers once it has played, and a curator changes it", async ({
  world,
  phone,
}) => {
  const team = await world.team('강남배구');
  const manager = await phone(team.manager, { path: `/team/${team.id}/edit` });
  await choice(manager, "Men's").click();
  await byId(manager, 'submit').click();
  await expect(shown(manager, 'Saved')).toBeVisible();
  await world.record([team, await world.team('마포배구')]);
  await expect(shown(manager, 'Once a team has a confirmed match')).toBeVisible();
  await expect(manager.getByRole('radio')).toHaveCount(0);

  const curator = await phone(await world.curator(), { path: `/team/${team.id}` });
  await button(curator, 'Curator tools').click();
  await choice(curator, "Women's").click();
  await button(curator, 'Change division').click();
  await expect(shown(manager, "Women's")).toBeVisible();
});
