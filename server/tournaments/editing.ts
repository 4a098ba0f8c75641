import { checkDates } from '@/domain/tournament';
import type { NewTournament, TournamentEdit } from '@/types/tournaments';

import { requireCurator } from '../accounts/users';
import { audit } from '../audit';
import { viewTournament } from './listing';
import type { Tx } from '../db/database';
import { toFlag, type TournamentRow } from '../db/schema';
import { refuseIf } from '../refusal';
import { newId } from '../util/ids';

async function save(tx: Tx, userId: string, id: string, input: NewTournament): Promise<void> {
  refuseIf(400, checkDates(input));
  const { name, organiser, venue, provinceCode, eventStart, eventEnd, entryStart, entryEnd } = input;
  const row: TournamentRow = {
    ...{ id, name, organiser, venue, provinceCode, eventStart, eventEnd, entryStart, entryEnd },
    divisions: JSON.stringify(input.divisions ?? []),
    fee: input.fee ?? null,
    rulesText: input.rulesText ?? '',
    published: toFlag(input.published ?? false),
    updatedBy: userId,
  };
  await tx.db
    .insertInto('tournaments')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  tx.announce({ kind: 'stale', topics: ['tournaments'] });
}

export async function createTournament(tx: Tx, userId: string, input: NewTournament): Promise<string> {
  await requireCurator(tx, userId);
  const id = newId();
  await save(tx, userId, id, input);
  await audit(tx, userId, 'createTournament', id);
  return id;
}

export async function editTournament(
  tx: Tx,
  userId: string,
  id: string,
  edit: TournamentEdit,
): Promise<void> {
  await requireCurator(tx, userId);
  await save(tx, userId, id, { ...(await viewTournament(tx, userId, id)), ...edit });
  await audit(tx, userId, 'editTournament', id, { fields: Object.keys(edit) });
}
