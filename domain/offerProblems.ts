import { teamWithParticle } from './korean';
import type { Problem } from './problem';

/** Why a step in the life of an offer is refused. */
export const OFFER_PROBLEMS = {
  startPassed: {
    code: 'start_passed',
    en: 'Choose a start time in the future.',
    ko: '시작 시각은 지금 이후여야 합니다.',
  },
  startTooFar: {
    code: 'start_too_far',
    en: 'Choose a start within two years.',
    ko: '시작 시각은 2년 이내여야 합니다.',
  },
  alreadyBooked: { code: 'already_booked', en: 'Already booked', ko: '이미 예약되었습니다' },
  closed: { code: 'offer_closed', en: 'This offer is no longer open.', ko: '이미 마감된 경기입니다.' },
  ownOffer: {
    code: 'own_offer',
    en: 'A team cannot play itself, or be booked by a manager of the host.',
    ko: '내가 운영하는 팀의 경기는 예약할 수 없습니다.',
  },
  notInvited: {
    code: 'not_invited',
    en: 'This match was proposed to another team.',
    ko: '다른 팀에 제안된 경기입니다.',
  },
  notPlaying: {
    code: 'not_playing',
    en: 'That team is not in this match.',
    ko: '이 경기의 참가 팀이 아닙니다.',
  },
  started: {
    code: 'match_started',
    en: 'A match cannot be cancelled once it has started.',
    ko: '이미 시작한 경기는 취소할 수 없습니다.',
  },
  notStarted: {
    code: 'match_not_started',
    en: 'Enter the result after the start time.',
    ko: '결과는 경기 시작 후에 입력할 수 있습니다.',
  },
  resultClosed: {
    code: 'result_closed',
    en: 'This match no longer takes a result.',
    ko: '결과를 입력할 수 없는 경기입니다.',
  },
  otherSideEntered: {
    code: 'result_entered',
    en: 'The other team has entered a result. Confirm or dispute it.',
    ko: '상대 팀이 이미 결과를 입력했습니다. 확인하거나 이의를 제기하세요.',
  },
  notPending: {
    code: 'result_not_pending',
    en: 'This result is no longer waiting for an answer.',
    ko: '이미 처리된 결과입니다.',
  },
  ownResult: {
    code: 'own_result',
    en: 'Only the other team can answer this result.',
    ko: '결과 확인은 상대 팀만 할 수 있습니다.',
  },
  otherDivision: {
    code: 'other_division',
    en: "This offer is for teams of the host's division. To play across divisions, propose a match from the Team Page.",
    ko: '홈 팀과 같은 부의 팀만 예약할 수 있습니다. 다른 부와의 경기는 팀 페이지에서 제안하세요.',
  },
  bookedMeanwhile: {
    code: 'offer_changed',
    en: 'This offer has just been booked, so nothing was cancelled. Check the match first.',
    ko: '방금 예약된 경기라서 취소하지 않았습니다. 경기 내용을 먼저 확인하세요.',
  },
  notRepostable: {
    code: 'not_repostable',
    en: 'Only the host can post a cancelled match again, before its start.',
    ko: '취소된 경기는 시작 전에 홈 팀만 다시 모집할 수 있습니다.',
  },
  alreadyReposted: {
    code: 'already_reposted',
    en: 'This match has already been posted again.',
    ko: '이미 다시 모집한 경기입니다.',
  },
  dayNotRecent: {
    code: 'day_not_recent',
    en: 'Choose a day in the last 14 days.',
    ko: '최근 14일 이내의 날짜를 고르세요.',
  },
  noOpponent: { code: 'no_opponent', en: 'Choose the other team.', ko: '상대 팀을 고르세요.' },
  ownOpponent: {
    code: 'own_opponent',
    en: 'Choose an opponent that you do not manage.',
    ko: '내가 운영하지 않는 팀을 상대로 고르세요.',
  },
  bookedThatDay: {
    code: 'booked_that_day',
    en: 'You have a booked match against this team on that day. Enter its result under Our matches.',
    ko: '그날 이 팀과 예약된 경기가 있습니다. 우리 경기에서 그 경기의 결과를 입력하세요.',
  },
  alreadyRecorded: {
    code: 'already_recorded',
    en: 'This match is already recorded, with the same day and sets.',
    ko: '날짜와 세트 점수가 같은 경기가 이미 기록되어 있습니다.',
  },
  playersClosed: {
    code: 'players_closed',
    en: 'Players can be listed on entering or answering a result, and until 14 days after it is confirmed.',
    ko: '출전 명단은 결과를 입력하거나 확인할 때부터 확정 후 14일까지 적을 수 있습니다.',
  },
} satisfies Record<string, Problem>;

export const clashOf = (team: string): Problem => ({
  code: 'overlap',
  en: `${team} already has a match within 2 hours of this one.`,
  ko: `${teamWithParticle(team, '은', '는')} 이 경기 전후 2시간 안에 다른 경기가 있습니다.`,
});

/** `sets` is what stands now, as text. */
export const enteredMeanwhile = (sets: string): Problem => ({
  code: 'result_changed',
  en: `Your team has sent another result meanwhile: ${sets}. Send yours again only if it should replace that one.`,
  ko: `그사이 우리 팀에서 다른 결과(${sets})를 보냈습니다. 그 결과를 바꾸려면 다시 보내세요.`,
});
