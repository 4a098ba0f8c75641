import { toIso } from '@/domain/koreaTime';
import { sidesOf } from '@/domain/offer';
import { teamIdsOfMatch } from '@/domain/record';
import type { NewReport, Report } from '@/types/moderation';

import { announceReviewList, putBeforeCurators } from './curators';
import { matchSummaries } from './matchSummaries';
import { requireOutsideCurator } from './neutral';
import { requireCurator } from '../accounts/users';
import { audit } from '../audit';
import type { Reader, Tx } from '../db/database';
import { viewOffer } from '../matches/offerPage';
import { findMatch } from '../record/matches';
import { found, Refusal } from '../refusal';
import { spendAllowance } from '../teams/allowance';
import { teamIdsOf } from '../teams/roster';
import { loadAnyTeam, loadTeam } from '../teams/teams';

type Subject = Pick<Report, 'teamId' | 'matchId'>;

/** People can report any match that they can see, played or not. */
async function reportedMatch(
  reader: Reader,
  userId: string,
  id: string,
  teamId?: string | null,
): Promise<Subject> {
  const match = await findMatch(reader, id);
  const sides = match ? teamIdsOfMatch(match) : sidesOf(await viewOffer(reader, userId, id));
  const ownIds = await teamIdsOf(reader, userId);
  const side = teamId ?? sides.find((sideId) => !ownIds.includes(sideId)) ?? sides[0];
  if (side && sides.includes(side)) return { teamId: side, matchId: match?.id ?? id };
  throw new Refusal(400, {
    code: 'team_not_in_match',
    en: 'That team is not in this match.',
    ko: '이 경기에 참가하지 않은 팀입니다.',
  });
}

/** The same words about the same thing are one report while it waits. */
export async function fileReport(
  tx: Tx,
  userId: string,
  { teamId, matchId, reason }: NewReport,
): Promise<Report> {
  const subject: Subject = matchId
    ? await reportedMatch(tx, userId, matchId, teamId)
    : { teamId: (await loadTeam(tx, teamId ?? '')).id, matchId: null };
  const waiting = await tx.db
    .selectFrom('reviewItems')
    .select(['id', 'matchId', 'createdAt'])
    .where('reporterId', '=', userId)
    .where('teamId', '=', subject.teamId)
    .where('reason', '=', reason)
    .where('closedAt', 'is', null)
    .execute();
  const same = waiting.find((report) => report.matchId === subject.matchId);
  if (same) return { ...same, ...subject, reason };

  await spendAllowance(tx, userId, 'reports');
  const [id] = (await putBeforeCurators(tx, [
    { ...subject, kind: 'report', reporterId: userId, reason },
  ])) as [string];
  return { ...subject, id, reason, createdAt: toIso(tx.now) };
}

/** Takes an item off the list. One that another curator has just dismissed stays as it is. */
export async function dismissItem(tx: Tx, userId: string, id: string): Promise<void> {
  await requireCurator(tx, userId);
  const item = found(
    await tx.db.selectFrom('reviewItems').selectAll().where('id', '=', id).executeTakeFirst(),
    {
      en: 'item',
      ko: '항목',
    },
  );
  const match = item.matchId ? (await matchSummaries(tx, [item.matchId])).get(item.matchId) : undefined;
  await requireOutsideCurator(tx, userId, match?.teams.map((team) => team.id) ?? [item.teamId]);
  if (item.closedAt !== null) return;

  const winsWhenClosed = item.kind === 'narrow' ? (await loadAnyTeam(tx, item.teamId)).wins : null;
  await tx.db
    .updateTable('reviewItems')
    .set({ closedAt: toIso(tx.now), winsWhenClosed })
    .where('id', '=', id)
    .execute();
  await audit(tx, userId, 'dismiss', item.teamId, { id, kind: item.kind, matchId: item.matchId });
  announceReviewList(tx);
}
