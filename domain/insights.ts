import { addMonths, koreaDay, startOfDay } from './koreaTime';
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
/** A fifth set is close when it is decided by at most this many points. */
const CLOSE_MARGIN = 3;

/** A match from one team's side: that team is the `host` of every set. */
export interface PlayedMatch {
  sets: readonly SetScore[];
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
  pointMarginPerSet: number;
  pointMarginPerMatch: number;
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
const wonMatch = (match: PlayedMatch): boolean => marginOf(match.sets.at(-1)) > 0;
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

/** Even contests cut at thirds; the others allow for what is usual from that position. */
const CUE_RULES: Record<CueKind, CueRule> = {
  closeFifthSet: {
    covers: ({ sets }) => Math.abs(marginOf(sets[4])) <= CLOSE_MARGIN,
    strong: 2 / 3,
    weak: 1 / 3,
  },
  thirdSet: {
    covers: ({ sets }) => sets.length === 3 && marginOf(sets[0]) * marginOf(sets[1]) < 0,
    strong: 2 / 3,
    weak: 1 / 3,
  },
  firstSet: { covers: () => true, won: wonFirstSet, strong: 2 / 3, weak: 1 / 3 },
  fromBehind: { covers: (match) => !wonFirstSet(match), strong: 1 / 2, weak: 1 / 10 },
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
  const { setsWon, setsLost, pointsFor, pointsAgainst } = countSets(matches.flatMap((match) => match.sets));
  const against = (tier: Tier): WinRecord => recordOf(matches.filter((match) => tierOf(match) === tier));
  return {
    ...record,
    winRate: record.wins / matches.length,
    setsWon,
    setsLost,
    setDifference: setsWon - setsLost,
    pointMarginPerSet: (pointsFor - pointsAgainst) / (setsWon + setsLost),
    pointMarginPerMatch: (pointsFor - pointsAgainst) / matches.length,
    tiers: { stronger: against('stronger'), similar: against('similar'), weaker: against('weaker') },
    cues: cuesOf(matches),
  };
}
