import { AxeBuilder } from '@axe-core/playwright';

import { HOUR } from '@/domain/koreaTime';
import { commonWords } from '@/lib/i18n/common';

import { button, byId, goOffline, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { longLeague, smallLeague } from './support/leagues';
import { tournamentFields } from '../support/tournament';

const LOCALES = { ko: 'ko-KR', en: 'en-US' };

/** A curator who manages a team with something on every screen, and the path of each screen that reads data. */
async function busyAccount(world) {
  world.skip(-10 * HOUR);
  await longLeague(world, 20);
  const { mine, suwon, blue } = await smallLeague(world);
  await world.record([mine, suwon], [mine, blue]);
  await world.write(({ db }) => db.updateTable('users').set({ role: 'curator' }).execute());
  const rival = await world.team('이름이 아주 길어서 줄이 넘는 배구단');
  const answered = await world.entered(rival, mine);
  await mine.manager.post(`/results/${answered.id}/confirm`);
  const pending = await world.entered(rival, mine, '25-20 20-25 25-23 23-25 15-13');
  const started = await world.booked(mine, rival, { format: 'bo5' });
  world.skip(4 * HOUR);
  const open = await world.offer(rival, { note: '대관료는 반씩 냅니다' });
  await (await world.person()).post(`/teams/${mine.id}/members`);
  const tournament = await mine.manager.post(
    '/tournaments',
    tournamentFields(world, 2, { rulesText: '# 요강\n- [접수](https://example.com)' }),
  );

  const [{ matchId }] = (await mine.manager.get(`/teams/${suwon.id}/history`)).items.slice(-1);
  await rival.manager.post('/reports', { teamId: suwon.id, reason: '같은 팀끼리만 경기합니다' });

  const readPaths = [
    ...['/', '/rankings', '/matches', '/tournaments', '/me', '/alerts', '/team/find', '/curator/disputes'],
    ...[`/team/${rival.id}`, ...['history', 'edit', 'insights'].map((part) => `/team/${mine.id}/${part}`)],
    ...[`/match/${open.id}`, `/match/${pending.offerId}/result`, `/match/${started.id}/result`],
    ...['', '/correct', '/void'].map((step) => `/match/${matchId}${step}`),
    ...[`/match/${answered.offerId}/players`, `/curator/team/${rival.id}`],
    ...[`/tournament/${tournament.id}`, `/curator/tournament?id=${tournament.id}`],
  ];
  const otherPaths = [
    '/profile',
    '/team/new',
    '/match/new',
    '/match/played',
    `/report?teamId=${rival.id}`,
    '/privacy',
  ];
  return { person: mine.manager, readPaths, otherPaths };
}

async function expectSound(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${page.url()} ${id}: ${html.slice(0, 200)}`),
      ),
    )
    .toEqual([]);
  expect
    .soft(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), page.url())
    .toBe(0);
}

/** Forgets every saved read but the profile, at each load. */
const forgetReads = (page) =>
  page.addInitScript(() =>
    Object.keys(localStorage).forEach((key) => /read:|table:/.test(key) && localStorage.removeItem(key)),
  );

for (const [language, locale] of Object.entries(LOCALES)) {
  const words = commonWords[language];

  test(`every screen passes an accessibility scan at 320 wide, and opens again offline (${language})`, async ({
    world,
    phone,
  }) => {
    test.slow();
    const { person, readPaths, otherPaths } = await busyAccount(world);
    const signedOut = await phone(undefined, { locale, width: 320 });
    await byId(signedOut, 'contact-input').waitFor();
    await expectSound(signedOut);

    const page = await phone(person, { locale, width: 320 });
    for (const path of [...readPaths, ...otherPaths]) {
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      await expectSound(page);
    }
    await page.goto('/rankings?code=11');
    await byId(page, 'scope-picker').click();
    await expectSound(page);

    await goOffline(page);
    for (const path of readPaths) {
      await page.goto(path);
      await expect(shown(page, words.offline)).toBeVisible();
      await expect(shown(page, words.notSavedTitle), path).toBeHidden();
      await expect(page.getByRole('progressbar'), path).toHaveCount(0);
    }
  });

  test(`every screen has a loading, a failed and an unsaved offline state (${language})`, async ({
    world,
    phone,
  }) => {
    test.slow();
    const { person, readPaths } = await busyAccount(world);
    const offline = await phone(person, { locale });
    await goOffline(offline);
    await forgetReads(offline);
    for (const path of readPaths) {
      await offline.goto(path);
      await expect(shown(offline, words.notSavedTitle), path).toBeVisible();
    }

    let answer;
    const page = await phone(person, { locale, serviceWorkers: 'block' });
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await page.goto('about:blank');
    await forgetReads(page);
    await page.routeWebSocket(/live/, () => undefined);
    await page.route('**/api/**', async (route) =>
      route.fulfill(await answer.promise).catch(() => undefined),
    );
    for (const path of readPaths) {
      answer = {};
      answer.promise = new Promise((resolve) => (answer.give = resolve));
      await page.goto(path);
      await expect(page.getByRole('progressbar'), path).toBeVisible();
      answer.give({ status: 500, json: { code: 'internal', message: 'The fault' } });
      await expect(shown(page, words.failedTitle), path).toBeVisible();
      await expect(button(page, words.retry)).toBeVisible();
    }
  });
}
