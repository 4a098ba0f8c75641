import { divisionName } from '@/domain/division';
import { koreaDay } from '@/domain/koreaTime';
import type { OfferStatus } from '@/domain/offer';
import type { Language } from '@/domain/problem';
import { DEFAULT_SET_RULE, isSameRule } from '@/domain/sets';
import { formatDateTime, formatWeekday } from '@/lib/i18n/dates';
import { matchWords } from '@/lib/i18n/matches';
import { joined } from '@/lib/i18n/words';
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

/** Of a match arranged elsewhere, only the day is known. */
export const whenText = ({ startAt, arrangedElsewhere }: Offer, language: Language): string =>
  arrangedElsewhere
    ? formatWeekday(koreaDay(Date.parse(startAt)), language)
    : formatDateTime(startAt, language);

/** Whom an offer on the board is for, if not everyone. */
export const divisionText = ({ host, opponent }: Offer, language: Language): string | undefined =>
  host.division && !opponent ? divisionName(host.division, language) : undefined;

/** A row's summary of the terms. It names the set length only where that is not the usual one. */
export function termsText(offer: Offer, language: Language): string {
  const words = matchWords[language];
  const rule = !isSameRule(offer, DEFAULT_SET_RULE) && words.rule(offer);
  return joined(divisionText(offer, language), words.formats[offer.format], rule);
}

export const sideName = ({ host, opponent }: Offer, teamId: string): string =>
  (host.id === teamId ? host : opponent)?.name ?? '';
