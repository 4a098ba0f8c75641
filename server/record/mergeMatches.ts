import { hasPoints, scoreFromText } from '@/domain/matchScore';
import { isSameResult } from '@/domain/record';

import { areSeparateBookings } from './arrivals';
import type { Merge } from './changes';
import { repairMatch } from './corrections';
import type { RecordEditor } from './editor';
import { comparePlaces, matchesOfTeam } from './matches';
import type { MatchRow } from '../db/schema';

const detailOf = (match: MatchRow): number =>
  match.offerId ? 2 : Number(hasPoints(scoreFromText(match.sets)));

/** Of two reports of one match, the app's is kept, then the one with points, then the earlier. */
const keptFirst = (a: MatchRow, b: MatchRow): number => detailOf(b) - detailOf(a) || comparePlaces(a, b);

/**
 * Gives one team the other's matches. Those between the two are voided, and so is the second of a match that
 * was recorded under both names.
 */
export async function mergeMatches(
  editor: RecordEditor,
  { fromTeamId, intoTeamId, reason }: Merge,
): Promise<void> {
  const rename = (teamId: string): string => (teamId === fromTeamId ? intoTeamId : teamId);
  // Figures from before a correction must still be recognised. A merge's own rows keep the name that played.
  for (const side of ['hostTeamId', 'guestTeamId'] as const) {
    await editor.tx.db
      .updateTable('repairs')
      .set({ [side]: intoTeamId })
      .where(side, '=', fromTeamId)
      .where('kind', '!=', 'merge')
      .execute();
  }

  const unpaired = new Set((await matchesOfTeam(editor.tx, intoTeamId)).filter((match) => !match.isVoid));

  for (const match of await matchesOfTeam(editor.tx, fromTeamId)) {
    const [hostTeamId, guestTeamId] = [rename(match.hostTeamId), rename(match.guestTeamId)];
    const isVoid = hostTeamId === guestTeamId ? 1 : match.isVoid;
    const moved = { ...match, hostTeamId, guestTeamId, isVoid };
    await repairMatch(editor, match, moved, { kind: 'merge', reason });
    if (isVoid) continue;

    const twin = [...unpaired].find(
      (other) =>
        other.playedOn === moved.playedOn && isSameResult(other, moved) && !areSeparateBookings(other, moved),
    );
    if (!twin) continue;
    unpaired.delete(twin);
    const [kept, second] = [twin, moved].sort(keptFirst) as [MatchRow, MatchRow];
    await repairMatch(
      editor,
      second,
      { ...second, isVoid: 1 },
      { kind: 'duplicate', reason, sameMatchId: kept.id },
    );
  }
}
