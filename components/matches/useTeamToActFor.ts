import { useMyTeams, type MyMembership } from '@/lib/hooks/useMe';

/** The team that a form is for: the one that it names, or else my usual one. Undefined unless I manage it. */
export function useTeamToActFor(namedId?: string): MyMembership | undefined {
  const { active, acting } = useMyTeams();
  return namedId ? active.find(({ teamId, role }) => teamId === namedId && role === 'manager') : acting;
}
