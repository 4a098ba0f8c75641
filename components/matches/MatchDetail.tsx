import type { ReactNode } from 'react';

import { answerDeadline, sidesOf } from '@/domain/offer';
import type { Language } from '@/domain/problem';
import { placeName } from '@/domain/regions';
import { resources } from '@/lib/api/resources';
import { useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { formatDateTime } from '@/lib/i18n/dates';
import { matchWords } from '@/lib/i18n/matches';
import { useLanguage, useWords } from '@/lib/i18n/words';
import type { OfferDetail } from '@/types/matches';

import { MatchActions } from './MatchActions';
import { sideName } from './offerText';
import { Scoreboard } from './Scoreboard';
import { WaitingWrites } from './WaitingWrites';
import { Screen } from '../shell/Screen';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { Facts } from '../ui/Stats';
import { Text } from '../ui/Text';

/** What the status pill leaves unsaid. */
function statusNote(offer: OfferDetail, language: Language): string | undefined {
  const words = matchWords[language];
  if (offer.cancelledBy) return words.cancelledBy(sideName(offer, offer.cancelledBy), offer.lateCancel);
  if (offer.status === 'resultPending' && offer.result)
    return words.autoConfirms(formatDateTime(answerDeadline(offer.result), language));
  return offer.status === 'disputed' ? words.underReview : undefined;
}

function Details({ offer }: { offer: OfferDetail }): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const note = statusNote(offer, language);
  const playersOf = (teamId: string): string =>
    offer.appearances
      .filter((player) => player.teamId === teamId)
      .map((player) => player.nickname ?? words.formerPlayer)
      .join(', ');

  return (
    <>
      <Scoreboard offer={offer} />
      <Card>
        <Facts
          facts={[
            [words.when, formatDateTime(offer.startAt, language)],
            [words.venue, offer.venue],
            [commonWords[language].region, placeName(offer.districtCode, language)],
            [words.format, words.formats[offer.format]],
            [words.note, offer.note],
            [words.dispute, offer.result?.disputeReason ?? undefined],
          ]}
        />
      </Card>
      {note && <Text tone="secondary">{note}</Text>}
      <WaitingWrites offerId={offer.id} />
      <MatchActions offer={offer} />
      <Section title={words.players}>
        {sidesOf(offer)
          .filter(playersOf)
          .map((teamId) => (
            <ListItem key={teamId} title={sideName(offer, teamId)} detail={playersOf(teamId)} />
          ))}
      </Section>
    </>
  );
}

export function MatchDetail({ offerId }: { offerId: string }): ReactNode {
  const read = useRead(resources.offer(offerId));
  return (
    <Screen title={useWords(matchWords).match}>
      <Loaded read={read}>{(offer) => <Details offer={offer} />}</Loaded>
    </Screen>
  );
}
