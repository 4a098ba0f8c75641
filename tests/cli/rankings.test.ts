import { expect, test } from 'vitest';

import { formatTable } from '@/cli/table';
import { koreaDay } from '@/domain/koreaTime';

import { MATCHES, TABLE, TEAMS } from './samples';
import { failsWith, openTerminal } from '../support/command';

async function sampleLeague(moreMatches = '') {
  const terminal = await openTerminal();
  await terminal.import({ teams: TEAMS, matches: MATCHES + moreMatches });
  return terminal;
}

test('a region is renumbered from 1, whichever way it is named', async () => {
  const terminal = await sampleLeague();
  for (const region of [['41'], ['경기'], ['gyeonggi-do'], ['41110'], ['경기도', '수원시'], ['Suwon']])
    expect(await terminal.table(...region)).toEqual([['1', ...TABLE[1].slice(1)]]);
  expect((await terminal.run('rankings', '제주')).out).toBe('Jeju: 0 teams\n');
});

test('an unknown or ambiguous region is refused', async () => {
  const terminal = await sampleLeague();
  expect(await terminal.run('rankings', '중구')).toEqual(failsWith('Write 서울 중구 or 부산 중구'));
  expect(await terminal.run('rankings', '99')).toEqual(failsWith('Unknown region'));
});

test('a team that was unranked a week ago is new', async () => {
  const terminal = await sampleLeague(`${koreaDay(Date.now())},갈매기,똠방 VC,25-20 25-20`);
  expect((await terminal.table()).map((row) => row[5])).toEqual(['0', 'NEW', '-1']);
});

test('--on gives the table at the end of that day', async () => {
  const terminal = await sampleLeague();
  expect(await terminal.table('--on', '2025-02-28')).toEqual([]);
  expect(await terminal.table('--on', '2025-03-01')).toEqual([
    ['1', '한강', '1020', '1', '+2', '서울 마포구'],
    ['2', '똠방 VC', '980', '1', '-2', '경기 수원시'],
  ]);
  expect(await terminal.run('rankings', '--on', '2999-01-01')).toEqual(failsWith('in the future'));
});

test('columns line up where Hangul and emoji take two cells', () => {
  const columns = [
    { title: 'Team', align: 'left', cell: (name) => name },
    { title: 'N', align: 'right', cell: () => '10' },
  ];
  expect(formatTable(columns, ['한강 VC', 'Aces 🏐', 'q\u0301']).split('\n')).toEqual([
    'Team      N',
    '한강 VC  10',
    'Aces 🏐  10',
    'q\u0301        10',
  ]);
});
