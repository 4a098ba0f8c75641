import { defineWords } from './words';

export const outboxWords = defineWords(
  {
    title: 'Not sent yet',
    willSend: 'Will send when online',
    afterSignIn: 'It is kept, and will be sent when you sign in again.',
    waiting: 'Waiting to send',
    willRetry: (why: string) => `${why} It is kept, and will be tried again.`,
    refused: 'Not accepted',
    notSent: (what: string, why: string) => `${what} was not sent: ${why}`,
    edit: 'Edit',
    dismiss: 'Dismiss',
    dismissTitle: 'Dismiss this?',
    dismissHint: 'What you typed will be deleted from this device.',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw this?',
    withdrawHint: 'It will not be sent, and what you typed will be deleted.',
    mayHaveArrived:
      'It may have reached the server already, and then it stands. Check once you are online. It will not be sent again.',
    tooLateToWithdraw: 'It had already been sent, so it was not withdrawn.',
  },
  {
    title: '보내지 않은 내용',
    willSend: '온라인이 되면 전송합니다',
    afterSignIn: '내용은 보관되며, 다시 로그인하면 전송합니다.',
    waiting: '전송 대기',
    willRetry: (why) => `${why} 내용은 보관되며 자동으로 다시 전송합니다.`,
    refused: '전송 실패',
    notSent: (what, why) => `${what} 전송 실패: ${why}`,
    edit: '수정',
    dismiss: '삭제',
    dismissTitle: '이 내용을 삭제할까요?',
    dismissHint: '입력한 내용이 이 기기에서 지워집니다.',
    withdraw: '전송 취소',
    withdrawTitle: '전송을 취소할까요?',
    withdrawHint: '전송하지 않으며, 입력한 내용은 지워집니다.',
    mayHaveArrived:
      '이미 서버에 도착했다면 그대로 반영됩니다. 온라인이 되면 확인하세요. 다시 전송하지는 않습니다.',
    tooLateToWithdraw: '이미 전송되어 취소하지 못했습니다.',
  },
);
