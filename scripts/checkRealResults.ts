// Checks the built product against real results and their independently computed ranking:
//   tsx scripts/checkRealResults.ts FOLDER
// FOLDER holds vleague-teams.csv, -matches.csv, -standings.csv and -expected.csv. Nothing here is
// imported from the product but its types, so a mistake in its rules cannot agree with itself.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import Papa from 'papaparse';

import type { SignedIn } from '@/types/accounts';
import type { List } from '@/types/common';
import type { LedgerEntry } from '@/types/history';
import type { FullInsights } from '@/types/insights';
import type { Ranking } from '@/types/rankings';

type Row = Record<string, string>;
type Sets = { host: number; guest: number }[];
type Call = <Reply>(path: string, body?: object) => Promise<Reply>;

const COMMAND = fileURLToPath(new URL('../dist/volleyrank.mjs', import.meta.url));
const CONTACT = 'check@example.com';
const TIME_LIMIT_MS = 120_000;

const folder = process.argv[2] ?? assert.fail('Give the folder that holds the V-League files.');
const pathOf = (name: string): string => join(folder, `vleague-${name}.csv`);
const rowsOf = (name: string): Row[] =>
  Papa.parse<Row>(readFileSync(pathOf(name), 'utf8'), { header: true, skipEmptyLines: true }).data;

// No other variable is passed on, so no real database or sender can be reached.
const env = {
  NODE_ENV: 'test' as const,
  DATA_DIR: mkdtempSync(join(tmpdir(), 'volleyrank-check-')),
  PORT: '0',
};
const volleyrank = (...args: string[]): string =>
  execFileSync(process.execPath, [COMMAND, ...args], { env, encoding: 'utf8' });

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const setsWonOf = (sets: Sets): number => sets.filter((set) => set.host > set.guest).length;
const isWin = (sets: Sets): boolean => 2 * setsWonOf(sets) > sets.length;

/** One team's record, from matches in which it is the host of every set. */
function recordOf(
  matches: Sets[],
): Record<'wins' | 'losses' | 'setsWon' | 'setsLost' | 'pointsFor' | 'pointsAgainst', number> {
  const sets = matches.flat();
  return {
    wins: matches.filter(isWin).length,
    losses: matches.length - matches.filter(isWin).length,
    setsWon: setsWonOf(sets),
    setsLost: sets.length - setsWonOf(sets),
    pointsFor: sum(sets.map((set) => set.host)),
    pointsAgainst: sum(sets.map((set) => set.guest)),
  };
}

/** Each team's matches by the specification's formula, with the opponent's lead before and the score after. */
function replay(): Map<string, { sets: Sets; lead: number; score: number }[]> {
  const played: ReturnType<typeof replay> = new Map(rowsOf('teams').map(({ name = '' }) => [name, []]));
  const matches = rowsOf('matches').sort((a, b) => Date.parse(a.date ?? '') - Date.parse(b.date ?? ''));
  for (const { host = '', guest = '', sets: text = '' } of matches) {
    const points = text.split(' ').map((set) => set.split('-').map(Number));
    const sides = [host, guest].map((name) => played.get(name) ?? assert.fail(`${name} is not a team`));
    const before = sides.map((side) => side.at(-1)?.score ?? 1000);
    for (const [us, side] of sides.entries()) {
      const sets = points.map((set) => ({ host: Number(set[us]), guest: Number(set[1 - us]) }));
      const lead = Number(before[1 - us]) - Number(before[us]);
      const change =
        (side.length < 10 ? 32 : 20) * (Number(isWin(sets)) - 1 / (1 + 10 ** (lead / 400))) +
        (4 * (2 * setsWonOf(sets) - sets.length)) / sets.length;
      side.push({ sets, lead, score: Number(before[us]) + Math.sign(change) * Math.round(Math.abs(change)) });
    }
  }
  return played;
}

const expected = rowsOf('expected').map((row) => Object.values(row).join());
const teamName = rowsOf('expected')[0]?.name ?? '';

function checkCommand(): void {
  const printed = volleyrank('rankings')
    .trim()
    .split('\n')
    .slice(2)
    .map((line) => {
      const [rank, name, score, record = '', setDifference] = line.trim().split(/ {2,}/);
      return [rank, name, score, ...record.split('-'), Number(setDifference)].join();
    });
  assert.deepEqual(printed, expected);
  console.log(`The command prints the expected ${expected.length} rows.`);
}

