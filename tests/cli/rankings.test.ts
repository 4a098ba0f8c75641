import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { formatTable } from '@/cli/table';
import { koreaDay } from '@/domain/koreaTime';

import { MATCHES, TABLE, TEAMS } from './samples';
import { divisionLeague } from '../e2e/support/leagues';
import { failsWith, openTerminal } from '../support/command';
import { openWorld } from '../support/openWorld';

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

async function divisionTerminal() {
  const world = await openWorld();
  await divisionLeague(world, Date.parse('2025-03-01T03:00:00Z'));
  return { world, terminal: await openTerminal({ env: world.env }) };
}

test('--division renumbers one division, named in either language', async () => {
  const { terminal } = await divisionTerminal();
  for (const division of ['women', '여자부', '여성부'])
    expect(await terminal.table('강남구', '--division', division)).toEqual([
      ['1', '강남어머니', '983', '0-1', '-1', '0', '서울 강남구', '여자부'],
      ['2', '강남여성', '980', '0-1', '-2', '0', '서울 강남구', '여자부'],
    ]);
  expect((await terminal.run('rankings', '--division', 'mixed')).out).toBe('Nationwide, Mixed: 0 teams\n');
  expect(await terminal.run('rankings', '--division', '관공서부')).toEqual(failsWith('men, women or mixed'));
});

test('--csv is marked as UTF-8 for Excel, with one plain number a cell', async () => {
  const { terminal } = await divisionTerminal();
  expect((await terminal.run('rankings', '서울', '--division', 'women', '--csv')).out).toBe(
    '\ufeffrank,name,province,district,division,score,matchesPlayed,wins,losses,setDifference,trend,dormant\r\n' +
      '1,강남어머니,서울,강남구,여자부,983,1,0,1,-1,0,1\r\n' +
      '2,강남여성,서울,강남구,여자부,980,1,0,1,-2,0,1\r\n',
  );
});

test('--csv keeps every name as text', async () => {
  const { world, terminal } = await divisionTerminal();
  const risky = ['=1+1', '+82팀', '-블록-', '@SUM(A1)', '＝2+2', '007', '3-1', '1E5', '3월 1일'];
  const plain = ['1번 코트', '가,"나"', 'A=B'];
  await world.bareTeams([...risky, ...plain], () => '50110');
  const { out } = await terminal.run('rankings', '제주', '--csv');
  const names = Papa.parse(out.trim(), { header: true }).data.map((row) => row.name);
  expect(names.sort()).toEqual([...risky.map((name) => `'${name}`), ...plain].sort());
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
