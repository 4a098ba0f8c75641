import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import Papa from 'papaparse';

import { rows } from './support/actions';
import { expect, test } from './support/fixtures';

const readCsv = (text) => Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;

for (const [prefix, results] of [
  ['vleague', 'two V-League seasons'],
  ['club', 'club matches to 21'],
]) {
  const dataFile = (name) => resolve('../shared/data', `${prefix}-${name}.csv`);

  test(`the command, the API and an open screen rank ${results} as a separate calculation does`, async ({
    world,
    phone,
  }) => {
    test.skip(!existsSync(dataFile('expected')), 'Real results are not kept in this repository');
    const volleyrank = (...args) =>
      execFileSync(process.execPath, ['dist/volleyrank.mjs', ...args], { env: world.env, encoding: 'utf8' });
    const reader = await world.person();
    const page = await phone(reader, { path: '/rankings' });
    await expect(page.getByText('No teams yet')).toBeVisible();
    volleyrank('import', '--teams', dataFile('teams'), '--matches', dataFile('matches'));

    const expected = readCsv(readFileSync(dataFile('expected'), 'utf8'));
    await expect(rows(page)).toHaveText(
      expected.map(
        ({ rank, name, score, wins, losses }) =>
          new RegExp(`^=?${rank}\\D.*${name}${score}\\D*${wins}W ${losses}L`),
      ),
    );
    expect((await reader.get('/rankings')).rows).toMatchObject(expected);
    expect(readCsv(volleyrank('rankings', '--csv'))).toMatchObject(expected);
  });
}
