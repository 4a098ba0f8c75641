import { defineWords } from './words';

export const moderationWords = defineWords(
  { reportTeam: 'Report this team', reportMatch: 'Report this match' },
  { reportTeam: '이 팀 신고하기', reportMatch: '이 경기 신고하기' },
);
