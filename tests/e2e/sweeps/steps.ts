import { expect } from '@playwright/test';

import { byId } from '../support/actions';

const BUSY = { status: 503, json: { code: 'storage_unavailable', message: 'Busy.' } };

const isWrite = (request) => request.method() !== 'GET' && /\/api\/(?!auth\/)/.test(request.url());

/** How many writes the server has done for the app. The scenes' own calls carry no key. */
export const doneBy = async (world) =>
  (await world.db().selectFrom('idempotencyKeys').select('key').execute()).length;

/** Opens a write's screen and fills it in. `link` records the app's writes, and can spoil its connection. */
export async function openWrite(phone, scene) {
  const link = { writes: [], reads: [], losesReplies: false, hearsNothing: false };

  function relayRead(route) {
    if (link.hearsNothing) return route.fulfill(BUSY);
    // A read is dropped when its page goes.
    const read = route.fetch().then((response) => route.fulfill({ response }));
    link.reads.push(read.catch(() => undefined));
  }

  async function relay(route) {
    const request = route.request();
    if (!isWrite(request)) return relayRead(route);
    const write = { key: request.headers()['idempotency-key'], status: undefined };
    link.writes.push(write);
    // A browser does not show a chosen file to the test, so an upload is made again from its bytes.
    const response = await route.fetch(scene.upload && formFor(request, scene.upload));
    await (link.losesReplies ? route.abort() : route.fulfill({ response }));
    write.message = response.ok() ? undefined : (await response.json()).message;
    write.status = response.status();
  }

  async function prepare(page) {
    await page.route('**/api/**', relay);
    await page.routeWebSocket(/live/, (socket) => {
      const server = socket.connectToServer();
      server.onMessage((message) => link.hearsNothing || socket.send(message));
      server.onClose((code) => link.hearsNothing || socket.close({ code }));
    });
    if (scene.upload) page.on('filechooser', (chooser) => chooser.setFiles(scene.upload));
  }

  const page = await phone(scene.person, { path: scene.path, prepare, serviceWorkers: 'block' });
  await scene.fill?.(page);
  await expect(scene.tap(page)).toBeEnabled();
  // A roster that is still loading would move the button.
  await Promise.all(link.reads);
  return { page, link };
}

/** From here on the screen learns of no change: not from the socket, a new read or one that was under way. */
export async function stopNews(link) {
  link.hearsNothing = true;
  await Promise.all(link.reads);
}

function formFor(request, { buffer }) {
  const boundary = request.headers()['content-type'].split('boundary=')[1];
  const head = `--${boundary}\r\nContent-Disposition: form-data; name="logo"; filename="logo.png"\r\n\r\n`;
  return { postData: Buffer.concat([Buffer.from(head), buffer, Buffer.from(`\r\n--${boundary}--\r\n`)]) };
}

export async function doWrite(page, scene) {
  await scene.tap(page).click();
  if (scene.asks) await byId(page, 'go-ahead').click();
}

/** Waits until the app has had an answer, or lost one, to so many writes. */
export const answers = (link, count) =>
  expect.poll(() => link.writes.filter(({ status }) => status).length).toBeGreaterThanOrEqual(count);

export const expectEnd = (page, { path, endsOn = path }) => expect(page).toHaveURL(endsOn);

/** The typed text is still in a field, or in words on the screen. */
export async function expectKept(page, { typed }) {
  if (!typed) return;
  const everything = () =>
    page.evaluate(() =>
      [
        [...document.querySelectorAll('input, textarea')].map(({ value }) => value),
        document.body.innerText,
      ].join(),
    );
  await expect.poll(everything).toMatch(typed);
}
