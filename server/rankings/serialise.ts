import { stringifyChunked } from '@discoveryjs/json-ext';

import { findRegion, NATIONWIDE } from '@/domain/regions';
import type { Entrant, Standings } from '@/domain/standings';
import { encodeTeam, joinLines } from '@/domain/tableFormat';
import type { Ranking, RankingQuery, TableStamp } from '@/types/rankings';

import { Refusal } from '../refusal';
import { rankingRow } from './rows';
import { chunksOf, yieldToRequests } from '../util/chunks';

/** Each step takes a few milliseconds, and other requests are served between steps. */
const TEAMS_PER_STEP = 2000;
const CHARACTERS_PER_STEP = 256 * 1024;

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

async function mapInSteps<Result>(
  teams: readonly Entrant[],
  convert: (team: Entrant) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const step of chunksOf(teams, TEAMS_PER_STEP)) {
    if (results.length > 0) await yieldToRequests();
    results.push(...step.map(convert));
  }
  return results;
}

/** A `Ranking` with the rows of these teams, as JSON. `today` is a day number. */
export async function rankingJson(
  stamp: TableStamp,
  standings: Standings,
  teams: readonly Entrant[],
  today: number,
): Promise<Buffer> {
  const rows = await mapInSteps(teams, (team) => rankingRow(standings, team, today));
  const ranking: Ranking = { ...stamp, total: standings.order.length, rows };
  const parts: Buffer[] = [];
  for (const text of stringifyChunked(ranking, { highWaterMark: CHARACTERS_PER_STEP })) {
    if (parts.length > 0) await yieldToRequests();
    parts.push(Buffer.from(text));
  }
  return Buffer.concat(parts);
}

/** `encodeTeams`, with other requests served along the way. */
export const encodeTeamsInSteps = async (teams: readonly Entrant[]): Promise<string> =>
  joinLines(await mapInSteps(teams, encodeTeam));
