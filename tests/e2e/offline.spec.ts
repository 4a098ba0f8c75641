import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { HOUR } from '@/domain/koreaTime';

import {
  button,
  byId,
  chooseScope,
  expectListed,
  goOffline,
  goOnline,
  rowOf,
  rows,
  shown,
  storedKeys,
} from './support/actions';
import { expect, test, WEB_ROOT } from './support/fixtures';
import { smallLeague } from './support/leagues';
import { scratchFolder } from '../support/database';

test('acceptance check 9: offline, Rankings shows the saved list with "last updated", and Book is disabled', async ({
  world,
  phone,
}) => {
  const { mine } = await smallLeague(world);
  await world.offer(await world.team('상대팀'));
  const page = await phone(mine.manager);
  await expect(byId(page, 'offer-row')).toBeVisible();
  await goOffline(page);

  await page.goto('/rankings');
  await expect(rows(page)).toHaveCount(6);
  await expect(byId(page, 'last-updated')).toHaveText(/^Last updated .*\d\d:\d\d$/);
  await chooseScope(page, 'Seoul', 'Mapo-gu');
  await expectListed(page, ['Rank 1, 마포클럽']);
  await rowOf(page, '마포클럽').click();
  await expect(byId(page, 'forecast')).toBeVisible();

  await page.goto('/');
  await byId(page, 'offer-row').click();
  await expect(button(page, 'Book')).toBeDisabled();
  await goOnline(page);
  await expect(button(page, 'Book')).toBeEnabled();
});

test('the saved table shows before the server answers, and its answer moves "last updated" on', async ({
  world,
  phone,
}) => {
  const { mine } = await smallLeague(world);
  const page = await phone(mine.manager, { path: '/rankings' });
  await goOffline(page);
  const before = await byId(page, 'last-updated').textContent();

  const held = [];
  await page.goto('about:blank');
  await page.routeWebSocket(/live/, () => undefined);
  await page.route('**/api/**', (route) => held.push(route));
  await page.context().setOffline(false);
  await page.clock.setSystemTime(Date.now() + HOUR);
  await page.goto('/rankings');
  await expect(rows(page)).toHaveCount(5);
  await expect(byId(page, 'last-updated')).toContainText(before.slice(-5));

  const reply = page.waitForResponse('**/rankings/table?*');
  await expect.poll(() => held.some((route) => route.request().url().includes('/table?'))).toBe(true);
  for (const route of held) await route.continue();
  expect((await reply).status()).toBe(200);
  await expect(byId(page, 'last-updated')).not.toContainText(before.slice(-5));
});

test('a damaged table counts as none, which is said, and is fetched again', async ({ world, phone }) => {
  const { mine } = await smallLeague(world);
  const page = await phone(mine.manager);
  await goOffline(page);
  await page.evaluate(() => {
    for (const [key, value] of Object.entries(localStorage)) {
      if (/chunk|read:/.test(key)) localStorage.setItem(key, value.slice(0, -5));
    }
  });

  await page.goto('/rankings');
  await expect(shown(page, 'Not saved on this device yet')).toBeVisible();
  await expect(shown(page, /No teams/)).toBeHidden();
  await goOnline(page);
  await expect(rows(page)).toHaveCount(5);
});

test('a full store keeps the last good table, and the app goes on', async ({ world, phone }) => {
  const { mine, suwon } = await smallLeague(world);
  const page = await phone(mine.manager, { path: '/rankings' });
  await goOffline(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await world.record([mine, suwon]);
  await goOnline(page);
  await expect(rowOf(page, '강남배구')).toContainText('1002');
  await expect.poll(async () => (await storedKeys(page)).join()).not.toContain('read:');

  await goOffline(page);
  await page.reload();
  await expect(rowOf(page, '강남배구')).toContainText('980');
});

test.describe('a new release', () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    webRoot: async ({}, provide) => {
      const folder = scratchFolder();
      // Without the compressed copies, which would be served in place of an edited file.
      cpSync(WEB_ROOT, folder.path, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
      await provide(folder.path);
      folder.remove();
    },
  });

  test('replaces the one kept for offline', async ({ world, phone, webRoot }) => {
    const page = await phone(await world.person());
    await goOffline(page);
    const edit = (file, from, to) =>
      writeFileSync(join(webRoot, file), readFileSync(join(webRoot, file), 'utf8').replace(from, to));
    edit('index.html', '<body>', '<body data-release="next">');
    edit('service-worker.js', /"id":"\w+"/, '"id":"next"');

    await page.context().setOffline(false);
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  });
});
