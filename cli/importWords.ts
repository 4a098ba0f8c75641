import { grouped } from '@/domain/numbers';
import type { Language } from '@/domain/problem';

import { counted } from './shell';

const matches = (count: number): string => counted(count, 'match', 'matches');

const ENGLISH = {
  reading: 'Reading matches',
  scoring: 'Scoring matches',
  defaultReason: 'Corrected in the results sheet',
  addedTeams: (count: number, isDry: boolean) =>
    `${isDry ? 'Would import' : 'Imported'} ${counted(count, 'team')}.`,
  addedMatches: (count: number, isDry: boolean, from?: string, to?: string) =>
    `${isDry ? 'Would import' : 'Imported'} ${matches(count)}${from ? `, from ${from} to ${to}` : ''}.`,
  corrected: (count: number, isDry: boolean) => `${isDry ? 'Would correct' : 'Corrected'} ${matches(count)}.`,
  alreadyThere: (count: number) => `Skipped ${grouped(count)} already imported.`,
  skipped: (count: number) => `Skipped ${counted(count, 'other row')}.`,
  movers: 'The national ranks that would move most:',
  noMovers: 'No rank would move.',
  moverTitles: { team: 'Team', rank: 'Rank', score: 'Score' },
  dryRun: 'This was a dry run: nothing was changed.',
};

const KOREAN: typeof ENGLISH = {
  reading: '경기 읽는 중',
  scoring: '점수 계산 중',
  defaultReason: '경기 결과표에서 정정됨',
  addedTeams: (count, isDry) => `팀 ${grouped(count)}개를 ${isDry ? '가져오게 됩니다' : '가져왔습니다'}.`,
  addedMatches: (count, isDry, from, to) =>
    `경기 ${grouped(count)}건을 ${isDry ? '가져오게 됩니다' : '가져왔습니다'}${from ? `(${from} ~ ${to})` : ''}.`,
  corrected: (count, isDry) => `${grouped(count)}건을 ${isDry ? '정정하게 됩니다' : '정정했습니다'}.`,
  alreadyThere: (count) => `이미 있는 ${grouped(count)}건은 건너뛰었습니다.`,
  skipped: (count) => `그 밖의 ${grouped(count)}개 행을 건너뛰었습니다.`,
  movers: '전국 순위가 가장 많이 바뀌는 팀:',
  noMovers: '바뀌는 순위가 없습니다.',
  moverTitles: { team: '팀', rank: '순위', score: '점수' },
  dryRun: '미리 보기이므로 아무것도 바꾸지 않았습니다.',
};

export const IMPORT_WORDS: Record<Language, typeof ENGLISH> = { en: ENGLISH, ko: KOREAN };
