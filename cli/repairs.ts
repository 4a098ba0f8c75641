import { scoreToText } from '@/domain/matchScore';
import { signed } from '@/domain/numbers';
import { teamIdsOfMatch } from '@/domain/record';
import { OPERATOR } from '@/server/audit';
import type { Tx } from '@/server/db/database';
import { orRefuse, quote } from '@/server/import/faults';
import { readScore } from '@/server/import/setScores';
import { findTeam, linkName } from '@/server/operator/teamNames';
import type { Correction, ScoreMove, Voiding } from '@/server/record/changes';
import { findMatch } from '@/server/record/matches';
import { mergeTeams } from '@/server/record/merge';
import { repair } from '@/server/record/repairs';
import { SetupError } from '@/server/refusal';
import { readSettings } from '@/server/settings';

import { writeDatabase } from './database';
import { loadTeamNames } from './matches';
import { counted, print, type Shell } from './shell';

/** How many scores moved, with a line for each of the teams that were named. */
async function describeMoves(tx: Tx, moves: readonly ScoreMove[], teamIds: string[]): Promise<string[]> {
  const names = await loadTeamNames(tx.db, teamIds);
  const lines = moves
    .filter(({ teamId }) => names.has(teamId))
    .map(
      ({ teamId, before, after }) =>
        `  ${names.get(teamId)}: ${before} → ${after} (${signed(after - before)})`,
    );
  return [moves.length === 0 ? 'No score moved.' : `${counted(moves.length, 'score')} moved.`, ...lines];
}

async function repairMatch(
  { env, stdout }: Shell,
  change: Correction | Voiding,
  outcome: (sets: string) => string,
): Promise<void> {
  const lines = await writeDatabase(readSettings(env), async (tx) => {
    const match = await findMatch(tx, change.matchId);
    if (!match)
      throw new SetupError(
        `No match has the id ${quote(change.matchId)}. \`volleyrank matches TEAM\` lists them.`,
      );
    const moves = await repair(tx, OPERATOR, change);
    const teamIds = teamIdsOfMatch(match);
    const names = await loadTeamNames(tx.db, teamIds);
    const sides = teamIds.map((id) => names.get(id)).join(' vs ');
    return [
      `${match.playedOn} ${sides}: ${outcome(match.sets)}.`,
      ...(await describeMoves(tx, moves, teamIds)),
    ];
  });
  print(stdout, lines.join('\n'));
}

export const voidMatch = (shell: Shell, matchId: string, reason: string): Promise<void> =>
  repairMatch(shell, { kind: 'void', matchId, reason }, (sets) => `voided ${sets}`);

export function correctMatch(
  shell: Shell,
  matchId: string,
  typedSets: string,
  reason: string,
): Promise<void> {
  const score = orRefuse(readScore(typedSets));
  return repairMatch(
    shell,
    { kind: 'correct', matchId, reason, score },
    (sets) => `corrected ${sets} to ${scoreToText(score)}`,
  );
}

export async function merge(
  { env, stdout }: Shell,
  typedFrom: string,
  typedInto: string,
  reason?: string,
): Promise<void> {
  const lines = await writeDatabase(readSettings(env), async (tx) => {
    const from = await findTeam(tx, typedFrom, { orDeleted: true });
    const into = await findTeam(tx, typedInto);
    const { matchesMoved, matchesVoided, moves } = await mergeTeams(tx, OPERATOR, from.id, into.id, reason);
    const remaining = moves.filter(({ teamId }) => teamId !== from.id);
    return [
      `Merged ${from.name} into ${into.name}: ${counted(matchesMoved, 'match', 'matches')} moved, ${matchesVoided} voided.`,
      ...(await describeMoves(tx, remaining, [into.id])),
    ];
  });
  print(stdout, lines.join('\n'));
}

export async function link({ env, stdout }: Shell, name: string, typedTeam: string): Promise<void> {
  const { team, earlier } = await writeDatabase(readSettings(env), async (tx) => {
    const found = await findTeam(tx, typedTeam, { orDeleted: true });
    return { team: found, earlier: await linkName(tx, name, found.id) };
  });
  print(stdout, `In sheets, ${quote(name)} now means ${team.name}.`);
  if (earlier && earlier.deletedAt === null)
    print(
      stdout,
      `It meant ${earlier.name}, which keeps its matches. If the two are one club, run \`volleyrank merge ${earlier.id} ${team.id}\`.`,
    );
}
