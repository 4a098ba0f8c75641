import { scoreFromText, scoreOfPairs } from '@/domain/matchScore';
import { teamIdsOfMatch } from '@/domain/record';
import type { MatchCorrection, MatchVoiding, RepairPreview } from '@/types/record';

import { repairedMatch } from './corrections';
import { loadMatch, repairsOfMatch } from './matches';
import { repair } from './repairs';
import { planRipple } from './ripple';
import { scoreMoves } from './teamTotals';
import { requireCurator } from '../accounts/users';
import { requireUnchanged } from '../conflicts';
import type { Reader, Tx } from '../db/database';
import type { MatchRow } from '../db/schema';
import { requireNeutral } from '../moderation/neutral';
import { loadAnyTeam } from '../teams/teams';

const REPAIRED_MEANWHILE = {
  en: 'Someone else has repaired this match since you opened it, so nothing was done. Check its figures again.',
  ko: '화면을 연 뒤에 다른 사람이 이 경기를 정정하여 처리하지 않았습니다. 결과를 다시 확인하세요.',
};

/** Loads a match for a curator who belongs to neither of its teams. */
async function loadToRepair(
  reader: Reader,
  userId: string,
  id: string,
): Promise<{ match: MatchRow; revision: number }> {
  await requireCurator(reader, userId);
  const match = await loadMatch(reader, id);
  await requireNeutral(reader, userId, teamIdsOfMatch(match), match.playedAt);
  return { match, revision: (await repairsOfMatch(reader, match.id)).length };
}

/** Corrects a match, or voids it if no sets are given. */
export async function repairAsCurator(
  tx: Tx,
  userId: string,
  matchId: string,
  input: MatchVoiding | MatchCorrection,
): Promise<void> {
  const { revision } = await loadToRepair(tx, userId, matchId);
  requireUnchanged({ revision }, {}, input.expected, REPAIRED_MEANWHILE);
  const shared = { matchId, reason: input.reason };
  await repair(
    tx,
    userId,
    'sets' in input
      ? { kind: 'correct', ...shared, score: scoreOfPairs(input.sets) }
      : { kind: 'void', ...shared },
  );
}

/** What that repair would do. It writes nothing, but takes a `Tx` so that the ledger stands still meanwhile. */
export async function previewRepair(
  tx: Tx,
  userId: string,
  matchId: string,
  sets?: string,
): Promise<RepairPreview> {
  const { match, revision } = await loadToRepair(tx, userId, matchId);
  const shared = { matchId, reason: '' };
  const after = repairedMatch(
    match,
    sets ? { kind: 'correct', ...shared, score: scoreFromText(sets) } : { kind: 'void', ...shared },
  );
  const { teams } = await planRipple(tx.db, [{ before: match, after }]);

  async function effectOn(teamId: string): Promise<RepairPreview['host']> {
    const team = await loadAnyTeam(tx, teamId);
    return { name: team.name, before: team, after: teams.get(teamId)?.after ?? team };
  }
  return {
    revision,
    teamsMoved: scoreMoves(teams).length,
    host: await effectOn(match.hostTeamId),
    guest: await effectOn(match.guestTeamId),
  };
}
