import { divisionsMeet, type Division } from './division';
import { isWithin, NATIONWIDE } from './regions';

/** An offer that came onto the board or left it, with the facts that decide which lists hold it. */
export interface BoardOffer {
  id: string;
  hostScore: number;
  division: Division | null;
  districtCode: string;
  startAt: string;
}

/**
 * A part of the board. A list of offers names the parts that it was drawn from, so that a phone can tell
 * that a change elsewhere leaves it as it is. A bound that is left out excludes nothing, and all are inclusive.
 */
export interface Reach {
  /** A province or district. */
  code?: string;
  /** The division of the team that the list is for. */
  division?: Division | null;
  minScore?: number;
  maxScore?: number;
  minStartAt?: string;
  maxStartAt?: string;
}

export const isInReach = (offer: BoardOffer, reach: Reach): boolean =>
  offer.hostScore >= (reach.minScore ?? -Infinity) &&
  offer.hostScore <= (reach.maxScore ?? Infinity) &&
  offer.startAt >= (reach.minStartAt ?? offer.startAt) &&
  offer.startAt <= (reach.maxStartAt ?? offer.startAt) &&
  isWithin(offer.districtCode, reach.code || NATIONWIDE) &&
  divisionsMeet(offer.division, reach.division ?? null);
