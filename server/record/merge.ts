import { changeRecord } from './changeRecord';
import type { ScoreMove } from './changes';
import { matchesOfTeam } from './matches';
import { requireReason, type Actor } from './repairs';
import { audit } from '../audit';
import type { Tx } from '../db/database';
import { Refusal } from '../refusal';
import { absorbTeam } from '../teams/merging';
import { loadAnyTeam, loadTeam } from '../teams/teams';

export interface MergeReport {
  /** The matches that now count for the remaining team and did not before. */
  matchesMoved: number;
  /** Those between the two, and second reports of a match that both had. */
  matchesVoided: number;
  moves: ScoreMove[];
}

/** Moves what the app keeps beside the record. An offer between the two teams keeps both, so that it can be read. */
async function moveOffers({ db }: Tx, fromId: string, intoId: string): Promise<void> {
  for (const [column, opposite] of [
    ['invitedTeamId', 'hostTeamId'],
    ['guestTeamId', 'hostTeamId'],
    ['hostTeamId', 'guestTeamId'],
  ] as const) {
    await db
      .updateTable('offers')
      .set({ [column]: intoId })
      .where(column, '=', fromId)
      .where((eb) => eb(eb.fn.coalesce(opposite, 'invitedTeamId', eb.val('')), '!=', intoId))
      .execute();
  }

  const moved = db
    .selectFrom('offers')
    .select('id')
    .where((eb) => eb.or([eb('hostTeamId', '=', intoId), eb('guestTeamId', '=', intoId)]))
    .where((eb) => eb.and([eb('hostTeamId', '!=', fromId), eb('guestTeamId', '!=', fromId)]));
  await db
    .updateTable('offers')
    .set({ cancelledBy: intoId })
    .where('cancelledBy', '=', fromId)
    .where('id', 'in', moved)
    .execute();
  await db
    .updateTable('results')
    .set({ enteredBy: intoId })
    .where('enteredBy', '=', fromId)
    .where('offerId', 'in', moved)
    .execute();
  await db
    .updateTable('appearances')
    .set({ teamId: intoId })
    .where('teamId', '=', fromId)
    .where('offerId', 'in', moved)
    .execute();
}

async function countedNumbers(tx: Tx, teamId: string): Promise<number[]> {
  return (await matchesOfTeam(tx, teamId)).filter((match) => !match.isVoid).map((match) => match.number);
}

/** Makes two teams one: `intoId` gets the other's matches, members and names. The other may already be deleted. */
export async function mergeTeams(
  tx: Tx,
  actor: Actor,
  fromId: string,
  intoId: string,
  givenReason?: string,
): Promise<MergeReport> {
  const [from, into] = [await loadAnyTeam(tx, fromId), await loadTeam(tx, intoId)];
  if (from.id === into.id) {
    throw new Refusal(409, {
      code: 'merge_with_itself',
      en: 'A team cannot be merged with itself.',
      ko: '같은 팀끼리는 합칠 수 없습니다.',
    });
  }
  const reason = givenReason === undefined ? `${from.name} → ${into.name}` : requireReason(givenReason);
  const own = new Set(await countedNumbers(tx, intoId));
  const ofBoth = new Set([...own, ...(await countedNumbers(tx, fromId))]);

  const moves = await changeRecord(tx, [{ kind: 'merge', fromTeamId: fromId, intoTeamId: intoId, reason }]);
  await absorbTeam(tx, actor, fromId, intoId);
  await moveOffers(tx, fromId, intoId);
  await tx.db.updateTable('importedNames').set({ teamId: intoId }).where('teamId', '=', fromId).execute();

  const counted = await countedNumbers(tx, intoId);
  const counts = {
    matchesMoved: counted.filter((number) => !own.has(number)).length,
    matchesVoided: ofBoth.size - counted.length,
  };
  await audit(tx, actor, 'mergeTeams', intoId, { fromTeamId: fromId, reason, ...counts });
  return { ...counts, moves };
}
