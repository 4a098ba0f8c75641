import { koreaDay } from '@/domain/koreaTime';
import { checkDates } from '@/domain/tournament';
import type { NewTournament, Tournament, TournamentEdit } from '@/types/tournaments';

import { requireCurator } from '../accounts/users';
import { inboxOf } from '../alerts/inbox';
import { audit } from '../audit';
import { requireUnchanged } from '../conflicts';
import { followerIds } from './follows';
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

/** What a follower has planned around. */
const PLACE_AND_DATES = ['venue', 'provinceCode', 'entryEnd', 'eventStart', 'eventEnd'] as const;

async function alertFollowers(tx: Tx, before: Tournament, after: Tournament): Promise<void> {
  const hasMoved = PLACE_AND_DATES.some((field) => before[field] !== after[field]);
  const isNews = before.published !== after.published || (after.published && hasMoved);
  const isOver = [before, after].every(({ eventEnd }) => eventEnd < koreaDay(tx.now));
  if (!isNews || isOver) return;
  const kind = !after.published
    ? 'tournamentUnpublished'
    : before.published
      ? 'tournamentChanged'
      : 'tournamentRelisted';
  // An unpublished edit is a draft, which followers may not see.
  const { name, eventStart } = after.published ? after : before;
  await inboxOf(tx, await followerIds(tx, after.id)).notify({
    kind,
    subject: name,
    targetId: after.id,
    day: eventStart,
  });
}

export async function editTournament(
  tx: Tx,
  userId: string,
  id: string,
  { expected, ...edit }: TournamentEdit,
): Promise<void> {
  await requireCurator(tx, userId);
  const before = await viewTournament(tx, userId, id);
  requireUnchanged(before, edit, expected);
  const after = { ...before, ...edit };
  await save(tx, userId, id, after);
  await alertFollowers(tx, before, after);
  await audit(tx, userId, 'editTournament', id, { fields: Object.keys(edit) });
}
