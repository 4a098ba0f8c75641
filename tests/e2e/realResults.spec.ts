import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { rows } from './support/actions';
import { expect, test } from './support/fixtures';

const dataFile = (name) => resolve('../shared/data', `vleague-${name}.csv`);

test('two imported V-League seasons appear on an open screen as a separate calculation ranks them', async ({
  world,
  phone,
}) => {
  test.skip(!existsSync(dataFile('expected')), 'The V-League files are not kept in this repository');
  const page = await phone(await world.person(), { path: '/rankings' });
  await expect(page.getByText('No teams yet')).toBeVisible();
  execFileSync(
    process.execPath,
    ['dist/volleyrank.mjs', 'import', '--teams', dataFile('teams'), '--matches', dataFile('matches')],
    { env: world.env, stdio: 'pipe' },
  );

  const expected = readFileSync(dataFile('expected'), 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(','));
  await expect(rows(page)).toHaveText(
    expected.map(
      ([rank, name, score, wins, losses]) => new RegExp(`^${rank}\\D.*${name}.*${score}${wins}W ${losses}L$`),
    ),
  );
});
