import type { Totals } from '@/domain/elo';
import type { Day } from '@/domain/koreaTime';
import type { AdjustmentCause, MatchSource, RepairKind, StoredResult } from '@/domain/record';
import type { SetRule } from '@/domain/sets';

import type { Flag, Time } from './columns';

/** What a repair can change about a match. `sets` is as `scoreToText` writes it. */
export interface MatchFigures extends StoredResult {
  playedAt: Time;
  /** The Korean day of `playedAt`. */
  playedOn: Day;
  isVoid: Flag;
}

/**
 * The record: one row a match, and the truth from which every score is derived. Matches count in order of
 * `confirmedAt`, then of `number`. A match between two teams that were merged is void, with one team on both sides.
 */
export interface MatchRow extends MatchFigures, SetRule {
  /** The order of arrival. */
  number: number;
  /** Its offer's id, or `m` and its number if it came from a sheet first. */
  id: string;
  /** Null unless the app has this match. */
  offerId: string | null;
  source: MatchSource;
  confirmedAt: Time;
}

/** One repair of one match, with the figures that the match had before it. */
export interface RepairRow extends MatchFigures {
  matchId: string;
  /** 1 for a match's first repair. */
  revision: number;
  kind: RepairKind;
  reason: string;
  /** For a duplicate, the match that it repeats. */
  sameMatchId: string | null;
  repairedAt: Time;
}

/**
 * One team's side of a match that counts, with its totals afterwards. Derived from the record. The opponent's
 * score is in the opponent's row alone, so a repair writes to no team that it leaves as it was.
 */
export interface LedgerRow extends Totals {
  matchNumber: number;
  teamId: string;
  opponentId: string;
  isHost: Flag;
  offerId: string | null;
  playedAt: Time;
  confirmedAt: Time;
  /** The Korean day of `confirmedAt`. It never falls from one of a team's rows to the next. */
  day: Day;
  /** This team's figures first. */
  sets: string;
  scoreBefore: number;
  k: number;
  change: number;
}

/** A line in a team's history: how far a change to earlier matches moved its score, and why. */
export interface AdjustmentRow {
  teamId: string;
  /** The order in which they were made, shared by all the teams that one change moved. */
  number: number;
  cause: AdjustmentCause;
  /** Null when several matches changed at once. */
  matchId: string | null;
  reason: string;
  change: number;
  at: Time;
}

/** A name that import files use. It keeps its team through renames and deletion. */
export interface ImportedNameRow {
  nameKey: string;
  teamId: string;
  /** The key of the name alone, where the label is part of `nameKey`. */
  baseKey: string | null;
  /** The division as the sheet wrote it. */
  label: string;
  /** The home that the sheet gave. Null after `link`, until a sheet gives one. */
  districtCode: string | null;
}

export interface RecordTables {
  matches: MatchRow;
  repairs: RepairRow;
  ledger: LedgerRow;
  adjustments: AdjustmentRow;
  importedNames: ImportedNameRow;
}
