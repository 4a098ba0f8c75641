import { NO_TOTALS } from '@/domain/elo';
import { toIso } from '@/domain/koreaTime';
import { checkDistrict } from '@/domain/regions';
import { nameKey } from '@/domain/text';
import type { NewTeam } from '@/types/teams';

import type { Reader, Tx } from '../db/database';
import type { TeamRow } from '../db/schema';
import { found, Refusal, refuseIf } from '../refusal';
import { requireFreeName } from './names';
import { addMembership, requireManager } from './roster';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';
import { newId } from '../util/ids';

/** Short, because every phone stores one for each team in the country. */
const TEAM_ID_LENGTH = 6;

const TEAM = { en: 'team', ko: '팀' };

/** Also one that was deleted, removed or merged away. */
export const loadAnyTeam = async ({ db }: Reader, id: string): Promise<TeamRow> =>
  found(await db.selectFrom('teams').selectAll().where('id', '=', id).executeTakeFirst(), TEAM);

export async function loadTeam(reader: Reader, id: string): Promise<TeamRow> {
  const team = await loadAnyTeam(reader, id);
  if (team.deletedAt === null) return team;
  throw new Refusal(404, {
    code: 'not_found',
    en: 'This team is no longer in the league.',
    ko: '삭제되었거나 리그에서 제외된 팀입니다.',
  });
}

export async function loadManagedTeam(reader: Reader, userId: string, id: string): Promise<TeamRow> {
  const team = await loadTeam(reader, id);
  await requireManager(reader, userId, id);
  return team;
}

/** Ids this short do collide now and then, so they are checked. */
async function unusedTeamIds({ db }: Reader, count: number): Promise<string[]> {
  const ids = new Set<string>();
  while (ids.size < count) {
    while (ids.size < count) ids.add(newId(TEAM_ID_LENGTH));
    for (const { id } of await db
      .selectFrom('teams')
      .select('id')
      .where('id', 'in', [...ids])
      .execute())
      ids.delete(id);
  }
  return [...ids];
}

/** Stores teams whose names and regions have been checked, and gives their ids in the same order. */
export async function insertTeams(
  tx: Tx,
  teams: readonly NewTeam[],
  createdBy: string | null,
): Promise<string[]> {
  const teamIds: string[] = [];
  for (const batch of chunksOf(teams, STATEMENT_ROWS)) {
    const ids = await unusedTeamIds(tx, batch.length);
    const rows = batch.map(
      (
        { name, provinceCode, districtCode, division = null, intro = '', contactUrl = null },
        index,
      ): TeamRow => ({
        ...NO_TOTALS,
        id: ids[index] as string,
        name,
        nameKey: nameKey(name),
        logoId: null,
        provinceCode,
        districtCode,
        division,
        intro,
        contactUrl,
        lastPlayedAt: null,
        opponentsMet: 0,
        playedUnderName: 0,
        playedFromHome: 0,
        removedByCurator: 0,
        createdBy,
        createdAt: toIso(tx.now),
        deletedAt: null,
      }),
    );
    await tx.db.insertInto('teams').values(rows).execute();
    teamIds.push(...ids);
  }
  if (teamIds.length > 0) tx.announce({ kind: 'teams', teamIds });
  return teamIds;
}

export async function createTeam(tx: Tx, userId: string, team: NewTeam): Promise<string> {
  refuseIf(400, checkDistrict(team.provinceCode, team.districtCode));
  await requireFreeName(tx, team.name);
  const [teamId] = (await insertTeams(tx, [team], userId)) as [string];
  await addMembership(tx, { teamId, userId, role: 'manager', status: 'active' });
  return teamId;
}

/** What a team's row in the ranking shows. A change to one of these reaches every phone. */
const RANKED_COLUMNS = ['name', 'logoId', 'districtCode', 'division', 'deletedAt'] as const;

export async function updateTeam(tx: Tx, id: string, columns: Partial<TeamRow>): Promise<void> {
  await tx.db.updateTable('teams').set(columns).where('id', '=', id).execute();
  if (RANKED_COLUMNS.some((column) => column in columns)) tx.announce({ kind: 'teams', teamIds: [id] });
}
