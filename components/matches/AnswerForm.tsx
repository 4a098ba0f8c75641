import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DISPUTE_REASON } from '@/domain/offer';
import { checkText } from '@/domain/text';
import { useForm } from '@/lib/hooks/useForm';
import { useSendOrQueue } from '@/lib/hooks/useOutbox';
import { commonWords } from '@/lib/i18n/common';
import { matchWords } from '@/lib/i18n/matches';
import { useWords } from '@/lib/i18n/words';
import type { MatchResult, Offer } from '@/types/matches';

import { matchTitle, sideName } from './offerText';
import { PlayerChecks } from './PlayerChecks';
import { Scoreboard } from './Scoreboard';
import { Submit } from '../shell/FormBody';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** Confirms or disputes the other team's result. */
export function AnswerForm({
  offer,
  result,
  teamId,
}: {
  offer: Offer;
  result: MatchResult;
  teamId: string;
}): ReactNode {
  const words = useWords(matchWords);
  const common = useWords(commonWords);
  const sendOrQueue = useSendOrQueue();
  const [isDisputing, setIsDisputing] = useState(false);
  const form = useForm({ playerIds: [] as string[], reason: '' }, ({ reason }) => ({
    reason: isDisputing ? checkText(reason, DISPUTE_REASON) : null,
  }));

  const answer = (): void =>
    form.submit(({ playerIds, reason }) => {
      const kind = isDisputing ? 'dispute' : 'confirm';
      const write = {
        kind,
        url: `/results/${result.id}/${kind}`,
        body: isDisputing ? { reason } : { playerIds },
        title: matchTitle(offer),
        offerId: offer.id,
      } as const;
      return sendOrQueue(write, isDisputing ? words.disputed : words.confirmed);
    });

  return (
    <>
      <View style={layout.stack}>
        <Scoreboard offer={offer} />
        <Text variant="meta">{words.enteredBy(sideName(offer, result.enteredBy))}</Text>
      </View>
      {isDisputing ? (
        <TextField
          {...form.field('reason')}
          label={words.reason}
          hint={words.reasonHint}
          multiline
          autoFocus
        />
      ) : (
        <PlayerChecks {...form.field('playerIds')} teamId={teamId} />
      )}
      <View style={layout.stack}>
        <Submit form={form} label={isDisputing ? words.sendDispute : words.confirm} onPress={answer} />
        <Button
          look="outline"
          label={isDisputing ? common.keep : words.dispute}
          onPress={() => setIsDisputing(!isDisputing)}
        />
      </View>
    </>
  );
}
