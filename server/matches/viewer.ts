import type { Reader } from '../db/database';
import type { TeamRow } from '../db/schema';
import { chosenMembership, membershipsOf } from '../teams/roster';
import { loadTeam } from '../teams/teams';

/** The team that a list of offers is drawn up for, and every team that its reader manages. */
export interface Viewer {
  team: TeamRow;
  managedIds: string[];
}

/** For the named team of the caller's, or their first. Undefined for someone with no team. */
export async function loadViewer(
  reader: Reader,
  userId: string,
  teamId?: string,
): Promise<Viewer | undefined> {
  const memberships = await membershipsOf(reader, userId);
  const chosen =
    memberships.find((membership) => membership.teamId === (teamId ?? membership.teamId)) ??
    (await chosenMembership(reader, userId, teamId));
  if (!chosen) return undefined;
  return {
    team: await loadTeam(reader, chosen.teamId),
    managedIds: memberships.filter(({ role }) => role === 'manager').map((membership) => membership.teamId),
  };
}
