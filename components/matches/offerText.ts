import type { OfferStatus } from '@/domain/offer';
import type { Language } from '@/domain/problem';
import { matchWords } from '@/lib/i18n/matches';
import type { Tone } from '@/lib/theme/tokens';
import type { Offer } from '@/types/matches';

const STATUS_TONES: Record<OfferStatus, Tone> = {
  open: 'up',
  booked: 'accent',
  cancelled: 'secondary',
  resultPending: 'warning',
  confirmed: 'secondary',
  disputed: 'down',
  void: 'secondary',
};

export function statusPill(
  { status, invitedTeamId }: Offer,
  language: Language,
): { label: string; tone: Tone } {
  const words = matchWords[language];
  return {
    label: status === 'open' && invitedTeamId ? words.proposed : words.statuses[status],
    tone: STATUS_TONES[status],
  };
}

export const matchTitle = ({ host, opponent }: Offer): string => `${host.name} – ${opponent?.name}`;

export const sideName = ({ host, opponent }: Offer, teamId: string): string =>
  (host.id === teamId ? host : opponent)?.name ?? '';
