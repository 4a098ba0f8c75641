import { HOUR, koreaDay } from '@/domain/koreaTime';
import { setsToText } from '@/domain/sets';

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
import { expect, test } from './support/fixtures';
import { enter } from '../support/steps';
import { SWEEP } from '../support/world';

const LOSS = '25-20 20-25 10-15';

/** A match that began an hour ago by the real clock, which the phones go by. */
async function played(world) {
  const [host, guest] = [await world.team('에이팀'), await world.team('비팀')];
  world.skip(-4 * HOUR);
  const { id } = await world.booked(host, guest);
  world.skip(4 * HOUR);
  const stored = () => host.manager.get(`/offers/${id}`);
  const storedSets = async () => setsToText((await stored()).result?.sets ?? []);
  return { host, guest, id, stored, storedSets };
}

const box = (page, nickname) => page.getByRole('checkbox', { name: new RegExp(nickname) });

async function untilKept(page, path) {
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringContaining(path));
}

test("a result typed offline does not replace a co-manager's, and reopens with its sets", async ({
  world,
  phone,
}) => {
  const { host, id, storedSets } = await played(world);
  const page = await phone(host.manager, { path: `/match/${id}` });
  await button(page, 'Enter result').click();
  await goOffline(page);
  await typeSets(page, SWEEP);
  await button(page, 'Send result').click();
  await enter(host, id, LOSS);
  await goOnline(page);

  await expect(byId(page, 'unsent-write')).toContainText(`another result meanwhile: ${LOSS}`);
  expect(await storedSets()).toBe(LOSS);
  await button(page, 'Edit').click();
  await expect(byId(page, 'set-2-host')).toHaveValue('25');
  await expect(byId(page, 'theirs')).toContainText(LOSS);
  await button(page, 'Send result').click();
  await expect.poll(storedSets).toBe(SWEEP);
  await expect(byId(page, 'unsent-write')).toBeHidden();
});

test("an open form is told of a co-manager's result, and replaces it only on a second Send", async ({
  world,
  phone,
}) => {
  const { host, id, storedSets } = await played(world);
  const page = await phone(host.manager, { path: `/match/${id}/result` });
  await typeSets(page, SWEEP);
  await enter(host, id, LOSS);
  await expect(byId(page, 'theirs')).toContainText(LOSS);

  await button(page, 'Send result').click();
  await expect(shown(page, 'Your team has sent another result meanwhile')).toBeVisible();
  expect(await storedSets()).toBe(LOSS);
  await button(page, 'Send result').click();
  await expect.poll(storedSets).toBe(SWEEP);
});

test("typed sets outlast the other side's result, whose figures change only when asked", async ({
  world,
  phone,
}) => {
  const { host, guest, id, stored } = await played(world);
  const page = await phone(guest.manager, { path: `/match/${id}/result` });
  await typeSets(page, LOSS);
  await page.getByRole('checkbox').click();
  await enter(host, id, SWEEP);
  await expect(byId(page, 'typed-sets')).toContainText(LOSS);
  await expect(byId(page, 'scoreboard')).toContainText('2:0');

  await enter(host, id, LOSS);
  await expect(shown(page, '에이팀 has corrected this result')).toBeVisible();
  await expect(byId(page, 'scoreboard')).toContainText('2:0');
  await expect(button(page, 'Confirm')).toBeHidden();
  await button(page, 'Show the new figures').click();
  await expect(byId(page, 'scoreboard')).toContainText('1:2');
  await button(page, 'Confirm').click();
  await expect
    .poll(stored)
    .toMatchObject({ status: 'confirmed', appearances: [{ userId: guest.manager.id }] });
});

test("a second team's result is corrected offline, and the players who are not known stay listed", async ({
  world,
  phone,
}) => {
  const { host, id, stored } = await played(world);
  const manager = await world.person();
  await world.join(await world.team('첫째팀'), manager);
  await world.join(host, manager, 'manager');
  await world.join(host, await world.person({ nickname: '새선수' }));
  await enter(host, id, SWEEP, { playerIds: [host.manager.id, manager.id] });

  const page = await phone(manager, { path: '/matches' });
  await untilKept(page, `/teams/${host.id}/offers`);
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringMatching(`/teams/${host.id}$`));
  await goOffline(page);
  await choice(page, 'Our matches').click();
  await choice(page, '에이팀').click();
  await byId(page, 'offer-row').click();
  await button(page, 'Correct result').click();
  await expect(shown(page, 'They stay listed')).toBeVisible();
  await box(page, '새선수').click();
  await button(page, 'Send result').click();
  await goOnline(page);
  await expect.poll(async () => (await stored()).appearances.length).toBe(3);
});

test('with 13 players listed, the reason for a refused score comes into view', async ({ world, phone }) => {
  const { host, id } = await played(world);
  for (let count = 0; count < 12; count += 1) await world.join(host, await world.person());
  const page = await phone(host.manager, { path: `/match/${id}/result` });
  await typeSets(page, '25-24 25-20');
  await expect(page.getByRole('checkbox')).toHaveCount(13);
  await button(page, 'Send result').click();
  await expect(shown(page, 'A set must be won by a 2-point margin.')).toBeInViewport();
});

test('a team lists its players after a result has confirmed itself', async ({ world, phone }) => {
  const { host, guest, id } = await played(world);
  await enter(host, id);
  await world.pass(72 * HOUR);
  const page = await phone(guest.manager, { path: `/match/${id}` });
  await button(page, 'List our players').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Save players').click();
  await expect.poll(async () => (await guest.manager.get('/me/matches')).items).toHaveLength(1);
});

test('a match arranged elsewhere is recorded, and counts when the other captain confirms it', async ({
  world,
  phone,
}) => {
  const [host, guest] = [await world.team('에이팀'), await world.team('비팀')];
  const page = await phone(host.manager, { path: '/matches' });
  await choice(page, 'Our matches').click();
  await button(page, /Record a played match/).click();
  await field(page, 'Search by team name').fill('비');
  await button(page, /비팀/).click();
  await pickDay(page, 'Date', koreaDay(world.now()));
  await field(page, 'Set length').selectOption({ label: 'All sets to 21' });
  await typeSets(page, '21-15 19-21 21-18');
  await button(page, 'Send result').click();
  await expect(byId(page, 'offer-row')).toContainText('Arranged elsewhere');

  const other = await phone(guest.manager);
  await byId(other, 'offer-row').click();
  await expect(shown(other, /It counts only if the other team/)).toBeVisible();
  await button(other, 'Confirm or dispute').click();
  await button(other, 'Confirm').click();
  await expect(byId(other, 'scoreboard')).toHaveText(/^Confirmed.*1017 pts.*983 pts/);
});
