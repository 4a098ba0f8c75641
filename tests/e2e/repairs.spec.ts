import { DAY } from '@/domain/koreaTime';

import { button, byId, field, goOffline, goOnline, rowOf, shown, typeSets } from './support/actions';
import { expect, test } from './support/fixtures';
import { SWEEP } from '../support/world';

test('a curator sees what a correction will do, and open screens and offline phones then catch up', async ({
  world,
  phone,
}) => {
  const [garam, narae, daon] = await world.bareTeams(['가람', '나래', '다온']);
  await world.record(
    [garam, narae, SWEEP, world.now() - 30 * DAY],
    [daon, garam, SWEEP, world.now() - 20 * DAY],
  );
  const history = await phone(await world.person(), { path: `/team/${daon.id}/history` });
  await expect(byId(history, 'ledger-row')).toContainText('+21');
  const offline = await phone(await world.person(), { path: '/rankings' });
  await goOffline(offline);

  const curator = await phone(await world.curator(), { path: `/team/${narae.id}` });
  await byId(curator, 'ledger-row').click();
  await button(curator, 'Correct the result').click();
  await typeSets(curator, '20-25 20-25');
  await field(curator, 'Reason').fill('기록지가 뒤바뀜');
  await expect(byId(curator, 'repair-preview')).toContainText(
    /가람.*999 → 961.*나래.*980 → 1020.*3 teams will end on a different score/,
  );
  await byId(curator, 'submit').click();

  await expect(byId(curator, 'repair')).toContainText(/Corrected.*가람 25.20 25.20 나래.*기록지가 뒤바뀜/);
  await expect(byId(history, 'adjustment-row')).toContainText(/가람 vs 나래.*기록지가 뒤바뀜.*−2/);
  await expect(byId(history, 'ledger-row')).toContainText('+19');
  await expect(rowOf(offline, '나래')).toContainText('980');
  await goOnline(offline);
  await expect(rowOf(offline, '나래')).toContainText('1020');

  await button(curator, 'Void this match').click();
  await field(curator, 'Reason').fill('부정 선수');
  await expect(byId(curator, 'repair-preview')).toContainText('1020 → 1000');
  await byId(curator, 'submit').click();
  await expect(shown(curator, 'which does not count')).toBeVisible();
  await expect(rowOf(offline, '다온')).toContainText('1020');
});
