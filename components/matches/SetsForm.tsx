import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readWholeNumber } from '@/domain/numbers';
import { checkSets, maxSets, type SetScore } from '@/domain/sets';
import { offerPath } from '@/lib/api/resources';
import { useForm } from '@/lib/hooks/useForm';
import { useSendOrQueue, useWaitingWrites } from '@/lib/hooks/useOutbox';
import { matchWords } from '@/lib/i18n/matches';
import { useWords } from '@/lib/i18n/words';
import type { NewResult, OfferDetail } from '@/types/matches';

import { matchTitle } from './offerText';
import { PlayerChecks } from './PlayerChecks';
import { Submit } from '../shell/FormBody';
import { ErrorText, Input } from '../ui/Field';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const SIDES = ['host', 'guest'] as const;
type TypedSet = Record<(typeof SIDES)[number], string>;

/** The sets up to the last that has anything typed in it. */
function playedSets(typed: readonly TypedSet[]): SetScore[] {
  const count = typed.map(({ host, guest }) => (host + guest).trim() !== '').lastIndexOf(true) + 1;
  return typed
    .slice(0, count)
    .map(({ host, guest }) => ({ host: readWholeNumber(host), guest: readWholeNumber(guest) }));
}

/** Enters a result, or corrects the one that this team has sent or is waiting to send. */
export function SetsForm({ offer, teamId }: { offer: OfferDetail; teamId: string }): ReactNode {
  const words = useWords(matchWords);
  const sendOrQueue = useSendOrQueue();
  const unsent = useWaitingWrites()
    .filter((write) => write.offerId === offer.id && write.kind === 'result')
    .at(-1)?.body as NewResult | undefined;
  const earlier = unsent?.sets ?? offer.result?.sets ?? [];
  const listed = offer.appearances
    .filter((player) => player.teamId === teamId)
    .map((player) => player.userId);
  const names = { host: offer.host.name, guest: offer.opponent?.name };

  const form = useForm(
    {
      sets: Array.from({ length: maxSets(offer.format) }, (_, index): TypedSet => ({
        host: String(earlier[index]?.host ?? ''),
        guest: String(earlier[index]?.guest ?? ''),
      })),
      // Left unset until a box is touched, so that correcting the sets never wipes the players.
      playerIds: unsent?.playerIds,
    },
    (values) => ({ sets: checkSets(playedSets(values.sets), offer.format) }),
  );
  const { value: sets, onChange: setSets, error } = form.field('sets');
  const wrongSet = checkSets(playedSets(sets), offer.format)?.setIndex;

  const send = (): void =>
    form.submit(({ playerIds }) => {
      const body: NewResult = { teamId, sets: playedSets(sets), playerIds };
      return sendOrQueue(
        {
          kind: 'result',
          url: `${offerPath(offer.id)}/result`,
          body,
          title: matchTitle(offer),
          offerId: offer.id,
        },
        words.resultSent,
      );
    });

  return (
    <>
      <View style={layout.stack}>
        <View style={layout.row}>
          <View style={styles.setName} />
          {SIDES.map((side) => (
            <Text key={side} variant="row" style={[layout.grow, layout.centredText]}>
              {names[side]}
            </Text>
          ))}
        </View>
        {sets.map((set, index) => (
          <View key={index} style={layout.tight}>
            <View style={layout.row}>
              <Text variant="row" tone="secondary" style={styles.setName}>
                {words.set(index + 1)}
              </Text>
              {SIDES.map((side) => (
                <Input
                  key={side}
                  testID={`set-${index + 1}-${side}`}
                  aria-label={`${words.set(index + 1)}, ${names[side]}`}
                  inputMode="numeric"
                  selectTextOnFocus
                  value={set[side]}
                  onChangeText={(text) =>
                    setSets(sets.map((other) => (other === set ? { ...set, [side]: text } : other)))
                  }
                  style={[layout.grow, layout.centredText]}
                />
              ))}
            </View>
            {index === wrongSet && <ErrorText>{error}</ErrorText>}
          </View>
        ))}
        <Text variant="meta">{words.setsHint}</Text>
      </View>
      <PlayerChecks
        teamId={teamId}
        value={form.values.playerIds ?? listed}
        onChange={(playerIds) => form.set({ playerIds })}
      />
      <Submit form={form} label={words.saveResult} onPress={send} />
    </>
  );
}

const styles = StyleSheet.create({ setName: { width: 56 } });
