import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';

import sharp from 'sharp';

import { HOUR } from '@/domain/koreaTime';

import {
  button,
  byId,
  doubleTap,
  endSessions,
  field,
  holdCalls,
  SERVER_FAULT,
  shown,
  typeSets,
} from './support/actions';
import { expect, signIn, test } from './support/fixtures';

test.describe('a link', () => {
  test('opens its page after sign-in and Profile Setup, through a reload, and only once', async ({
    world,
    phone,
  }) => {
    const team = await world.team('링크팀');
    const page = await phone(undefined, { path: `/team/${team.id}` });
    await expect(page).toHaveURL('/sign-in');
    await page.reload();
    await signIn(page, world, 'newcomer@example.com');
    await field(page, 'Nickname').fill('새사람');
    await field(page, 'Province').selectOption('36');
    await byId(page, 'submit').click();

    await expect(page).toHaveURL(`/team/${team.id}`);
    await expect(button(page, 'Request to join')).toBeVisible();
    await button(page, 'Back').click();
    await page.getByTestId('tab-me').click();
    await button(page, 'Sign out').click();
    await signIn(page, world, team.manager.contact);
    await expect(byId(page, 'rank-card')).toBeVisible();
    await expect(page).toHaveURL('/');
  });

  test('keeps its query, and outlasts a session that had lapsed', async ({ world, phone }) => {
    const { manager } = await world.team('링크팀');
    const page = await phone(manager);
    await page.goto('about:blank');
    await endSessions(world, manager);
    await page.goto('/rankings?code=11680');
    await signIn(page, world, manager.contact);
    await expect(page).toHaveURL('/rankings?code=11680');
    await expect(byId(page, 'ranking-row')).toHaveCount(1);
  });

  test('to the privacy page needs no account, and leads back to Sign-in', async ({ phone }) => {
    const page = await phone(undefined, { path: '/privacy' });
    await button(page, 'Back').click();
    await expect(byId(page, 'contact-input')).toBeVisible();
  });

  test('to any other page needs an account', async ({ phone }) => {
    const page = await phone(undefined);
    const files = readdirSync('app', { recursive: true }).filter((file) =>
      /^[^+]*\/?(?<!_layout)\.tsx$/.test(file),
    );
    for (const file of files.filter((name) => name !== 'privacy.tsx')) {
      await page.goto(`/${file.replace(/\(\w+\)\/|(index)?\.tsx$/g, '').replace('[id]', 'some')}`);
      await expect(byId(page, 'contact-input'), file).toBeVisible();
    }
  });

  test('to something that is gone says so', async ({ world, phone }) => {
    const team = await world.team('없어진팀');
    await team.manager.delete(`/teams/${team.id}`);
    const page = await phone(await world.person());
    for (const path of [`/team/${team.id}`, '/match/none', '/tournament/none', '/tournament/깨진 링크']) {
      await page.goto(path);
      await expect(shown(page, 'This is no longer here'), path).toBeVisible();
    }
  });
});

test('a question is taken away when the session ends', async ({ world, phone }) => {
  const person = await world.person();
  const page = await phone(person, { path: '/me' });
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await endSessions(world, person);
  await expect(byId(page, 'contact-input')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('quick taps that are meant all count', async ({ world, phone }) => {
  const page = await phone((await world.team('에이팀')).manager, { path: '/match/new' });
  await button(page, /^Date:/).click();
  const month = page.getByRole('dialog').locator('[aria-live]');
  const first = await month.textContent();
  await doubleTap(button(page, 'Next month'));
  await button(page, 'Previous month').click();
  await expect(month).not.toHaveText(first);
  await button(page, 'Previous month').click();
  await expect(month).toHaveText(first);
});

test('the reason for a refused score is scrolled into view, each time', async ({ world, phone }) => {
  const [host, guest] = [await world.team('에이팀'), await world.team('비팀')];
  for (let count = 0; count < 15; count += 1) await world.join(host, await world.person());
  world.skip(-4 * HOUR);
  const offer = await world.booked(host, guest);
  world.skip(4 * HOUR);
  const page = await phone(host.manager, { path: `/match/${offer.id}/result` });
  await expect(page.getByRole('checkbox')).toHaveCount(16);
  await typeSets(page, '25-24 25-20');
  for (let tries = 0; tries < 2; tries += 1) {
    await byId(page, 'submit').click();
    await expect(page.getByRole('alert').filter({ hasText: /margin/ })).toBeInViewport({ ratio: 1 });
  }
});

for (const [way, goBack] of [
  ['the arrow', (page) => button(page, 'Back').click()],
  ["the browser's button", (page) => page.evaluate(() => history.back())],
]) {
  test(`Back by ${way} during a slow save waits for it, and stays if it fails`, async ({ world, phone }) => {
    const person = await world.person();
    const page = await phone(person);
    await page.getByTestId('tab-me').click();
    await button(page, /Edit profile/).click();
    const saves = await holdCalls(page, '**/api/me', 'PATCH');
    await field(page, 'Nickname').fill('느린손');

    await byId(page, 'submit').click();
    const failing = await saves.next();
    await goBack(page);
    await expect(byId(page, 'toast')).toContainText('Still saving');
    await failing.fulfill(SERVER_FAULT);
    await expect(shown(page, SERVER_FAULT.json.message)).toBeVisible();
    await expect(field(page, 'Nickname')).toHaveValue('느린손');

    await byId(page, 'submit').click();
    const working = await saves.next();
    await goBack(page);
    await working.continue();
    await expect(field(page, 'Nickname')).toBeHidden();
    await expect(shown(page, '느린손')).toBeVisible();
    await expect(page).toHaveURL('/me');
  });

  test(`Back by ${way} asks before typed text is dropped`, async ({ world, phone }) => {
    const page = await phone(await world.person());
    await button(page, 'Create a team').click();
    await field(page, 'Team name').fill('쓰다 만 팀');
    await goBack(page);
    await button(page, 'Go back').click();
    await expect(field(page, 'Team name')).toHaveValue('쓰다 만 팀');
    await expect(page).toHaveURL('/team/new');

    await goBack(page);
    await byId(page, 'go-ahead').click();
    await expect(button(page, 'Create a team')).toBeVisible();
    await expect(page).toHaveURL('/');
  });
}

test('a 3.6 MB logo goes up at 1.5 Mbit/s, which takes longer than any other call may', async ({
  world,
  phone,
}) => {
  const team = await world.team('에이팀');
  const page = await phone(team.manager, { path: `/team/${team.id}/edit`, serviceWorkers: 'block' });
  const noise = sharp(randomBytes(1100 * 1100 * 3), { raw: { width: 1100, height: 1100, channels: 3 } });
  const photo = { name: 'logo.png', mimeType: 'image/png', buffer: await noise.png().toBuffer() };
  page.on('filechooser', (chooser) => chooser.setFiles(photo));
  await button(page, 'Change logo').waitFor();
  const devTools = await page.context().newCDPSession(page);
  const link = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 1_500_000 / 8 };
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', link);

  await button(page, 'Change logo').click();
  await expect(button(page, 'Remove logo')).toBeVisible({ timeout: 60_000 });
});
