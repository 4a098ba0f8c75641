import { defineWords } from './words';

/** What the server and the app really store. `tests/api/privacy.test.ts` holds it to the tables and their pruning. */
export const privacyWords = defineWords(
  {
    title: 'Privacy',
    link: 'Privacy notice',
    age: 'You must be 14 or older to use VolleyRank.',
    operator: 'Who is responsible',
    operatorHint: 'Ask here to see, correct or erase your data, or to stop its use.',
    noOperator: 'The operator of this server has not given a name or contact.',
    operatorUnknown: 'The operator’s name and contact need a connection.',
    sections: [
      {
        title: 'What is stored, and why',
        lines: [
          'Your phone number or e-mail, to sign you in. There is no account without it.',
          'Your nickname, position, years played, region and optional VBTI, for rosters and match history.',
          'Your teams, the matches you played, the tournaments you follow and your alerts.',
          'What you post: team pages and logos, offers, results, disputes and reports, with who sent each.',
          'A hash of your network address when you ask for a code, to limit abuse.',
          'There are no ads, tracking, cookies or location data. Your device keeps your sign-in and copies for offline use until you sign out.',
        ],
      },
      {
        title: 'Who sees it',
        lines: [
          'Signed-in users see your nickname, position, VBTI, teams and the matches you were listed in.',
          'A team’s contact link is shown to its managers and its booked opponents. Curators see disputes and reports.',
          'The operator runs the database, and hands your number or e-mail to a text or mail service only to deliver a code.',
        ],
      },
      {
        title: 'How long it is kept',
        lines: [
          'Contact, profile and follows: until you delete your account.',
          'Requests for codes: 1 day. Wrong tries: 1 hour.',
          'Sign-ins: 90 days after their last use. Alerts: 90 days.',
          'Reports: 1 year after they are closed.',
          'Teams, matches, results and curators’ actions: for good, since the ranking rests on them.',
        ],
      },
      {
        title: 'Deleting your account',
        lines: [
          'My Page → Delete account erases your contact and profile at once. Past matches stay, without your nickname.',
          'A hash of your contact stays while an account is blocked, or for 90 days if a report of yours is open, or a team that you managed was reported, flagged or removed.',
          'The operator’s backups hold a copy until they are replaced.',
        ],
      },
    ],
  },
  {
    title: '개인정보 처리방침',
    link: '개인정보 처리방침',
    age: '발리랭크는 만 14세 이상만 이용할 수 있습니다.',
    operator: '개인정보 보호책임자',
    operatorHint: '개인정보의 열람, 정정, 삭제, 처리 정지는 이곳으로 요청하세요.',
    noOperator: '이 서버의 운영자가 이름과 연락처를 등록하지 않았습니다.',
    operatorUnknown: '운영자 이름과 연락처는 인터넷에 연결되면 볼 수 있습니다.',
    sections: [
      {
        title: '수집 항목과 목적',
        lines: [
          '휴대폰 번호 또는 이메일: 로그인에 사용합니다. 제공하지 않으면 가입할 수 없습니다.',
          '닉네임, 포지션, 구력, 활동 지역, VBTI(선택): 선수 명단과 경기 기록에 사용합니다.',
          '소속 팀, 출전 경기, 관심 대회, 알림.',
          '직접 올린 팀 소개와 로고, 경기 모집, 결과, 이의 제기, 신고와 그 작성자.',
          '인증번호를 요청한 네트워크 주소의 해시값: 부정 이용을 막는 데 사용합니다.',
          '광고, 추적, 쿠키, 위치 정보는 쓰지 않습니다. 기기에는 로그아웃할 때까지 로그인 정보와 오프라인용 사본이 저장됩니다.',
        ],
      },
      {
        title: '공개 범위와 처리 위탁',
        lines: [
          '닉네임, 포지션, VBTI, 소속 팀, 출전 경기는 로그인한 이용자에게 공개됩니다.',
          '팀 연락 링크는 그 팀의 운영진과 경기가 잡힌 상대 팀에게만, 이의 제기와 신고는 협회 담당자에게 보입니다.',
          '데이터베이스는 운영자가 관리하며, 휴대폰 번호나 이메일은 인증번호를 보낼 때만 문자·메일 발송 업체에 전달합니다.',
        ],
      },
      {
        title: '보유 기간',
        lines: [
          '연락처, 프로필, 관심 대회: 계정을 삭제할 때까지.',
          '인증번호 요청 기록: 1일. 잘못 입력한 횟수: 1시간.',
          '로그인 정보: 마지막 사용 후 90일. 알림: 90일.',
          '신고: 처리 후 1년.',
          '팀, 경기, 결과, 협회 담당자의 조치 기록: 랭킹의 근거이므로 계속 보관.',
        ],
      },
      {
        title: '계정 삭제와 파기',
        lines: [
          '마이페이지 → 계정 삭제를 누르면 연락처와 프로필을 즉시 지웁니다. 지난 경기는 닉네임 없이 남습니다.',
          '연락처의 해시값은 이용이 제한된 동안 남고, 처리 중인 본인의 신고가 있거나 관리하던 팀이 신고·검토 대상이거나 삭제 조치된 경우에는 90일 동안 남습니다.',
          '운영자의 백업에는 그 백업이 교체될 때까지 사본이 남습니다.',
        ],
      },
    ],
  },
);
