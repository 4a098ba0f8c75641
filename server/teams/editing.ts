import { toIso } from '@/domain/koreaTime';
import { checkDistrict } from '@/domain/regions';
import { DIVISION_FIXED, isDivisionFixed } from '@/domain/team';
import { nameKey } from '@/domain/text';
import type { TeamChange, TeamEdit } from '@/types/teams';

import { spendAllowance } from './allowance';
import { requireFreeName, reserveName } from './names';
import { announceTeam, managedTeamIds, memberIds, requireManager } from './roster';
import { loadTeam, updateTeam } from './teams';
import { isCurator } from '../accounts/users';
import { audit } from '../audit';
import { requireUnchanged } from '../conflicts';
import type { Reader, Tx } from '../db/database';
import type { TeamRow } from '../db/schema';
import { announceOpenOffers } from '../matches/offerRecords';
import { selectOffersOfTeam } from '../matches/teamOffers';
import { Refusal, refuseIf } from '../refusal';
import { changedFields } from '../util/changedFields';

/** A match that has started counts as played, although its result may be confirmed after the team has changed. */
async function hasUnsettledMatch(reader: Reader, teamId: string): Promise<boolean> {
  const started = await selectOffersOfTeam(reader, teamId, ['booked', 'resultPending', 'disputed'])
    .where('startAt', '<=', toIso(reader.now))
    .limit(1)
    .execute();
  return started.length > 0;
}

async function noteChange(tx: Tx, teamId: string, kind: TeamChange['kind'], former: string): Promise<void> {
  const changedAt = toIso(tx.now);
  await tx.db
    .insertInto('teamChanges')
    .values({ teamId, kind, former, changedAt })
    .onConflict((conflict) => conflict.columns(['teamId', 'kind', 'former']).doUpdateSet({ changedAt }))
    .execute();
}

/** A name or home is remembered only if the team played under it, so a loop of changes hoards and hides nothing. */
async function rename(tx: Tx, team: TeamRow, name: string): Promise<Partial<TeamRow>> {
  if (nameKey(name) === team.nameKey) return {};
  await requireFreeName(tx, name, team.id);
  if (team.playedUnderName || (await hasUnsettledMatch(tx, team.id))) {
    await reserveName(tx, team);
    await noteChange(tx, team.id, 'name', team.name);
  }
  return { nameKey: nameKey(name), playedUnderName: 0 };
}

async function moveHome(tx: Tx, team: TeamRow): Promise<Partial<TeamRow>> {
  if (team.playedFromHome || (await hasUnsettledMatch(tx, team.id)))
    await noteChange(tx, team.id, 'home', team.districtCode);
  return { playedFromHome: 0 };
}

/** Managers edit everything but a fixed division. A curator edits any team's division, and that is audited. */
async function authorise(
  tx: Tx,
  userId: string,
  team: TeamRow,
  changes: TeamEdit,
  sent: TeamEdit,
): Promise<void> {
  const { division, ...others } = sent;
  const isManager = (await managedTeamIds(tx, userId)).includes(team.id);
  const mayCurate = division !== undefined && (await isCurator(tx, userId));
  if (!mayCurate || Object.keys(others).length > 0) await requireManager(tx, userId, team.id);
  if (changes.division === undefined || (isManager && !isDivisionFixed(team))) return;

  if (!mayCurate) throw new Refusal(403, DIVISION_FIXED);
  await audit(tx, userId, 'changeDivision', team.id, { from: team.division, to: division });
}

export async function editTeam(
  tx: Tx,
  userId: string,
  id: string,
  { expected, ...edit }: TeamEdit,
): Promise<void> {
  const team = await loadTeam(tx, id);
  const changes = changedFields(team, edit);
  await authorise(tx, userId, team, changes, edit);
  requireUnchanged(team, edit, expected);
  const { provinceCode, districtCode } = { ...team, ...changes };
  refuseIf(400, checkDistrict(provinceCode, districtCode));
  if (Object.keys(changes).length === 0) return;

  await spendAllowance(tx, userId, 'teamEdits');
  await updateTeam(tx, id, {
    ...changes,
    ...(changes.name !== undefined && (await rename(tx, team, changes.name))),
    ...(changes.districtCode !== undefined && (await moveHome(tx, team))),
  });
  announceTeam(tx, id, await memberIds(tx, id));
  if (changes.division !== undefined) await announceOpenOffers(tx, id);
}
