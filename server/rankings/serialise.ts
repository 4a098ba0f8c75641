import { findRegion, NATIONWIDE } from '@/domain/regions';
import type { Entrant, Standings } from '@/domain/standings';
import { encodeTeam, joinLines } from '@/domain/tableFormat';
import type { RankingQuery, TableStamp } from '@/types/rankings';

import { Refusal } from '../refusal';
import { rankingRow } from './rows';
import { chunksOf, yieldToRequests } from '../util/chunks';

const TEAMS_PER_CHUNK = 2000;

export function scopeCodeOf({ scope, code }: RankingQuery): string {
  if (scope === 'national') return NATIONWIDE;
  const region = findRegion(code);
  if (region && (region.parentCode === null) === (scope === 'province')) return code;
  throw new Refusal(400, {
    code: 'region_unknown',
    en: `That is not the code of a ${scope}.`,
    ko: `올바른 ${scope === 'province' ? '시·도' : '시·군·구'} 코드가 아닙니다.`,
  });
}

/**
 * `JSON.stringify(head)`, whose last value is an empty list or string, with the teams written into
 * that value a chunk at a time, so that a country's worth of them holds up no other request.
 */
async function fillJson(
  head: object,
  teams: readonly Entrant[],
  separator: string,
  toValue: (chunk: Entrant[]) => unknown,
): Promise<Buffer> {
  const shell = JSON.stringify(head);
  const parts = [Buffer.from(shell.slice(0, -2))];
  for (const chunk of chunksOf(teams, TEAMS_PER_CHUNK)) {
    const isFirst = parts.length === 1;
    if (!isFirst) await yieldToRequests();
    parts.push(Buffer.from((isFirst ? '' : separator) + JSON.stringify(toValue(chunk)).slice(1, -1)));
  }
  return Buffer.concat([...parts, Buffer.from(shell.slice(-2))]);
}

/** A `Ranking` with the rows of these teams, as JSON. */
export const rankingJson = (
  stamp: TableStamp,
  standings: Standings,
  teams: readonly Entrant[],
  today: number,
): Promise<Buffer> =>
  fillJson({ ...stamp, total: standings.order.length, rows: [] }, teams, ',', (chunk) =>
    chunk.map((team) => rankingRow(standings, team, today)),
  );

/** A `CompactTable`, as JSON. */
export const compactTableJson = async (stamp: TableStamp, teams: readonly Entrant[]): Promise<Buffer> =>
  Buffer.from(JSON.stringify({ ...stamp, teams: await encodeTeamsInSteps(teams) }));

/** `encodeTeams`, with other requests served along the way. */
export async function encodeTeamsInSteps(teams: readonly Entrant[]): Promise<string> {
  const lines: string[] = [];
  for (const chunk of chunksOf(teams, TEAMS_PER_CHUNK)) {
    if (lines.length > 0) await yieldToRequests();
    lines.push(chunk.map(encodeTeam).join('\n'));
  }
  return joinLines(lines);
}
