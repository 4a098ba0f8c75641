import { defineWords, plural } from './words';

export const homeWords = defineWords(
  {
    joinRequests: (count: number) => plural(count, 'join request'),
    nextMatch: 'Next match',
    noNextMatch: 'Nothing booked. Find a match on the Match Board.',
    recommended: 'Recommended opponents',
    closingSoon: 'Entry closing soon',
    moreAwaiting: 'More in Our matches',
    moreClosingSoon: 'More tournaments',
    shortcuts: 'Go to',
    alerts: 'Alerts',
    unreadAlerts: (count: number) => `Alerts, ${count} unread`,
    unread: 'New',
    noAlerts: 'No alerts yet',
    noAlertsHint: 'Join requests, bookings, results and entry deadlines appear here.',
  },
  {
    joinRequests: (count) => `가입 신청 ${count}건`,
    nextMatch: '다음 경기',
    noNextMatch: '예약된 경기가 없습니다. 매치 게시판에서 찾아보세요.',
    recommended: '추천 상대',
    closingSoon: '접수 마감 임박',
    moreAwaiting: '우리 경기에서 더 보기',
    moreClosingSoon: '대회 더 보기',
    shortcuts: '바로 가기',
    alerts: '알림',
    unreadAlerts: (count) => `알림, 읽지 않음 ${count}개`,
    unread: '새 알림',
    noAlerts: '아직 알림이 없습니다',
    noAlertsHint: '가입 신청, 예약, 경기 결과, 접수 마감 소식이 여기에 모입니다.',
  },
);
