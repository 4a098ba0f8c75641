import { DORMANT_DAYS } from '@/domain/dormancy';
import {
  ELO_SCALE,
  PROVISIONAL_K,
  PROVISIONAL_MATCHES,
  SET_BONUS,
  SETTLED_K,
  STARTING_SCORE,
} from '@/domain/elo';
import { teamInKorean } from '@/domain/korean';
import { grouped, signed } from '@/domain/numbers';
import { TREND_DAYS } from '@/domain/standings';

import { defineWords, plural } from './words';

export const rankingWords = defineWords(
  {
    search: 'Find a team',
    shortcuts: 'My regions',
    summary: (teams: number, since: string) =>
      `${grouped(teams)} ${teams === 1 ? 'team' : 'teams'} · ▲▼ since ${since}`,
    unranked: 'Unranked',
    unrankedHint: 'A first confirmed match earns a rank.',
    isNew: 'NEW',
    provisional: 'Provisional',
    dormant: 'Dormant',
    division: 'Division',
    everybody: 'All teams',
    myTeam: 'My team',
    shared: 'Shared rank',
    setDifference: (difference: number) => `Tie: set difference ${signed(difference)}`,
    matches: (count: number) => plural(count, 'match', 'matches'),
    rank: (rank: number, isShared = false) => `${isShared ? 'Shared ' : ''}#${rank}`,
    divisionRanks: (division: string) => `${division} division`,
    overall: (rank: string) => `Among all teams: ${rank} nationwide`,
    spokenRank: (rank: number) => `Rank ${rank}`,
    spokenFigures: (score: number, wins: number, losses: number) =>
      `${score} points, ${plural(wins, 'win')}, ${plural(losses, 'loss', 'losses')}`,
    spokenTrend: (places: number) =>
      places === 0 ? 'no change' : `${places > 0 ? 'up' : 'down'} ${plural(Math.abs(places), 'place')}`,
    spokenNew: 'newly ranked',
    behind: (points: number, rank: number) => `${plural(points, 'point')} behind #${rank}`,
    level: (rank: number) => `Level on points with #${rank}`,
    leading: 'Top of this list',
    otherRegion: 'Not in this region',
    otherDivision: 'Not in this division',
    nationalRank: (division?: string) => (division ? `${division} national rank` : 'national rank'),
    notRanked: 'unranked',
    firstMatch: 'Play a match to be ranked',
    showMyRow: 'Show in the list',
    emptyTitle: (place?: string, division?: string) =>
      `No ${division ? `${division.toLowerCase()} ` : ''}teams ${place ? `in ${place} ` : ''}yet`,
    emptyHint: 'Create the first one. One confirmed match puts it on the table.',
    noMatchTitle: (query: string) => `No team here matches “${query}”`,
    noMatchHint: 'Try part of the name, or its initial consonants, such as ㄱㄴㅂㄱ.',
    searchNationwide: 'Search nationwide',
    searchEverybody: 'Search all teams nationwide',
    shareList: 'Share this ranking',
    shareTeam: 'Share this team',
    sharedTitle: (list: string, day: string) => `${list} ranking, ${day}`,
    points: (score: number) => `${score} points`,
    copied: 'Copied. Paste it anywhere.',
    copyByHand: 'Select this text and copy it.',
    howTitle: 'How ranking works',
    how: [
      [
        'Score',
        `Every team starts at ${STARTING_SCORE}. A score changes only when a result is confirmed: more for beating a stronger team, less for beating a weaker one.`,
      ],
      [
        'The change',
        `K × (result − expected chance) + set bonus, rounded. The result is 1 for a win and 0 for a loss. A lead of ${ELO_SCALE} points means odds of ten to one. The set bonus is ${SET_BONUS} × (sets won − sets lost) ÷ sets played.`,
      ],
      [
        'Provisional',
        `K is ${PROVISIONAL_K} for a team’s first ${PROVISIONAL_MATCHES} matches, while it finds its level, and ${SETTLED_K} after that.`,
      ],
      [
        'Ties',
        'On the same score, the better set difference ranks higher, then the team with fewer matches. Teams equal on all three share a rank, marked “=”.',
      ],
      [
        'Divisions',
        'The men’s, women’s and mixed lists keep the same order, renumbered from 1. A team has one score, whoever its opponents were.',
      ],
      [
        'Dormant',
        `A team with no match for ${DORMANT_DAYS} days is marked dormant. It keeps its score and rank.`,
      ],
      [
        'Regions and arrows',
        `A province or district lists the teams whose home is there, renumbered from 1. An arrow counts the places gained in that list since the end of the day ${TREND_DAYS} days ago.`,
      ],
    ] as [title: string, text: string][],
    history: 'Score history',
    forecast: 'If we played them',
    forecastHint: (team: string, chance: string, list: string) =>
      `${team} has a ${chance} chance. Each cell gives its change, then its score and its rank in this list: ${list}.`,
    sets: 'Sets',
    ifWin: 'If we win',
    ifLose: 'If we lose',
  },
  {
    search: '팀 찾기',
    shortcuts: '내 지역',
    summary: (teams, since) => `${grouped(teams)}팀 · ▲▼ ${since} 대비`,
    unranked: '순위 없음',
    unrankedHint: '첫 경기 결과가 확정되면 순위가 생깁니다.',
    isNew: 'NEW',
    provisional: '잠정',
    dormant: '휴면',
    division: '부문',
    everybody: '전체',
    myTeam: '우리 팀',
    shared: '공동 순위',
    setDifference: (difference) => `동점 · 세트 득실 ${signed(difference)}`,
    matches: (count) => `${count}경기`,
    rank: (rank, isShared = false) => `${isShared ? '공동 ' : ''}${rank}위`,
    divisionRanks: (division) => `${division} 순위`,
    overall: (rank) => `전체 팀 중 전국 ${rank}`,
    spokenRank: (rank) => `${rank}위`,
    spokenFigures: (score, wins, losses) => `${score}점, ${wins}승 ${losses}패`,
    spokenTrend: (places) =>
      places === 0 ? '변동 없음' : `${Math.abs(places)}계단 ${places > 0 ? '상승' : '하락'}`,
    spokenNew: '새로 진입',
    behind: (points, rank) => `${rank}위까지 ${points}점`,
    level: (rank) => `${rank}위와 동점`,
    leading: '이 목록의 선두',
    otherRegion: '다른 지역 팀',
    otherDivision: '이 부문 팀 아님',
    nationalRank: (division) => (division ? `${division} 전국 순위` : '전국 순위'),
    notRanked: '순위 없음',
    firstMatch: '첫 경기를 치르면 순위가 생깁니다',
    showMyRow: '목록에서 보기',
    emptyTitle: (place, division) =>
      `${place ? `${place}에는 ` : ''}아직 ${division ? `${division} ` : ''}팀이 없습니다`,
    emptyHint: '첫 팀을 만들어 보세요. 한 경기만 확정되면 순위에 오릅니다.',
    noMatchTitle: (query) => `‘${query}’ 검색 결과가 없습니다`,
    noMatchHint: '이름의 일부나 초성(예: ㄱㄴㅂㄱ)으로 찾아보세요.',
    searchNationwide: '전국에서 찾기',
    searchEverybody: '전국 전체 팀에서 찾기',
    shareList: '이 랭킹 공유',
    shareTeam: '이 팀 공유',
    sharedTitle: (list, day) => `${list} 랭킹 (${day})`,
    points: (score) => `${score}점`,
    copied: '복사했습니다. 원하는 곳에 붙여 넣으세요.',
    copyByHand: '아래 글을 선택해 복사하세요.',
    howTitle: '랭킹 산정 방식',
    how: [
      [
        '점수',
        `모든 팀은 ${STARTING_SCORE}점에서 시작합니다. 점수는 결과가 확정될 때만 바뀌며, 강한 팀을 이길수록 많이 오릅니다.`,
      ],
      [
        '점수 변동',
        `K × (결과 − 기대 승률) + 세트 보너스를 반올림합니다. 결과는 승리 1, 패배 0입니다. ${ELO_SCALE}점 차이는 10 대 1의 승산을 뜻합니다. 세트 보너스는 ${SET_BONUS} × (딴 세트 − 잃은 세트) ÷ 전체 세트입니다.`,
      ],
      [
        '잠정',
        `제자리를 찾아가는 처음 ${PROVISIONAL_MATCHES}경기는 K가 ${PROVISIONAL_K}, 그 뒤로는 ${SETTLED_K}입니다.`,
      ],
      [
        '동점',
        '점수가 같으면 세트 득실이 높은 팀, 그다음은 경기 수가 적은 팀이 앞섭니다. 셋 다 같으면 공동 순위이며 ‘=’로 표시합니다.',
      ],
      [
        '부문',
        '남자부, 여자부, 혼성부 랭킹은 같은 순서에서 그 부문의 팀만 모아 1위부터 다시 매깁니다. 점수는 상대 부문과 관계없이 하나입니다.',
      ],
      ['휴면', `${DORMANT_DAYS}일 동안 경기가 없는 팀은 휴면으로 표시합니다. 점수와 순위는 그대로입니다.`],
      [
        '지역과 화살표',
        `시·도와 시·군·구 랭킹은 그곳이 연고지인 팀만 모아 1위부터 다시 매깁니다. 화살표는 그 목록에서 ${TREND_DAYS}일 전 마감 순위보다 오르내린 계단 수입니다.`,
      ],
    ],
    history: '점수 내역',
    forecast: '우리 팀과 맞붙으면',
    forecastHint: (team, chance, list) =>
      `${teamInKorean(team)}의 기대 승률 ${chance}. 점수 변동과 경기 후의 점수, ${list} 순위입니다.`,
    sets: '세트',
    ifWin: '이기면',
    ifLose: '지면',
  },
);
