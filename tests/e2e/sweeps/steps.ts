import { expect } from '@playwright/test';

import { byId } from '../support/actions';

const isWrite = (request) => request.method() !== 'GET' && /\/api\/(?!auth\/)/.test(request.url());

/** How many writes the server has done for the app. The scenes' own calls carry no key. */
export const doneBy = async (world) =>
  (await world.db().selectFrom('idempotencyKeys').select('key').execute()).length;

/** Opens a write's screen and fills it in. `link` records the app's writes, and can spoil its connection. */
export async function openWrite(phone, scene) {
  const link = { writes: [], losesReplies: false, isDeaf: false, failsReads: false };

  async function relay(route) {
    const request = route.request();
    if (!isWrite(request)) {
      const busy = { status: 503, json: { code: 'storage_unavailable', message: 'Busy.' } };
      return link.failsReads ? route.fulfill(busy) : route.fallback();
    }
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
      server.onMessage((message) => link.isDeaf || socket.send(message));
      server.onClose((code) => link.isDeaf || socket.close({ code }));
    });
    if (scene.upload) page.on('filechooser', (chooser) => chooser.setFiles(scene.upload));
  }

  const page = await phone(scene.person, { path: scene.path, prepare, serviceWorkers: 'block' });
  await scene.fill?.(page);
  await expect(scene.tap(page)).toBeEnabled();
  return { page, link };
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
