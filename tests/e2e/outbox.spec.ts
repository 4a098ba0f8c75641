import { addDays, HOUR, koreaDay } from '@/domain/koreaTime';

import {
  button,
  byId,
  choice,
  field,
  goOffline,
  goOnline,
  pickDay,
  shown,
  storedKeys,
  typeSets,
} from './support/actions';
import { expect, signIn, test } from './support/fixtures';

const waiting = (page) => shown(page, /· Will send when online/);
const venues = async (world) =>
  (await world.db().selectFrom('offers').select('venue').orderBy('createdAt').execute()).map(
    ({ venue }) => venue,
  );

async function postOffer(page, world, venue) {
  await button(page, 'New offer').click();
  await pickDay(page, 'Date', addDays(koreaDay(world.now()), 2));
  await field(page, 'Venue').fill(venue);
  await button(page, 'Post offer').click();
}

async function offlineOnMatches(world, phone, team) {
  const page = await phone(team.manager, { path: '/matches' });
  await goOffline(page);
  await postOffer(page, world, '첫 체육관');
  await expect(byId(page, 'toast')).toContainText('Will send when online');
  return page;
}

test("a queued offer's reply is lost, and the app restarts and reconnects twice: one offer", async ({
  world,
  phone,
}) => {
  const page = await offlineOnMatches(world, phone, await world.team('에이팀'));
  let lost = 0;
  await page.route('**/api/offers', async (route) => {
    await route.fetch();
    lost += 1;
    await route.abort();
  });
  await page.context().setOffline(false);
  for (let restarts = 0; restarts < 2; restarts += 1) {
    const before = lost;
    await page.reload();
    await expect.poll(() => lost).toBeGreaterThan(before);
    await expect(waiting(page)).toHaveCount(1);
  }

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(byId(page, 'offer-row')).toHaveCount(1);
  await expect(waiting(page)).toHaveCount(0);
  expect(await venues(world)).toEqual(['첫 체육관']);
});

test('a result is entered with no signal; queued writes go in order, and a refused one is shown and dropped', async ({
  world,
  phone,
}) => {
  const [host, guest] = [await world.team('에이팀'), await world.team('비팀')];
  world.skip(-4 * HOUR);
  const offer = await world.booked(host, guest, { venue: '지난 경기' });
  world.skip(4 * HOUR);
  const page = await offlineOnMatches(world, phone, host);

  await choice(page, 'Our matches').click();
  await byId(page, 'offer-row').click();
  await button(page, 'Enter result').click();
  await typeSets(page, '25-20 25-20');
  await button(page, 'Send result').click();
  await expect(waiting(page)).toHaveCount(1);
  await page.goto('/matches');
  await postOffer(page, world, '둘째 체육관');
  await expect(waiting(page)).toHaveCount(3);

  await guest.manager.post(`/offers/${offer.id}/result`, {
    teamId: guest.id,
    sets: [
      { host: 25, guest: 0 },
      { host: 25, guest: 0 },
    ],
  });
  await goOnline(page);
  await expect(shown(page, 'The result was not sent: The other team has entered a result.')).toBeVisible();
  await expect(waiting(page)).toHaveCount(0);
  expect(await venues(world)).toEqual(['지난 경기', '첫 체육관', '둘째 체육관']);
});

test('after a 401 the queue waits for its own account', async ({ world, phone }) => {
  const team = await world.team('에이팀');
  const page = await offlineOnMatches(world, phone, team);
  await world.write(async (tx) => {
    await tx.db.deleteFrom('sessions').execute();
    tx.announce({ kind: 'sessions', userId: team.manager.id });
  });
  await page.context().setOffline(false);

  await signIn(page, world, (await world.person()).contact);
  await page.getByTestId('tab-me').click();
  await button(page, 'Sign out').click();
  expect(await venues(world)).toEqual([]);
  await signIn(page, world, team.manager.contact);
  await expect.poll(() => venues(world)).toEqual(['첫 체육관']);
});

test('signing out asks before it discards the queue', async ({ world, phone }) => {
  const page = await offlineOnMatches(world, phone, await world.team('에이팀'));
  await page.getByTestId('tab-me').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'Sign out with unsent changes?')).toBeVisible();
  await byId(page, 'go-ahead').click();
  await expect.poll(async () => (await storedKeys(page)).join()).not.toContain('outbox');
});

test('a call that hangs gives a toast after 15 seconds, and keeps what was typed', async ({
  world,
  phone,
}) => {
  const page = await phone(await world.person(), { path: '/team/new' });
  await page.route('**/api/teams', () => undefined);
  await field(page, 'Team name').fill('느린팀');
  await byId(page, 'submit').click();
  await expect(byId(page, 'toast')).toContainText('The server took too long', { timeout: 30_000 });
  await expect(field(page, 'Team name')).toHaveValue('느린팀');
});
