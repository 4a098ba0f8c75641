import type { Reader } from '../db/database';
import type { TeamRow } from '../db/schema';
import { Refusal } from '../refusal';
import { membershipsOf } from '../teams/roster';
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
  const chosen = memberships.find((membership) => teamId === undefined || membership.teamId === teamId);
  if (!chosen && teamId !== undefined) {
    throw new Refusal(403, {
      code: 'members_only',
      en: "Only this team's members can see this.",
      ko: '이 팀의 팀원만 볼 수 있습니다.',
    });
  }
  if (!chosen) return undefined;
  return {
    team: await loadTeam(reader, chosen.teamId),
    managedIds: memberships.filter(({ role }) => role === 'manager').map((membership) => membership.teamId),
  };
}
