import { addMatch, addPoints, confirmMatch } from './arrivals';
import type { RecordChange, ScoreMove } from './changes';
import { correctOrVoid } from './corrections';
import { RecordEditor } from './editor';
import { replayLedger, writeRipple } from './ledger';
import type { ReworkedTeam } from './ledgerRows';
import { mergeMatches } from './mergeMatches';
import { pacer } from './pace';
import { planRipple } from './ripple';
import { saveAdjustments, saveTeams, scoreMoves, type Cause } from './teamTotals';
import type { Tx } from '../db/database';
import { noteMatches } from '../teams/noteMatches';

/** A ripple is held in memory, so one that reaches more matches than this is left to a replay. */
const MAX_RIPPLE_MATCHES = 100_000;

const LATE_RESULT: Cause = { cause: 'lateResult', matchId: null, reason: '' };

async function apply(editor: RecordEditor, change: RecordChange): Promise<void> {
  if (change.kind === 'add') return addMatch(editor, change);
  await editor.flush();
  if (change.kind === 'confirm') return confirmMatch(editor, change);
  if (change.kind === 'addPoints') return addPoints(editor, change);
  if (change.kind === 'merge') return mergeMatches(editor, change);
  return correctOrVoid(editor, change);
}

/** What the history of a team that was moved says of all the changes so far. */
function causeWith(earlier: Cause | undefined, change: RecordChange): Cause | undefined {
  if (change.kind === 'addPoints') return earlier;
  if (change.kind === 'add' || change.kind === 'confirm') return LATE_RESULT;
  const { kind: cause, reason } = change;
  if (!earlier) return { cause, reason, matchId: change.kind === 'merge' ? null : change.matchId };
  return earlier.cause === cause ? { ...earlier, matchId: null } : LATE_RESULT;
}

interface Reworked {
  teams: Map<string, ReworkedTeam>;
  /** The other teams whose history shows a score of one of those. */
  opponentIds: string[];
}

async function reworkLedger(
  editor: RecordEditor,
  from: string,
  onProgress?: (matches: number) => void,
): Promise<Reworked> {
  const { db } = editor.tx;
  const edits = editor.edits && [...editor.edits.values()];
  const ripple = edits && (await planRipple(db, edits, MAX_RIPPLE_MATCHES));
  if (!edits || !ripple?.isWhole) return { teams: await replayLedger(db, from, onProgress), opponentIds: [] };
  await writeRipple(db, edits, ripple);
  const { teams, rows } = ripple;
  return {
    teams,
    opponentIds: [...new Set(rows.map((row) => row.opponentId))].filter((id) => !teams.has(id)),
  };
}

/**
 * The one place where the record changes, and so where scores do. It makes the changes in order, works out again
 * what follows from them, and announces the teams. It keeps nothing for each change, so they may be millions.
 * Gives the teams whose score is now different. `onProgress` hears how many matches a long replay has scored.
 */
export async function changeRecord(
  tx: Tx,
  changes: Iterable<RecordChange>,
  onProgress?: (matches: number) => void,
): Promise<ScoreMove[]> {
  const editor = new RecordEditor(tx);
  const pace = pacer();
  let cause: Cause | undefined;
  for (const change of changes) {
    await apply(editor, change);
    cause = causeWith(cause, change);
    await pace();
  }
  await editor.flush();
  if (editor.earliest === null) return [];

  const { teams, opponentIds } = await reworkLedger(editor, editor.earliest, onProgress);
  const moves = scoreMoves(teams);
  await saveTeams(editor, teams);

  // A team's own new match explains its move. A repair of its match gets a line even if the score ends the same.
  const adjusted = [...teams]
    .map(([teamId, { before, after }]) => ({ teamId, before: before.score, after: after.score }))
    .filter(({ teamId, before, after }) =>
      editor.playedAt.has(teamId)
        ? false
        : before !== after || (cause !== LATE_RESULT && editor.repairedTeamIds.has(teamId)),
    );
  if (cause) await saveAdjustments(tx, cause, adjusted);

  await noteMatches(tx, [...new Set([...editor.playedAt.keys(), ...editor.repairedTeamIds])]);
  const teamIds = [...new Set([...teams.keys(), ...editor.repairedTeamIds])];
  if (teamIds.length > 0) tx.announce({ kind: 'teams', teamIds });
  if (opponentIds.length > 0)
    tx.announce({ kind: 'stale', topics: opponentIds.map((id) => `team:${id}` as const) });
  return moves;
}
