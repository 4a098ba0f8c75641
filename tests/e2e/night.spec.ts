import { bundleAppCode, loadAppCode } from '@/bench/night/appCode';
import { startPhone } from '@/bench/night/phone';

import { expect, test } from './support/fixtures';
import { smallLeague } from './support/leagues';
import { scratchFolder } from '../support/database';

/* The night benchmark's phones run the app's account code, but not its screens. This holds them to those. */

const SCREENS = { home: '/', board: '/matches', rankings: '/rankings' };

const withoutVersion = (path) => path.replace(/&since=\d+/, '');
const essenceOf = ({ topics, board, showsRankings }) => ({
  topics: [...topics].sort(),
  board,
  showsRankings,
});

for (const isManager of [true, false]) {
  test(`a benchmark phone asks for what a ${isManager ? 'manager' : 'player'}'s app does on each screen, once each`, async ({
    world,
    phone,
  }) => {
    const { mine } = await smallLeague(world);
    const user = isManager ? mine.manager : await world.person();
    if (!isManager) await world.join(mine, user);
    const folder = scratchFolder();
    await bundleAppCode('.', folder.path);
    const code = loadAppCode(folder.path);
    folder.remove();

    const page = await phone(user);
    await page.getByTestId('rank-card').waitFor();
    let app;
    page.on('request', (request) => {
      const [, path] = request.url().split('/api');
      if (path) app?.paths.push(withoutVersion(path));
    });
    page.on('websocket', (socket) => {
      const own = app;
      own?.paths.push('/live');
      socket.on('framesent', ({ payload }) => {
        if (own && payload.startsWith('{"topics"')) own.watch = essenceOf(JSON.parse(payload));
      });
    });

    for (const [screen, path] of Object.entries(SCREENS)) {
      const paths = [];
      const { account, loaded } = await startPhone(code, {
        url: world.url(),
        person: { userId: user.id, token: user.token, teamId: mine.id, isManager },
        screen,
        device: { store: new Map() },
        meter: { requested: (asked) => paths.push(withoutVersion(asked)), received() {}, answered() {} },
      });
      await loaded;
      await expect.poll(() => account.watches.isSettled && account.fetches.underWay.size === 0).toBe(true);
      const watch = essenceOf(account.watches.current());
      await account.close();

      await page.goto('about:blank');
      app = { paths: [] };
      await page.goto(path);
      await expect
        .poll(() => ({ ...app, paths: [...app.paths].sort() }))
        .toEqual({ paths: paths.sort(), watch });
    }
  });
}
