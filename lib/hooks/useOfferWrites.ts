import type {
  AsTeam,
  Cancellation,
  Confirmation,
  Dispute,
  MatchResult,
  NewOffer,
  NewResult,
  Offer,
  OfferDetail,
  PlayedMatch,
  PlayerList,
  Review,
} from '@/types/matches';

import { useAccount } from './useAccount';
import { useSendOrQueue } from './useOutbox';
import { offerPath, resources } from '../api/resources';
import { formatDateTime, formatWeekday } from '../i18n/dates';
import { matchWords } from '../i18n/matches';
import { resultWords } from '../i18n/results';
import { joined, useLanguage } from '../i18n/words';
import type { Write } from '../offline/outbox';

export interface OfferWrites {
  /* These need the server's answer now. */
  book(offerId: string, body: AsTeam): Promise<OfferDetail>;
  cancel(offerId: string, body: Cancellation): Promise<OfferDetail>;
  /** Gives the new offer. */
  repost(offerId: string, body: AsTeam): Promise<OfferDetail>;
  review(resultId: string, body: Review): Promise<MatchResult>;

  /* These end a form, and wait in the outbox when there is no signal. */
  post(body: NewOffer): Promise<void>;
  recordPlayed(body: PlayedMatch, opponentName: string): Promise<void>;
  /** `replacedKey` is this team's entry that is still waiting, if there is one. */
  enterResult(offer: Offer, body: NewResult, replacedKey?: string): Promise<void>;
  confirm(offer: Offer, resultId: string, body: Confirmation): Promise<void>;
  dispute(offer: Offer, resultId: string, body: Dispute): Promise<void>;
  savePlayers(offer: Offer, body: PlayerList): Promise<void>;
}

const resultPath = (id: string): string => `/results/${encodeURIComponent(id)}`;

const about = ({ id, host, opponent }: Offer): Pick<Write, 'offerId' | 'title'> => ({
  offerId: id,
  title: `${host.name} – ${opponent?.name}`,
});

export function useOfferWrites(): OfferWrites {
  const { reads, writes } = useAccount();
  const sendOrQueue = useSendOrQueue();
  const language = useLanguage();
  const words = resultWords[language];

  async function step(offerId: string, name: string, body: AsTeam): Promise<OfferDetail> {
    const offer = await writes.send<OfferDetail>('POST', `${offerPath(offerId)}/${name}`, body);
    reads.put(resources.offer(offer.id), offer);
    return offer;
  }

  return {
    book: (offerId, body) => step(offerId, 'book', body),
    cancel: (offerId, body) => step(offerId, 'cancel', body),
    repost: (offerId, body) => step(offerId, 'repost', body),
    review: (resultId, body) => writes.send('POST', `${resultPath(resultId)}/review`, body),

    post: (body) =>
      sendOrQueue(
        {
          kind: 'offer',
          url: '/offers',
          body,
          title: joined(formatDateTime(body.startAt, language), body.venue),
        },
        matchWords[language][body.invitedTeamId ? 'proposalSent' : 'posted'],
      ),
    recordPlayed: (body, opponentName) =>
      sendOrQueue(
        {
          kind: 'played',
          url: '/offers/played',
          body,
          title: joined(formatWeekday(body.day, language), opponentName),
          formPath: '/match/played',
        },
        words.recorded,
      ),
    enterResult: (offer, body, replacedKey) =>
      sendOrQueue(
        { ...about(offer), kind: 'result', url: `${offerPath(offer.id)}/result`, body },
        offer.arrangedElsewhere ? words.recorded : words.sent,
        replacedKey,
      ),
    confirm: (offer, resultId, body) =>
      sendOrQueue(
        { ...about(offer), kind: 'confirm', url: `${resultPath(resultId)}/confirm`, body },
        words.confirmed,
      ),
    dispute: (offer, resultId, body) =>
      sendOrQueue(
        { ...about(offer), kind: 'dispute', url: `${resultPath(resultId)}/dispute`, body },
        offer.arrangedElsewhere ? words.rejected : words.disputed,
      ),
    savePlayers: (offer, body) =>
      sendOrQueue(
        {
          ...about(offer),
          kind: 'players',
          url: `${offerPath(offer.id)}/players`,
          body,
          formPath: `/match/${offer.id}/players`,
        },
        words.playersSaved,
      ),
  };
}
