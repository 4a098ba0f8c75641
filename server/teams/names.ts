import { nameKey } from '@/domain/text';

import type { Reader, Tx } from '../db/database';
import { toFlag, type TeamRow } from '../db/schema';
import { Refusal } from '../refusal';

/** Refuses a name that another team has, or has played under. */
export async function requireFreeName({ db }: Reader, name: string, ownId?: string): Promise<void> {
  const key = nameKey(name);
  const holder = await db.selectFrom('teams').select('id').where('nameKey', '=', key).executeTakeFirst();
  if (holder && holder.id !== ownId) {
    throw new Refusal(409, {
      code: 'team_name_taken',
      en: 'Another team has this name.',
      ko: '이미 사용 중인 팀 이름입니다.',
    });
  }

  const reserved = await db
    .selectFrom('reservedNames')
    .selectAll()
    .where('nameKey', '=', key)
    .executeTakeFirst();
  if (!reserved || (reserved.teamId === ownId && !reserved.barred)) return;
  throw new Refusal(409, {
    code: 'team_name_taken',
    ...(reserved.barred
      ? { en: 'A curator has barred this name.', ko: '협회 담당자가 사용을 막은 이름입니다.' }
      : {
          en: 'Another team has played under this name, so it stays reserved.',
          ko: '다른 팀이 경기에 사용했던 이름이라 쓸 수 없습니다.',
        }),
  });
}

/** Keeps a name for the team that is giving it up. A barred one is kept from that team too. */
export async function reserveName(
  { db }: Tx,
  team: Pick<TeamRow, 'id' | 'name'>,
  { isBarred = false } = {},
): Promise<void> {
  const reservation = { teamId: team.id, barred: toFlag(isBarred) };
  await db
    .insertInto('reservedNames')
    .values({ ...reservation, nameKey: nameKey(team.name) })
    .onConflict((conflict) => conflict.column('nameKey').doUpdateSet(reservation))
    .execute();
}
