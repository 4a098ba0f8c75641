import { expect } from '@playwright/test';

import { addDays, koreaDay } from '@/domain/koreaTime';

/* Screens behind the front one stay in the page, so everything here looks only at what is visible. */

export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const byId = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const choice = (page, name) => page.getByRole('radio', { name, exact: true }).last();

export const rows = (page) => byId(page, 'ranking-row');
export const rowOf = (page, name) => rows(page).filter({ has: page.getByText(name, { exact: true }) });

/** The start of each drawn row's sentence: `Rank 1, 강남배구`. */
export const listed = (page) =>
  rows(page).evaluateAll((elements) =>
    elements.map((row) => row.ariaLabel.split(', ').slice(0, 2).join(', ')),
  );

export const expectListed = (page, expected) => expect.poll(() => listed(page)).toEqual(expected);

export const scrollList = (page, top) =>
  byId(page, 'long-list').evaluate((list, y) => (list.scrollTop = y), top);

export async function chooseScope(page, province, district = `All of ${province}`) {
  await byId(page, 'scope-picker').click();
  await choice(page, province).click();
  await choice(page, district).click();
}

export async function pickDay(page, label, day) {
  await button(page, new RegExp(`^${label}:`)).click();
  const calendar = page.getByRole('dialog');
  await calendar.getByRole('radio').first().waitFor();
  while (!(await calendar.getByTestId(`day-${day}`).isVisible()))
    await button(calendar, 'Next month').click();
  await calendar.getByTestId(`day-${day}`).click();
}

export async function typeSets(page, text) {
  for (const [index, set] of text.split(' ').entries()) {
    const [host, guest] = set.split('-');
    await byId(page, `set-${index + 1}-host`).fill(host);
    await byId(page, `set-${index + 1}-guest`).fill(guest);
  }
}

export const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

/** Cuts the network, once the table is saved and the app itself is kept for offline. */
export async function goOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringContaining('table:head'));
  await cutLink(page);
}

/** Cuts the network under a page that will not be loaded again until it is back. */
export async function cutLink(page) {
  await page.context().setOffline(true);
  await expect(page.getByTestId('offline-strip')).toBeVisible();
}

export async function goOnline(page) {
  await page.context().setOffline(false);
  await expect(page.getByTestId('offline-strip')).toBeHidden();
}

/** Taps twice on one spot, 220 ms apart, whatever is there by the second time. */
export async function doubleTap(target) {
  await target.waitFor();
  const page = target.page();
  // The second tap is timed inside the page, so that a busy machine cannot turn it into a deliberate one.
  await page.evaluate(() => {
    window.secondTap = new Promise((resolve) => {
      const tap = ({ clientX, clientY }) => {
        const element = document.elementFromPoint(clientX, clientY);
        const at = { bubbles: true, cancelable: true, clientX, clientY };
        for (const type of ['mousedown', 'mouseup', 'click']) element.dispatchEvent(new MouseEvent(type, at));
        resolve();
      };
      window.addEventListener('click', (first) => setTimeout(tap, 220, first), { once: true, capture: true });
    });
  });
  await target.click();
  await page.evaluate(() => window.secondTap);
}

/** Ends every session of a person on the server, as 90 days of absence would. */
export const endSessions = (world, person) =>
  world.write(async (tx) => {
    await tx.db.deleteFrom('sessions').where('userId', '=', person.id).execute();
    tx.announce({ kind: 'sessions', userId: person.id });
  });

/** Holds the page's calls to a URL. `next()` gives each one's route, to continue, abort or answer. */
export async function holdCalls(page, url, method = 'POST') {
  const routes = [];
  await page.route(url, (route) =>
    route.request().method() === method ? routes.push(route) : route.fallback(),
  );
  return {
    async next() {
      await expect.poll(() => routes.length).toBeGreaterThan(0);
      return routes.shift();
    },
  };
}

export const SERVER_FAULT = { status: 500, json: { code: 'internal', message: 'The server has a fault.' } };

export async function postOffer(page, world, venue) {
  await button(page, 'New offer').click();
  await pickDay(page, 'Date', addDays(koreaDay(world.now()), 2));
  await field(page, 'Venue').fill(venue);
  await button(page, 'Post offer').click();
}
