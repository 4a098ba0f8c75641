import type { AlertKind, AlertMessage } from './alerts';
import { teamInKorean, teamWithParticle } from './korean';
import { startOfDay, wallClock, type Day } from './koreaTime';
import type { Language } from './problem';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

function dayText(day: Day, language: Language): string {
  const { month, date } = wallClock(startOfDay(day));
  return language === 'ko' ? `${month}월 ${date}일` : `${date} ${MONTHS[month - 1]}`;
}

function inEnglish({ subject, day, deadline }: AlertMessage): Record<AlertKind, string> {
  const on = day ? ` on ${dayText(day, 'en')}` : '';
  const match = `match against ${subject}${on}`;
  return {
    joinRequested: `Someone asked to join ${subject}.`,
    joinApproved: `You are now a member of ${subject}.`,
    joinRejected: `${subject} declined your request to join.`,
    memberRemoved: `You were removed from ${subject}.`,
    teamDeleted: `${subject} was deleted.`,
    teamRemoved: `A curator removed ${subject} from the league.`,
    teamReset: `A curator reset the name, logo or intro of ${subject}.`,
    teamMerged: `Your team was merged, and is now ${subject}.`,
    matchProposed: `${subject} proposed a match${on}.`,
    proposalDeclined: `${subject} declined your proposal for a match${on}.`,
    proposalWithdrawn: `${subject} withdrew its proposal for a match${on}.`,
    proposalExpired: `The proposed ${match} expired unanswered.`,
    matchBooked: `Your ${match} is booked.`,
    matchCancelled: `Your ${match} was cancelled.`,
    matchRecorded: `${subject} recorded a match against you${on}. It counts only if you confirm it.`,
    matchLapsed: `The recorded ${match} was not confirmed, and does not count.`,
    resultEntered: `${subject} entered the result of your match${on}. Confirm or dispute it.`,
    resultCorrected: `${subject} corrected the result of your match${on}. Confirm or dispute the new figures.`,
    resultConfirmed: `The result of your ${match} is confirmed.`,
    resultDisputed: `${subject} disputed the result of your match${on}.`,
    matchCorrected: `The confirmed result of your ${match} was corrected.`,
    matchVoided: `Your ${match} is void.`,
    entryClosing: `Entry for ${subject} closes ${deadline ? `on ${dayText(deadline, 'en')}` : 'soon'}.`,
    tournamentChanged: `The dates or venue of ${subject} changed. It starts${on}.`,
    tournamentUnpublished: `${subject}${on} is no longer listed.`,
    tournamentRelisted: `${subject} is listed again. It starts${on}.`,
    reviewNeeded: `There is something new to review about ${subject}.`,
  };
}

function inKorean({ subject, day, deadline }: AlertMessage): Record<AlertKind, string> {
  const on = day ? `${dayText(day, 'ko')} ` : '';
  const team = teamInKorean(subject);
  const teamDid = teamWithParticle(subject, '이', '가');
  const match = `${teamWithParticle(subject, '과', '와')}의 ${on}경기`;
  return {
    joinRequested: `${team}에 새 가입 신청이 있습니다.`,
    joinApproved: `${team} 가입이 승인되었습니다.`,
    joinRejected: `${team} 가입 신청이 거절되었습니다.`,
    memberRemoved: `${team}의 팀원에서 제외되었습니다.`,
    teamDeleted: `${teamDid} 삭제되었습니다.`,
    teamRemoved: `협회 담당자가 ${teamWithParticle(subject, '을', '를')} 리그에서 제외했습니다.`,
    teamReset: `협회 담당자가 ${team}의 이름, 로고 또는 소개를 초기화했습니다.`,
    teamMerged: `소속 팀이 ${teamWithParticle(subject, '과', '와')} 합쳐졌습니다.`,
    matchProposed: `${teamDid} ${on}경기를 제안했습니다.`,
    proposalDeclined: `${teamDid} ${on}경기 제안을 거절했습니다.`,
    proposalWithdrawn: `${teamDid} ${on}경기 제안을 철회했습니다.`,
    proposalExpired: `${match} 제안이 응답 없이 만료되었습니다.`,
    matchBooked: `${match}가 예약되었습니다.`,
    matchCancelled: `${match}가 취소되었습니다.`,
    matchRecorded: `${teamDid} ${on}경기를 기록했습니다. 확인해야 랭킹에 반영됩니다.`,
    matchLapsed: `${match} 기록이 확인되지 않아 반영되지 않았습니다.`,
    resultEntered: `${teamDid} ${on}경기 결과를 입력했습니다. 확인해 주세요.`,
    resultCorrected: `${teamDid} ${on}경기 결과를 수정했습니다. 다시 확인해 주세요.`,
    resultConfirmed: `${match} 결과가 확정되었습니다.`,
    resultDisputed: `${teamDid} ${on}경기 결과에 이의를 제기했습니다.`,
    matchCorrected: `${match}의 확정된 결과가 정정되었습니다.`,
    matchVoided: `${match}가 무효 처리되었습니다.`,
    entryClosing: `${subject} 접수가 ${deadline ? `${dayText(deadline, 'ko')}에` : '곧'} 마감됩니다.`,
    tournamentChanged: `${subject}의 일정 또는 장소가 바뀌었습니다. ${on}시작합니다.`,
    tournamentUnpublished: `${on}${subject} 게시가 중단되었습니다.`,
    tournamentRelisted: `${subject} 게시가 재개되었습니다. ${on}시작합니다.`,
    reviewNeeded: `${team}에 관해 검토할 항목이 생겼습니다.`,
  };
}

export const alertText = (message: AlertMessage, language: Language): string =>
  (language === 'ko' ? inKorean : inEnglish)(message)[message.kind];
