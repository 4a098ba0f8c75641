import { MATCH_ALERTS, TOURNAMENT_ALERTS, type AlertKind, type AlertMessage } from '@/domain/alerts';

const ABOUT_WHAT_IS_GONE: readonly AlertKind[] = ['teamDeleted', 'teamRemoved', 'tournamentUnpublished'];

/** The screen that an alert opens. One that tells of something gone has none. */
export function alertLink({ kind, targetId }: AlertMessage): string | undefined {
  const isAmong = (kinds: readonly AlertKind[]): boolean => kinds.includes(kind);
  if (isAmong(ABOUT_WHAT_IS_GONE)) return undefined;
  if (isAmong(MATCH_ALERTS)) return `/match/${targetId}`;
  if (isAmong(TOURNAMENT_ALERTS)) return `/tournament/${targetId}`;
  if (kind === 'reviewNeeded') return '/curator/disputes';
  return kind === 'joinRequested' ? `/team/${targetId}/edit` : `/team/${targetId}`;
}
