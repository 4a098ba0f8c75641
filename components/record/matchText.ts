import { scoreToText, type MatchScore } from '@/domain/matchScore';
import type { MatchFigures } from '@/types/record';

/** With hyphens that do not break, so that a set stays on one line. */
export const scoreText = (score: MatchScore): string => scoreToText(score).replace(/-/g, '\u2011');

/** `가람 25-20 25-18 나래`. */
export const resultText = (match: MatchFigures): string =>
  `${match.host.name} ${scoreText(match)} ${match.guest.name}`;
