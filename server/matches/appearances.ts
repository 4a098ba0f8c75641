import type { Page } from '@/types/common';
import type { MyMatch } from '@/types/matches';

import type { Reader, Tx } from '../db/database';
import { Refusal } from '../refusal';
import { completeOffers } from './offerRecords';
import { memberIds } from '../teams/roster';
import { newId } from '../util/ids';
import { toPage } from '../util/paging';

/** Replaces one team's list of who played. */
export async function saveAppearances(
  tx: Tx,
  offerId: string,
  teamId: string,
  playerIds: string[],
): Promise<void> {
  const members = await memberIds(tx, teamId);
  if (!playerIds.every((userId) => members.includes(userId))) {
    throw new Refusal(400, {
      code: 'not_a_member',
      en: "Only your own team's active members can be listed as players.",
      ko: '우리 팀의 현재 팀원만 출전 명단에 넣을 수 있습니다.',
    });
  }
  await tx.db.deleteFrom('appearances').where('offerId', '=', offerId).where('teamId', '=', teamId).execute();
  const rows = [...new Set(playerIds)].map((userId) => ({ id: newId(), offerId, teamId, userId }));
  if (rows.length > 0) await tx.db.insertInto('appearances').values(rows).execute();
}

/** The confirmed matches that a person appeared in, newest first, whether or not they are still in the team. */
export async function matchesPlayedBy(reader: Reader, userId: string, limit: number): Promise<Page<MyMatch>> {
  const rows = await reader.db
    .selectFrom('appearances')
    .innerJoin('offers', 'offers.id', 'appearances.offerId')
    .innerJoin('results', 'results.offerId', 'offers.id')
    .selectAll('offers')
    .select('appearances.teamId')
    .where('userId', '=', userId)
    .where('confirmedAt', 'is not', null)
    .orderBy('startAt', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(await completeOffers(reader, rows), limit);
}