async function checkSeasons(call: Call, idOf: (name?: string) => string): Promise<void> {
  const seasons = rowsOf('standings');
  for (const season of seasons) {
    const [from, to] = [Date.parse(`${season.from}T00:00+09:00`), Date.parse(`${season.to}T23:59+09:00`)];
    const { items } = await call<List<LedgerEntry>>(`/teams/${idOf(season.name)}/history`);
    const inSeason = items.filter(
      ({ playedAt }) => Date.parse(playedAt) >= from && Date.parse(playedAt) <= to,
    );
    for (const [column, value] of Object.entries(recordOf(inSeason.map((match) => match.sets))))
      assert.equal(value, Number(season[column]), `${column} of ${season.name} in ${season.season}`);
  }
  console.log(`All ${seasons.length} rows of the published regular seasons match.`);
}

function checkInsights(report: FullInsights): void {
  const matches = replay().get(teamName) ?? [];
  const { pointsFor, pointsAgainst, ...record } = recordOf(matches.map((match) => match.sets));
  const against = (isTier: (lead: number) => boolean): object => {
    const { wins, losses } = recordOf(
      matches.filter((match) => isTier(match.lead)).map((match) => match.sets),
    );
    return { wins, losses };
  };
  const figures = {
    ...record,
    matches: matches.length,
    winRate: record.wins / matches.length,
    setDifference: record.setsWon - record.setsLost,
    pointMarginPerSet: (pointsFor - pointsAgainst) / (record.setsWon + record.setsLost),
    pointMarginPerMatch: (pointsFor - pointsAgainst) / matches.length,
    tiers: {
      stronger: against((lead) => lead > 50),
      similar: against((lead) => Math.abs(lead) <= 50),
      weaker: against((lead) => lead < -50),
    },
  };
  assert.deepEqual(report, { ...report, ...figures });
  assert.deepEqual(
    report.scores.map(({ score }) => score),
    [1000, ...matches.map(({ score }) => score)],
  );
  console.log(`The Insight Report of ${teamName} matches over ${matches.length} matches.`);
}

async function checkApi(output: AsyncIterator<string>): Promise<void> {
  async function printed(pattern: RegExp): Promise<string> {
    const line = await output.next();
    assert(!line.done, 'The server stopped.');
    return pattern.exec(line.value)?.[1] ?? printed(pattern);
  }
  const url = await printed(/serving at (\S+)/);
  const headers: Record<string, string> = { 'content-type': 'application/json' };
  const call: Call = async <Reply>(path: string, body?: object) => {
    const reply = await fetch(`${url}/api${path}`, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    });
    assert(reply.ok, `${path} gave ${reply.status}`);
    return (await reply.json()) as Reply;
  };
  await call('/auth/code', { contact: CONTACT });
  const { token } = await call<SignedIn>('/auth/verify', {
    contact: CONTACT,
    code: await printed(/: (\d{6})$/),
  });
  headers.authorization = `Bearer ${token}`;

  const { rows } = await call<Ranking>('/rankings?scope=national');
  assert.deepEqual(
    rows.map((row) => [row.rank, row.name, row.score, row.wins, row.losses, row.setDifference].join()),
    expected,
  );
  console.log(`The API gives the expected ${expected.length} rows.`);

  const idOf = (name?: string): string =>
    rows.find((row) => row.name === name)?.teamId ?? assert.fail(`${name} is not ranked`);
  await checkSeasons(call, idOf);
  checkInsights(await call<FullInsights>(`/teams/${idOf(teamName)}/insights?period=all`));
}

async function main(): Promise<void> {
  volleyrank('import', '--teams', pathOf('teams'), '--matches', pathOf('matches'));
  volleyrank('verify');
  checkCommand();

  volleyrank('grant', 'manager', CONTACT, teamName);
  const server = spawn(process.execPath, [COMMAND, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: TIME_LIMIT_MS,
  });
  const exited = once(server, 'exit');
  try {
    await checkApi(createInterface(server.stdout)[Symbol.asyncIterator]());
  } finally {
    server.kill();
    await exited;
  }
}

void main().finally(() => rmSync(env.DATA_DIR, { recursive: true, force: true }));
