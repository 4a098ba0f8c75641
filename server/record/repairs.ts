import { scoreToText } from '@/domain/matchScore';
import { REPAIR_REASON } from '@/domain/record';
import { checkText, cleanText } from '@/domain/text';

import { changeRecord } from './changeRecord';
import type { Correction, ScoreMove, Voiding } from './changes';
import { loadMatch, matchesOfTeam } from './matches';
import { audit, type OPERATOR } from '../audit';
import type { Tx } from '../db/database';
import { refuseIf } from '../refusal';

/** A curator's id, or the operator. The caller has checked that a curator may. */
export type Actor = string | typeof OPERATOR;

export function requireReason(reason: string): string {
  refuseIf(400, checkText(reason, REPAIR_REASON));
  return cleanText(reason);
}

/** Corrects or voids one match, by its id or its offer's, and audits that. */
export async function repair(tx: Tx, actor: Actor, change: Correction | Voiding): Promise<ScoreMove[]> {
  const reason = requireReason(change.reason);
  const match = await loadMatch(tx, change.matchId);
  const moves = await changeRecord(tx, [{ ...change, matchId: match.id, reason }]);
  const sets = change.kind === 'correct' && change.score ? scoreToText(change.score) : undefined;
  await audit(tx, actor, `${change.kind}Match`, match.id, {
    reason,
    was: match.sets,
    sets,
    teamsMoved: moves.length,
  });
  return moves;
}

/** Voids every match of a team that counts, and gives how many there were. The caller audits it. */
export async function voidMatchesOfTeam(tx: Tx, teamId: string, reason: string): Promise<number> {
  const counted = (await matchesOfTeam(tx, teamId)).filter((match) => !match.isVoid);
  await changeRecord(
    tx,
    counted.map(({ id }) => ({ kind: 'void', matchId: id, reason })),
  );
  return counted.length;
}
