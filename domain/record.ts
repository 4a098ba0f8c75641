import { isSameScore, scoreFromText, swapScore, type MatchScore } from './matchScore';
import type { TextRule } from './text';

/** Booked in the app, recorded in the app after being arranged elsewhere, or imported. */
export const MATCH_SOURCES = ['booked', 'recorded', 'sheet'] as const;
export type MatchSource = (typeof MATCH_SOURCES)[number];

/** `duplicate` voids a second report of a match that the record already has. */
export const REPAIR_KINDS = ['correct', 'void', 'merge', 'duplicate'] as const;
export type RepairKind = (typeof REPAIR_KINDS)[number];

/** Why a team's score moved without its playing. `lateResult` is a match added before others that counted. */
export const ADJUSTMENT_CAUSES = ['correct', 'void', 'merge', 'lateResult'] as const;
export type AdjustmentCause = (typeof ADJUSTMENT_CAUSES)[number];

/** A match that came from a sheet has no offer to take an id from, so its id is made from its number. */
export const importedMatchId = (number: number): string => `m${number}`;

export const isImportedMatchId = (id: string): boolean => /^m\d{1,10}$/.test(id);

export const REPAIR_REASON: TextRule = {
  field: 'reason',
  label: { en: 'Reason', ko: '사유' },
  min: 1,
  max: 500,
  multiline: true,
};

export interface Sides {
  hostTeamId: string;
  guestTeamId: string;
}

/** Two teams and their result as it is stored, the host's figures first. */
export interface StoredResult extends Sides {
  sets: string;
}

export const teamIdsOfMatch = ({ hostTeamId, guestTeamId }: Sides): string[] => [hostTeamId, guestTeamId];

/** The result from one of its teams' side. */
export const scoreSeenBy = (teamId: string, { hostTeamId, sets }: StoredResult): MatchScore =>
  teamId === hostTeamId ? scoreFromText(sets) : swapScore(scoreFromText(sets));

export const isSamePair = (a: Sides, b: Sides): boolean =>
  (a.hostTeamId === b.hostTeamId && a.guestTeamId === b.guestTeamId) ||
  (a.hostTeamId === b.guestTeamId && a.guestTeamId === b.hostTeamId);

/** The same two teams and figures, from either side. Two such results of one day are one match. */
export const isSameResult = (a: StoredResult, b: StoredResult): boolean =>
  isSamePair(a, b) && isSameScore(scoreFromText(a.sets), scoreSeenBy(a.hostTeamId, b));
