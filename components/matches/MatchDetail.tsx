import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { answerDeadline, otherSide, sidesOf } from '@/domain/offer';
import type { Language } from '@/domain/problem';
import { placeName } from '@/domain/regions';
import { resources } from '@/lib/api/resources';
import type { KnownOffer } from '@/lib/api/resources/offers';
import { useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { formatDateTime } from '@/lib/i18n/dates';
import { matchWords } from '@/lib/i18n/matches';
import { joined, useLanguage, useWords } from '@/lib/i18n/words';
import type { Offer } from '@/types/matches';

import { MatchActions } from './MatchActions';
import { divisionText, sideName, whenText } from './offerText';
import { Scoreboard } from './Scoreboard';
import { WaitingWrites } from './WaitingWrites';
import { ReportButton } from '../curator/ReportButton';
import { MatchRecord } from '../record/MatchRecord';
import { Screen } from '../shell/Screen';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { Facts } from '../ui/Stats';
import { Text } from '../ui/Text';

/** What the status pill leaves unsaid. */
function statusNote(offer: Offer, language: Language): string | undefined {
  const words = matchWords[language];
  const { status, result, arrangedElsewhere, cancelledBy } = offer;
  if (status === 'cancelled')
    return cancelledBy ? words.cancelledBy(sideName(offer, cancelledBy), offer.lateCancel) : words.expired;
  if (status === 'resultPending' && result) {
    const deadline = formatDateTime(answerDeadline(offer, result.enteredAt), language);
    return arrangedElsewhere ? words.lapses(deadline) : words.autoConfirms(deadline);
  }
  if (status === 'void' && arrangedElsewhere && !result?.confirmedAt) return words.notConfirmed;
  return status === 'disputed' ? words.underReview : undefined;
}

function MatchFacts({ offer }: { offer: Offer }): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const { result, arrangedElsewhere } = offer;
  const disputerId = result?.disputeReason ? otherSide(offer, result.enteredBy) : undefined;
  return (
    <Card>
      <Facts
        facts={[
          [words.when, joined(whenText(offer, language), arrangedElsewhere && words.elsewhere)],
          [words.venue, offer.venue],
          [commonWords[language].region, arrangedElsewhere ? '' : placeName(offer.districtCode, language)],
          [words.format, joined(divisionText(offer, language), words.formats[offer.format])],
          [words.setLength, words.rule(offer)],
          [words.note, offer.note],
          [words.enteredBy, result ? sideName(offer, result.enteredBy) : ''],
          [words.disputedBy, disputerId && sideName(offer, disputerId)],
          [words.dispute, result?.disputeReason ?? ''],
        ]}
      />
    </Card>
  );
}

function Details({ offer }: { offer: KnownOffer }): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const note = statusNote(offer, language);
  const { appearances = [], contactUrl } = offer;
  const playersOf = (teamId: string): string =>
    appearances
      .filter((player) => player.teamId === teamId)
      .map((player) => player.nickname ?? words.formerPlayer)
      .join(', ');

  return (
    <>
      <Scoreboard offer={offer} />
      <MatchFacts offer={offer} />
      {contactUrl ? (
        <ListItem
          icon="chatbubble-outline"
          title={words.contact}
          detail={contactUrl}
          onPress={() => void Linking.openURL(contactUrl)}
        />
      ) : null}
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
      {offer.result?.confirmedAt && <MatchRecord matchId={offer.id} />}
      {offer.status === 'confirmed' && <ReportButton matchId={offer.id} />}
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
