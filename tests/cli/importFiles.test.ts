import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

import { TEAMS_LAYOUT } from '@/server/import/teamsFile';
import { MAX_MEGABYTES } from '@/server/import/textFile';

import { csv, FIRST_MATCH, MATCHES, matchesOf, TABLE, TEAMS, teamsOf } from './samples';
import { failsWith, openTerminal } from '../support/command';

const eachLine = (change) => (text) => csv(...text.trim().split('\n').map(change));
const inKorean = (text) =>
  text
    .replace('name,province,district', '팀명,시·도,시/군/구')
    .replace('date,host,guest,sets', '경기 일자,홈팀,원정팀,세트 스코어');

const SAVED_AS = {
  CP949: (text) => iconv.encode(inKorean(text), 'cp949'),
  'UTF-8 with a mark and CRLF': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  'UTF-16 with tabs': (text) =>
    iconv.encode(inKorean(text).replaceAll(',', '\t'), 'utf-16le', { addBOM: true }),
  'big-endian UTF-16': (text) => iconv.encode(text, 'utf-16be', { addBOM: true }),
  'semicolons under a sep= line': (text) => `sep=;\n${text.replaceAll(',', ';')}`,
  'decomposed Hangul': (text) => inKorean(text).normalize('NFD'),
  'a title, blank rows and a repeated header': (text) =>
    `2025 봄, 여름 리그\n\n${text.replaceAll('\n', '\n,,\n\n')}${text.split('\n')[0]}`,
  'reversed columns and capitals': eachLine((line) => line.toUpperCase().split(',').reverse().join()),
  'quotes after spaces, and another column': eachLine((line) => `비고, "${line.replaceAll(',', '", "')}"`),
};

test.each(Object.entries(SAVED_AS))('files with %s give the same table', async (_, save) => {
  const terminal = await openTerminal();
  expect(await terminal.import({ teams: save(TEAMS), matches: save(MATCHES) })).toMatchObject({
    code: 0,
    err: '',
  });
  expect(await terminal.table()).toEqual(TABLE);
});

test.each([
  ['split by unquoted commas', MATCHES.replace(/(\d) (\d)/g, '$1,$2')],
  [
    'in a column each, beside their tally',
    csv(
      '날짜,홈,원정,결과,1세트,2세트,3세트',
      '2025-03-01,한강,똠방vc,2:0,25:20,25:18,',
      '2025-03-08,똠방 VC,한강,0:2,20:25,18:25,',
    ),
  ],
])('sets %s give the same table', async (_, matches) => {
  const terminal = await openTerminal();
  await terminal.import({ teams: TEAMS, matches });
  expect(await terminal.table()).toEqual(TABLE);
});

test('lines are counted as an editor shows them', async () => {
  const terminal = await openTerminal();
  const matches = `결과\r\n\r\n${matchesOf('2025-03-01,한강,갈매기,"25-20\n25-18"', '', '2025-03-02,한강,없는 팀,25-20 25-18')}`;
  expect((await terminal.import({ teams: TEAMS, matches })).err).toContain(
    'matches.csv, line 7: Unknown team',
  );
});

test.each([
  [
    'an open quote',
    { matches: matchesOf('2025-03-01,"한강,갈매기,25-20 25-18', FIRST_MATCH) },
    'line 2: A quotation mark',
  ],
  [
    'an empty team',
    { matches: matchesOf('2025-03-01,,,25-20 25-18') },
    'The host is empty. The guest is empty.',
  ],
  ['a stray separator', { teams: teamsOf('한강,마포,서울,마포구') }, 'line 2: The row has more cells'],
  ['lost characters', { teams: teamsOf('한강\ufffd,서울,마포구') }, 'line 2: Some characters cannot be read'],
  ['a missing column', { matches: csv('date,host,sets') }, 'must name these columns: guest (원정팀).'],
  ['a column twice', { teams: csv('name,province,district,Name') }, 'Two columns are titled "Name"'],
  ['nothing in it', { teams: '' }, 'must name these columns'],
  ['a workbook in it', { teams: Buffer.from('504b030414000600', 'hex') }, 'Save its sheet as CSV'],
  ['too many rows', { teams: TEAMS + 'a,,,x\n'.repeat(TEAMS_LAYOUT.maxRows) }, 'at most 200,000 rows'],
])('a file with %s is refused with its cause', async (_, files, cause) => {
  const terminal = await openTerminal();
  expect(await terminal.import(files)).toMatchObject({ code: 1, err: expect.stringContaining(cause) });
});

test('a file that is missing or too large is refused before it is read', async () => {
  const terminal = await openTerminal();
  const file = join(terminal.folder, 'large.csv');
  expect(await terminal.run('import', '--matches', file)).toEqual(failsWith('no such file'));
  writeFileSync(file, '');
  truncateSync(file, MAX_MEGABYTES * 1e6 + 1);
  expect(await terminal.run('import', '--matches', file)).toEqual(failsWith('at most 250 MB'));
  expect(await terminal.run('import')).toEqual(failsWith('Give --teams'));
});

test("a file's text cannot command the terminal", async () => {
  const terminal = await openTerminal();
  const { err } = await terminal.import({ teams: teamsOf('\x1b[2J\x9b2J\u202e팀,서울,중구') });
  expect(err).toContain('cannot be shown');
  expect(err.replaceAll('\n', '')).not.toMatch(/[\p{Cc}\u202e]/u);
});
