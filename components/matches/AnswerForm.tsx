import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { checkAnswering, DISPUTE_REASON } from '@/domain/offer';
import { checkText } from '@/domain/text';
import { useForm } from '@/lib/hooks/useForm';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useOfferWrites } from '@/lib/hooks/useOfferWrites';
import { useReopenedWrite } from '@/lib/hooks/useOutbox';
import { commonWords } from '@/lib/i18n/common';
import { matchWords } from '@/lib/i18n/matches';
import { resultWords } from '@/lib/i18n/results';
import { joined, useLanguage } from '@/lib/i18n/words';
import type { Dispute, MatchResult, Offer } from '@/types/matches';

import { sideName, whenText } from './offerText';
import { changeOf, PlayerChecks, ticksOf, type Ticks } from './PlayerChecks';
import { Scoreboard } from './Scoreboard';
import { Submit } from '../shell/FormBody';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  offer: Offer;
  result: MatchResult;
  teamId: string;
  /** The players who were ticked before the other team's result arrived. */
  ticked: Ticks;
}

/** Confirms or disputes the other team's result. The figures on screen change only when the reader asks. */
export function AnswerForm({ offer, result, teamId, ticked }: Props): ReactNode {
  const language = useLanguage();
  const words = resultWords[language];
  const { dispute, rule } = matchWords[language];
  const writes = useOfferWrites();
  const { managedIds } = useMyTeams();
  const reopened = useReopenedWrite<Partial<Dispute>>();
  const [shown, setShown] = useState(result);
  const [isDisputing, setIsDisputing] = useState(reopened?.kind === 'dispute');
  const form = useForm(
    { players: {} as Ticks, reason: '' },
    ({ reason }) => ({ reason: isDisputing ? checkText(reason, DISPUTE_REASON) : null }),
    { typed: { players: { ...ticksOf(reopened?.body), ...ticked }, reason: reopened?.body.reason ?? '' } },
  );

  const answer = (): void =>
    form.submit(({ players, reason }) => {
      const { playerIds } = changeOf(players);
      return isDisputing
        ? writes.dispute(offer, shown.id, { reason, playerIds })
        : writes.confirm(offer, shown.id, { playerIds });
    });

  const problem = form.stage() === 'editing' ? checkAnswering(offer, teamId, managedIds) : null;
  const isReplaced = !problem && shown.id !== result.id;
  const enteringTeam = sideName(offer, result.enteredBy);
  return (
    <>
      <View style={layout.stack}>
        <Scoreboard offer={{ ...offer, result: isReplaced ? shown : result }} />
        <Text variant="meta">{joined(whenText(offer, language), rule(offer))}</Text>
        {!problem && <Text variant="meta">{words.enteredBy(enteringTeam)}</Text>}
      </View>
      {problem && <Notice icon="checkmark-done" title={words.nothingToDo} hint={problem[language]} />}
      {isReplaced && (
        <Notice icon="alert-circle-outline" title={words.correctedMeanwhile(enteringTeam)}>
          <Button look="outline" label={words.showCorrected} onPress={() => setShown(result)} />
        </Notice>
      )}
      {isDisputing && (
        <TextField
          {...form.field('reason')}
          label={words.reason}
          hint={words.reasonHint}
          multiline
          autoFocus
        />
      )}
      {!problem && !isReplaced && (
        <>
          <PlayerChecks {...form.field('players')} teamId={teamId} />
          <View style={layout.stack}>
            <Submit form={form} label={isDisputing ? words.sendDispute : words.confirm} onPress={answer} />
            <Button
              look="outline"
              label={isDisputing ? commonWords[language].keep : dispute}
              onPress={() => setIsDisputing(!isDisputing)}
            />
          </View>
        </>
      )}
    </>
  );
}
