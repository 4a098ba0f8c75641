import { MIN_MATCHES, SIMILAR_WITHIN, type CueKind } from '@/domain/insights';

import { defineWords } from './words';

export const insightWords = defineWords(
  {
    title: 'Insight Report',
    period: 'Period',
    periods: { '3m': '3 months', '12m': '12 months', all: 'All time' },
    notEnough: 'Not enough matches yet',
    notEnoughHint: (matches: number) =>
      `A report needs ${MIN_MATCHES} confirmed matches in the period. This one has ${matches}.`,
    winRate: 'Win rate',
    setDifference: 'Set difference',
    marginPerSet: 'Point margin per set',
    marginPerMatch: 'Point margin per match',
    tallyOnly: (matches: number) =>
      `Figures about points leave out ${matches === 1 ? '1 match that has' : `${matches} matches that have`} only a tally of sets.`,
    chart: 'Score over time',
    chartSummary: (first: number, last: number, low: number, high: number) =>
      `Score over time: from ${first} to ${last}, lowest ${low}, highest ${high}`,
    byOpponent: 'Record by opponent',
    tiers: { stronger: 'Stronger', similar: 'Similar', weaker: 'Weaker' },
    tierHint: `“Similar” is within ${SIMILAR_WITHIN} points before the match.`,
    cuesTitle: 'Strengths and weaknesses',
    noCues: 'No clear pattern in this period.',
    strength: 'Strength',
    weakness: 'Weakness',
    cueCount: (wins: number, count: number) => `Won ${wins} of ${count}`,
    cues: {
      closeFifthSet: ['Wins close 5th sets', 'Loses close 5th sets'],
      thirdSet: ['Wins deciding 3rd sets', 'Loses deciding 3rd sets'],
      firstSet: ['Usually takes the first set', 'Usually drops the first set'],
      fromBehind: ['Comes back after losing the first set', 'Rarely recovers from losing the first set'],
      fromAhead: ['Finishes the job after winning the first set', 'Lets a first-set lead slip'],
      vsStronger: ['Upsets stronger teams', 'Struggles against stronger teams'],
      vsWeaker: ['Reliable against weaker teams', 'Slips up against weaker teams'],
    } as Record<CueKind, [strength: string, weakness: string]>,
  },
  {
    title: '인사이트 리포트',
    period: '기간',
    periods: { '3m': '3개월', '12m': '12개월', all: '전체' },
    notEnough: '아직 경기가 부족합니다',
    notEnoughHint: (matches) =>
      `기간 안에 확정된 경기가 ${MIN_MATCHES}경기 필요합니다. 지금은 ${matches}경기입니다.`,
    winRate: '승률',
    setDifference: '세트 득실차',
    marginPerSet: '세트당 점수 차',
    marginPerMatch: '경기당 점수 차',
    tallyOnly: (matches) => `세트 스코어만 있는 ${matches}경기는 점수 차 계산에서 제외했습니다.`,
    chart: '점수 추이',
    chartSummary: (first, last, low, high) =>
      `점수 추이: ${first}점에서 ${last}점, 최저 ${low}점, 최고 ${high}점`,
    byOpponent: '상대 수준별 전적',
    tiers: { stronger: '강한 팀', similar: '비슷한 팀', weaker: '약한 팀' },
    tierHint: `경기 전 점수 차가 ${SIMILAR_WITHIN}점 이내면 ‘비슷한 팀’입니다.`,
    cuesTitle: '강점과 약점',
    noCues: '이 기간에는 뚜렷한 경향이 없습니다.',
    strength: '강점',
    weakness: '약점',
    cueCount: (wins, count) => `${count}번 중 ${wins}번 승리`,
    cues: {
      closeFifthSet: ['5세트 접전에 강합니다', '5세트 접전에 약합니다'],
      thirdSet: ['마지막 3세트에 강합니다', '마지막 3세트에 약합니다'],
      firstSet: ['첫 세트를 잘 따냅니다', '첫 세트를 자주 내줍니다'],
      fromBehind: ['첫 세트를 내주고도 뒤집습니다', '첫 세트를 내주면 뒤집지 못합니다'],
      fromAhead: ['첫 세트를 따면 놓치지 않습니다', '첫 세트를 따고도 역전을 허용합니다'],
      vsStronger: ['강한 팀을 잘 잡습니다', '강한 팀에 고전합니다'],
      vsWeaker: ['약한 팀을 확실히 이깁니다', '약한 팀에 발목을 잡힙니다'],
    },
  },
);
