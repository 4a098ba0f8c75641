import { addMonths, koreaDay, startOfDay } from './koreaTime';
import { hasPoints, type MatchScore } from './matchScore';
import { countSets, type SetScore } from './sets';

export const PERIODS = ['3m', '12m', 'all'] as const;
export type Period = (typeof PERIODS)[number];

export const TIERS = ['stronger', 'similar', 'weaker'] as const;
export type Tier = (typeof TIERS)[number];

export const CUE_KINDS = [
  'closeFifthSet',
  'thirdSet',
  'firstSet',
  'fromBehind',
  'fromAhead',
  'vsStronger',
  'vsWeaker',
] as const;
export type CueKind = (typeof CUE_KINDS)[number];

/** Neither a report nor a cue rests on fewer matches than this. */
export const MIN_MATCHES = 3;
export const SIMILAR_WITHIN = 50;
/** A fifth set is close when decided by at most a fifth of its length: 3 points of 15, 4 of 21, 5 of 25. */
const CLOSE_SHARE = 1 / 5;

/** A match from one team's side: that team is the `host` of every set. */
export interface PlayedMatch extends MatchScore {
  decidingSetPoints: number;
  scoreBefore: number;
  opponentScoreBefore: number;
}

export interface WinRecord {
  wins: number;
  losses: number;
}

export interface Cue extends WinRecord {
  kind: CueKind;
  isStrength: boolean;
}

export interface Figures extends WinRecord {
  /** 0 to 1. */
  winRate: number;
  setsWon: number;
  setsLost: number;
  setDifference: number;
  /** The matches whose points are known. The two margins are about these alone, and null if there are none. */
  matchesWithPoints: number;
  pointMarginPerSet: number | null;
  pointMarginPerMatch: number | null;
  tiers: Record<Tier, WinRecord>;
  cues: Cue[];
}

/** The first moment of a period: the same date three or twelve months ago. */
export const periodStart = (period: Period, now: number): number =>
  period === 'all' ? 0 : startOfDay(addMonths(koreaDay(now), period === '3m' ? -3 : -12));

function tierOf({ scoreBefore, opponentScoreBefore }: PlayedMatch): Tier {
  const lead = opponentScoreBefore - scoreBefore;
  if (Math.abs(lead) <= SIMILAR_WITHIN) return 'similar';
  return lead > 0 ? 'stronger' : 'weaker';
}

const marginOf = (set: SetScore | undefined): number => (set ? set.host - set.guest : NaN);
const wonMatch = (match: PlayedMatch): boolean => marginOf(match.tally) > 0;
const wonFirstSet = (match: PlayedMatch): boolean => marginOf(match.sets[0]) > 0;

function recordOf(matches: readonly PlayedMatch[], won = wonMatch): WinRecord {
  const wins = matches.filter(won).length;
  return { wins, losses: matches.length - wins };
}

interface CueRule {
  covers: (match: PlayedMatch) => boolean;
  won?: (match: PlayedMatch) => boolean;
  /** The win rate from which it is a strength, and up to which it is a weakness. */
  strong: number;
  weak: number;
}

/** Even contests cut at thirds; the others allow for what is usual from that position. A tally alone has no first set. */
const CUE_RULES: Record<CueKind, CueRule> = {
  closeFifthSet: {
    covers: ({ sets, decidingSetPoints }) =>
      Math.abs(marginOf(sets[4])) <= Math.round(decidingSetPoints * CLOSE_SHARE),
    strong: 2 / 3,
    weak: 1 / 3,
  },
  thirdSet: {
    covers: ({ tally }) => tally.host + tally.guest === 3 && Math.abs(marginOf(tally)) === 1,
    strong: 2 / 3,
    weak: 1 / 3,
  },
  firstSet: { covers: hasPoints, won: wonFirstSet, strong: 2 / 3, weak: 1 / 3 },
  fromBehind: { covers: (match) => hasPoints(match) && !wonFirstSet(match), strong: 1 / 2, weak: 1 / 10 },
  fromAhead: { covers: wonFirstSet, strong: 9 / 10, weak: 1 / 2 },
  vsStronger: { covers: (match) => tierOf(match) === 'stronger', strong: 1 / 2, weak: 1 / 5 },
  vsWeaker: { covers: (match) => tierOf(match) === 'weaker', strong: 4 / 5, weak: 1 / 2 },
};

function cuesOf(matches: readonly PlayedMatch[]): Cue[] {
  return CUE_KINDS.flatMap((kind) => {
    const { covers, won, strong, weak } = CUE_RULES[kind];
    const covered = matches.filter(covers);
    const record = recordOf(covered, won);
    const rate = record.wins / covered.length;
    const isTelling = covered.length >= MIN_MATCHES && (rate >= strong || rate <= weak);
    return isTelling ? [{ kind, isStrength: rate >= strong, ...record }] : [];
  });
}

/** The Insight Report's figures, or null when there are too few matches to say anything. */
export function analyse(matches: readonly PlayedMatch[]): Figures | null {
  if (matches.length < MIN_MATCHES) return null;
  const record = recordOf(matches);
  const setsWon = matches.reduce((sum, { tally }) => sum + tally.host, 0);
  const setsLost = matches.reduce((sum, { tally }) => sum + tally.guest, 0);
  const knownSets = matches.flatMap((match) => match.sets);
  const matchesWithPoints = matches.filter(hasPoints).length;
  const { pointsFor, pointsAgainst } = countSets(knownSets);
  const marginPer = (count: number): number | null =>
    count > 0 ? (pointsFor - pointsAgainst) / count : null;
  const against = (tier: Tier): WinRecord => recordOf(matches.filter((match) => tierOf(match) === tier));
  return {
    ...record,
    winRate: record.wins / matches.length,
    setsWon,
    setsLost,
    setDifference: setsWon - setsLost,
    matchesWithPoints,
    pointMarginPerSet: marginPer(knownSets.length),
    pointMarginPerMatch: marginPer(matchesWithPoints),
    tiers: { stronger: against('stronger'), similar: against('similar'), weaker: against('weaker') },
    cues: cuesOf(matches),
  };
}
