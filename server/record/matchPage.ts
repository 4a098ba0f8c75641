import { scoreFromText } from '@/domain/matchScore';
import { teamIdsOfMatch } from '@/domain/record';
import { logoPath } from '@/domain/team';
import type { MatchFigures, RecordedMatch } from '@/types/record';

import { loadMatch, MATCH, repairsOfMatch } from './matches';
import { isCurator } from '../accounts/users';
import type { Reader } from '../db/database';
import type { MatchFigures as StoredFigures, MatchRow } from '../db/schema';
import { isNeutral } from '../moderation/neutral';
import { found } from '../refusal';

const MAX_REPAIRS_SHOWN = 50;

async function mayRepair(
  reader: Reader,
  userId: string,
  match: MatchRow,
): Promise<RecordedMatch['mayRepair']> {
  if (match.hostTeamId === match.guestTeamId || !(await isCurator(reader, userId))) return 'no';
  return (await isNeutral(reader, userId, teamIdsOfMatch(match), match.playedAt)) ? 'yes' : 'ownMatch';
}

/** A match of the record, by its id or its offer's, with what it was before each repair. */
export async function viewMatch(reader: Reader, userId: string, id: string): Promise<RecordedMatch> {
  const { db } = reader;
  const match = await loadMatch(reader, id);
  const repairs = (await repairsOfMatch(reader, match.id)).reverse().slice(0, MAX_REPAIRS_SHOWN);
  const [teams, ledger] = await Promise.all([
    db
      .selectFrom('teams')
      .select(['id', 'name', 'logoId', 'deletedAt'])
      .where('id', 'in', [match, ...repairs].flatMap(teamIdsOfMatch))
      .execute(),
    db.selectFrom('ledger').select(['isHost', 'change']).where('matchNumber', '=', match.number).execute(),
  ]);

  const side = (teamId: string): MatchFigures['host'] => {
    const { name, logoId, deletedAt } = found(
      teams.find((team) => team.id === teamId),
      MATCH,
    );
    return { id: teamId, name, logoUrl: logoPath(teamId, logoId), isDeleted: deletedAt !== null };
  };
  const figures = ({ hostTeamId, guestTeamId, sets, playedAt, isVoid }: StoredFigures): MatchFigures => ({
    host: side(hostTeamId),
    guest: side(guestTeamId),
    ...scoreFromText(sets),
    playedAt,
    isVoid: isVoid === 1,
  });
  // A match between two merged teams is shown under the two names that played it.
  const { hostTeamId, guestTeamId } =
    [match, ...repairs].find((was) => was.hostTeamId !== was.guestTeamId) ?? match;
  return {
    ...match,
    ...figures({ ...match, hostTeamId, guestTeamId }),
    hostScoreDelta: ledger.find((row) => row.isHost)?.change ?? null,
    guestScoreDelta: ledger.find((row) => !row.isHost)?.change ?? null,
    revision: repairs[0]?.revision ?? 0,
    repairs: repairs.map((repair) => ({ ...repair, earlier: figures(repair) })),
    mayRepair: await mayRepair(reader, userId, match),
  };
}
