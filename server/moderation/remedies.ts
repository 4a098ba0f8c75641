import { toIso } from '@/domain/koreaTime';
import { UNDER_WAY } from '@/domain/offer';
import { logoPath } from '@/domain/team';
import { nameKey } from '@/domain/text';
import type { TeamRemoval, TeamReset } from '@/types/moderation';

import { announceReviewList } from './curators';
import { requireOutsideCurator } from './neutral';
import { audit } from '../audit';
import { requireUnchanged } from '../conflicts';
import type { Tx } from '../db/database';
import type { TeamRow } from '../db/schema';
import { callOff } from '../matches/booking';
import { voidMatch } from '../matches/results';
import { offersOfTeam } from '../matches/teamOffers';
import { voidMatchesOfTeam } from '../record/repairs';
import { retireTeam } from '../teams/deletion';
import { storeLogo } from '../teams/logos';
import { reserveName } from '../teams/names';
import { alertAbout, announceTeam, memberIds } from '../teams/roster';
import { loadAnyTeam, loadTeam, updateTeam } from '../teams/teams';
import { newId } from '../util/ids';

const PLAIN_NAME_LETTERS = 8;

/**
 * Gives the team a name that says nothing, bars the old one for everybody, and takes its former names off its page.
 * The new one is random, so that nobody can have taken it beforehand.
 */
async function resetName(tx: Tx, team: TeamRow): Promise<string> {
  const name = `Team ${newId(PLAIN_NAME_LETTERS)}`;
  await reserveName(tx, team, { isBarred: true });
  await tx.db.deleteFrom('teamChanges').where('teamId', '=', team.id).where('kind', '=', 'name').execute();
  await updateTeam(tx, team.id, { name, nameKey: nameKey(name), playedUnderName: 0 });
  return name;
}

export async function resetTeam(
  tx: Tx,
  userId: string,
  id: string,
  { part, reason, expected }: TeamReset,
): Promise<void> {
  await requireOutsideCurator(tx, userId, [id]);
  const team = await loadTeam(tx, id);
  const shown = { name: team.name, intro: team.intro, logoUrl: logoPath(id, team.logoId) };
  requireUnchanged(shown, {}, expected);

  const name = part === 'name' ? await resetName(tx, team) : team.name;
  if (part === 'logo') await storeLogo(tx, id, null);
  if (part === 'intro') await updateTeam(tx, id, { intro: '' });

  await audit(tx, userId, 'resetTeam', id, { part, reason, was: shown[part === 'logo' ? 'logoUrl' : part] });
  announceTeam(tx, id, await memberIds(tx, id));
  announceReviewList(tx);
  await alertAbout(tx, await memberIds(tx, id, 'manager'), 'teamReset', { id, name });
}

/** Nobody is left to play or answer them, so matches to come are cancelled and unsettled ones are void. */
async function endMatchesUnderWay(tx: Tx, userId: string, teamId: string): Promise<void> {
  for (const offer of await offersOfTeam(tx, teamId, UNDER_WAY)) {
    const isToCome = offer.status === 'open' || offer.startAt > toIso(tx.now);
    await (isToCome ? callOff(tx, userId, offer, teamId) : voidMatch(tx, offer));
  }
}

/** Also works on a team that is already gone, whose matches may still need voiding. */
export async function removeTeam(
  tx: Tx,
  userId: string,
  id: string,
  { reason, voidMatches = false }: TeamRemoval,
): Promise<void> {
  await requireOutsideCurator(tx, userId, [id]);
  const team = await loadAnyTeam(tx, id);
  await endMatchesUnderWay(tx, userId, id);
  const voided = voidMatches ? await voidMatchesOfTeam(tx, id, reason) : 0;
  if (team.deletedAt === null) await alertAbout(tx, await retireTeam(tx, team), 'teamRemoved', team);

  await updateTeam(tx, id, { removedByCurator: 1 });
  await tx.db
    .updateTable('reviewItems')
    .set({ closedAt: toIso(tx.now) })
    .where('teamId', '=', id)
    .where('kind', '=', 'report')
    .where('closedAt', 'is', null)
    .execute();
  await audit(tx, userId, 'removeTeam', id, { reason, voidMatches, voided });
  announceTeam(tx, id);
  announceReviewList(tx);
}
