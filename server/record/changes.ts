import type { MatchScore } from '@/domain/matchScore';
import type { Sides } from '@/domain/record';
import type { SetRule, SetScore } from '@/domain/sets';

/** A match from a sheet. The caller has checked its score, and that the record lacks it. */
export interface Addition extends Sides {
  kind: 'add';
  score: MatchScore;
  playedAt: number;
  /** Its place in the order. By default, its time of play. */
  confirmedAt?: number;
}

/** A result settled in the app, now. If the record already has that match, it still counts once. */
export interface Confirmation extends Sides, SetRule {
  kind: 'confirm';
  offerId: string;
  source: 'booked' | 'recorded';
  sets: readonly SetScore[];
  playedAt: number;
}

/** The points of a match known only by its tally, which they add up to. No score moves, so it is no repair. */
export interface Completion {
  kind: 'addPoints';
  matchId: string;
  /** The stored host's first. */
  sets: readonly SetScore[];
}

/** What is left out stays as it is. A void match counts again. */
export interface Correction extends Partial<Sides> {
  kind: 'correct';
  matchId: string;
  reason: string;
  /** The host's first. */
  score?: MatchScore;
  playedAt?: number;
}

export interface Voiding {
  kind: 'void';
  matchId: string;
  reason: string;
}

/** Gives one team another's matches. `mergeTeams` does this and moves all else. */
export interface Merge {
  kind: 'merge';
  fromTeamId: string;
  intoTeamId: string;
  reason: string;
}

export type RecordChange = Addition | Confirmation | Completion | Correction | Voiding | Merge;

export interface ScoreMove {
  teamId: string;
  before: number;
  after: number;
}
