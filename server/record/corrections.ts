import { checkScore, hasPoints, scoreFromText, scoreToText, type MatchScore } from '@/domain/matchScore';
import type { Problem } from '@/domain/problem';
import { teamIdsOfMatch } from '@/domain/record';
import { checkSets, formatOf, setsFromText, type SetProblem } from '@/domain/sets';

import { ruleOfScore, timeOfPlay } from './arrivals';
import type { Correction, Voiding } from './changes';
import type { RecordEditor, Repair } from './editor';
import { loadMatch } from './matches';
import { inboxOf } from '../alerts/inbox';
import type { Tx } from '../db/database';
import type { MatchRow } from '../db/schema';
import { Refusal, refuseIf } from '../refusal';
import { memberIds } from '../teams/roster';

const PROBLEMS = {
  needsPoints: {
    code: 'points_needed',
    en: "This match was entered in the app, so its correction needs each set's points.",
    ko: '앱에서 입력한 경기는 세트별 점수로만 정정할 수 있습니다.',
  },
  oneTeam: {
    code: 'match_against_itself',
    en: 'This match cannot count, because both of its sides are one team.',
    ko: '양쪽이 같은 팀이어서 반영할 수 없는 경기입니다.',
  },
  unchanged: {
    code: 'match_unchanged',
    en: 'The match already has these figures.',
    ko: '이미 같은 결과로 기록되어 있습니다.',
  },
  alreadyVoid: { code: 'match_void', en: 'This match is already void.', ko: '이미 무효 처리된 경기입니다.' },
} satisfies Record<string, Problem>;

/** A match from the app is held to its offer's format and rule. One from a sheet stated neither. */
export function checkCorrectedScore(match: MatchRow, score: MatchScore): Problem | SetProblem | null {
  if (!match.offerId) return checkScore(score);
  return hasPoints(score)
    ? checkSets(score.sets, formatOf(setsFromText(match.sets)), match)
    : PROBLEMS.needsPoints;
}

/** The match as a correction or a void would leave it. Refuses one that cannot be made, or would change nothing. */
export function repairedMatch(match: MatchRow, change: Correction | Voiding): MatchRow {
  if (change.kind === 'void') {
    refuseIf(409, match.isVoid ? PROBLEMS.alreadyVoid : null);
    return { ...match, isVoid: 1 };
  }
  const {
    hostTeamId = match.hostTeamId,
    guestTeamId = match.guestTeamId,
    score = scoreFromText(match.sets),
  } = change;
  refuseIf(409, hostTeamId === guestTeamId ? PROBLEMS.oneTeam : null);
  const problem = checkCorrectedScore(match, score);
  if (problem) throw new Refusal(400, problem, 'setIndex' in problem ? { setIndex: problem.setIndex } : {});

  const corrected: MatchRow = {
    ...match,
    hostTeamId,
    guestTeamId,
    sets: scoreToText(score),
    ...(!match.offerId && ruleOfScore(score)),
    ...(change.playedAt !== undefined && timeOfPlay(change.playedAt)),
    isVoid: 0,
  };
  // An imported match's place is its time of play, so a new date moves it.
  if (!match.offerId && corrected.playedAt !== match.playedAt) corrected.confirmedAt = corrected.playedAt;
  const columns = Object.keys(corrected) as (keyof MatchRow)[];
  refuseIf(409, columns.every((column) => corrected[column] === match[column]) ? PROBLEMS.unchanged : null);
  return corrected;
}

/** Keeps the app's own account of a match, its offer and its result, the same as the record's. */
async function updateOffer({ db }: Tx, match: MatchRow): Promise<void> {
  const { offerId, hostTeamId, guestTeamId, playedAt, sets, isVoid } = match;
  if (!offerId) return;
  await db
    .updateTable('offers')
    .set({
      status: isVoid ? 'void' : 'confirmed',
      startAt: playedAt,
      ...(hostTeamId !== guestTeamId && { hostTeamId, guestTeamId }),
    })
    .where('id', '=', offerId)
    .execute();
  // The ledger fills the two changes in again if the match counts.
  await db
    .updateTable('results')
    .set({ sets, hostScoreDelta: null, guestScoreDelta: null })
    .where('offerId', '=', offerId)
    .execute();
}

export async function repairMatch(
  editor: RecordEditor,
  before: MatchRow,
  after: MatchRow,
  repair: Repair,
): Promise<void> {
  await editor.update(before, after, repair);
  await updateOffer(editor.tx, after);
}

/** Tells the members of both teams, and of a team that a correction took out of the match. */
async function alertTeams(tx: Tx, before: MatchRow, after: MatchRow): Promise<void> {
  const teamIds = [...new Set([after, before].flatMap(teamIdsOfMatch))];
  const teams = await tx.db.selectFrom('teams').select(['id', 'name']).where('id', 'in', teamIds).execute();
  const told = new Set<string>();
  for (const teamId of teamIds) {
    const { hostTeamId, guestTeamId } = teamIdsOfMatch(after).includes(teamId) ? after : before;
    const opponent = teams.find(({ id }) => id === (teamId === hostTeamId ? guestTeamId : hostTeamId));
    const userIds = (await memberIds(tx, teamId)).filter((userId) => !told.has(userId));
    for (const userId of userIds) told.add(userId);
    await inboxOf(tx, userIds).notify({
      kind: after.isVoid ? 'matchVoided' : 'matchCorrected',
      subject: opponent?.name ?? '',
      targetId: after.offerId ?? after.id,
      day: after.playedOn,
    });
  }
  if (told.size > 0) tx.announce({ kind: 'stale', topics: ['offers'], userIds: [...told] });
}

export async function correctOrVoid(editor: RecordEditor, change: Correction | Voiding): Promise<void> {
  const { tx } = editor;
  const before = await loadMatch(tx, change.matchId);
  const after = repairedMatch(before, change);
  await repairMatch(editor, before, after, change);
  if (after.offerId) {
    await tx.db
      .deleteFrom('appearances')
      .where('offerId', '=', after.offerId)
      .where('teamId', 'not in', teamIdsOfMatch(after))
      .execute();
  }
  await alertTeams(tx, before, after);
}
