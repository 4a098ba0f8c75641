import { DAY, HOUR } from '@/domain/koreaTime';

import {
  button,
  byId,
  choice,
  cutLink,
  endSessions,
  field,
  goOnline,
  holdCalls,
  postOffer,
  SERVER_FAULT,
  shown,
  storedKeys,
  typeSets,
} from './support/actions';
import { expect, signIn, test } from './support/fixtures';

const waiting = (page) => byId(page, 'unsent-write');
const venues = async (world) =>
  (await world.db().selectFrom('offers').select('venue').orderBy('createdAt').execute()).map(
    ({ venue }) => venue,
  );

async function offlineOnMatches(world, phone, team) {
  const page = await phone(team.manager, { path: '/matches', serviceWorkers: 'block' });
  await expect.poll(async () => (await storedKeys(page)).join()).toContain(`read:/teams/${team.id}/offers`);
  await cutLink(page);
  await postOffer(page, world, '첫 체육관');
  await expect(byId(page, 'toast')).toContainText('Will send when online');
  await expect(page).toHaveURL('/matches');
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

test('a result is entered with no signal; queued writes go in order, and a refused one stays until it is dismissed', async ({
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
  await button(page, 'Back').click();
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
  await expect(waiting(page)).toHaveCount(1);
  expect(await venues(world)).toEqual(['지난 경기', '첫 체육관', '둘째 체육관']);

  await page.reload();
  await expect(waiting(page)).toContainText(
    /Not accepted.*25-20, 25-20.*The other team has entered a result/,
  );
  await button(page, 'Dismiss').click();
  await byId(page, 'go-ahead').click();
  await expect(waiting(page)).toHaveCount(0);
});

test('a refused offer opens in its form with what was typed, and its edit takes its place', async ({
  world,
  phone,
}) => {
  const page = await offlineOnMatches(world, phone, await world.team('에이팀'));
  world.skip(3 * DAY);
  await goOnline(page);
  await expect(byId(page, 'toast')).toContainText('was not sent');
  await button(waiting(page), 'Edit').click();
  await expect(field(page, 'Venue')).toHaveValue('첫 체육관');

  world.skip(-3 * DAY);
  await byId(page, 'submit').click();
  await expect(byId(page, 'offer-row')).toContainText('첫 체육관');
  await expect(waiting(page)).toHaveCount(0);
});

test('a waiting write is withdrawn, and is never sent', async ({ world, phone }) => {
  const page = await offlineOnMatches(world, phone, await world.team('에이팀'));
  await postOffer(page, world, '둘째 체육관');
  await expect(waiting(page)).toHaveCount(2);
  await button(waiting(page).first(), 'Withdraw').click();
  await expect(shown(page, 'It will not be sent')).toBeVisible();
  await byId(page, 'go-ahead').click();
  await goOnline(page);
  await expect(waiting(page)).toHaveCount(0);
  expect(await venues(world)).toEqual(['둘째 체육관']);
});

test('a write that meets a lasting fault says so, and holds up no other', async ({ world, phone }) => {
  const page = await phone((await world.team('에이팀')).manager, { path: '/matches' });
  await page.route('**/api/offers', (route) =>
    route.request().postData().includes('고장') ? route.fulfill(SERVER_FAULT) : route.fallback(),
  );
  await postOffer(page, world, '고장 난 체육관');
  await expect(byId(page, 'toast')).toContainText(SERVER_FAULT.json.message);
  await postOffer(page, world, '둘째 체육관');
  await expect.poll(() => venues(world)).toEqual(['둘째 체육관']);
  await expect(waiting(page)).toContainText(`${SERVER_FAULT.json.message} It is kept`);
});

test('on a network that hangs, a write is kept, and is sent once when the network answers', async ({
  world,
  phone,
}) => {
  const page = await phone((await world.team('에이팀')).manager, { path: '/matches' });
  const calls = await holdCalls(page, '**/api/offers');
  await postOffer(page, world, '첫 체육관');
  // It arrives, and its reply never does.
  await (await calls.next()).fetch();
  await expect(waiting(page)).toHaveCount(1, { timeout: 30_000 });
  await (await calls.next()).continue();
  await expect(waiting(page)).toHaveCount(0);
  expect(await venues(world)).toEqual(['첫 체육관']);
});

test('a session that ends during a send keeps the write, and says when it will go', async ({
  world,
  phone,
}) => {
  const { manager } = await world.team('에이팀');
  const page = await phone(manager, { path: '/matches' });
  const calls = await holdCalls(page, '**/api/offers');
  await postOffer(page, world, '첫 체육관');
  const call = await calls.next();
  await endSessions(world, manager);
  await call.continue();
  await expect(byId(page, 'toast')).toContainText('when you sign in again');

  await signIn(page, world, manager.contact);
  await (await calls.next()).continue();
  await expect.poll(() => venues(world)).toEqual(['첫 체육관']);
});

test('after a 401 the queue waits for its own account', async ({ world, phone }) => {
  const team = await world.team('에이팀');
  const page = await offlineOnMatches(world, phone, team);
  await endSessions(world, team.manager);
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
