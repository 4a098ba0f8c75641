import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readWholeNumber } from '@/domain/numbers';
import { checkSets, maxSets, type Format, type SetProblem, type SetRule, type SetScore } from '@/domain/sets';
import type { FieldState } from '@/lib/hooks/useForm';
import { matchWords } from '@/lib/i18n/matches';
import { resultWords } from '@/lib/i18n/results';
import { useWords } from '@/lib/i18n/words';

import { ErrorText, Input } from '../ui/Field';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const SIDES = ['host', 'guest'] as const;
type BySide = Record<(typeof SIDES)[number], string>;

/** Always the rows of the longest format, so that changing the format loses nothing. */
export type TypedSets = BySide[];

export type Terms = SetRule & { format: Format };

export const typedSets = (sets: readonly SetScore[] = []): TypedSets =>
  Array.from({ length: maxSets('bo5') }, (_, index) => ({
    host: String(sets[index]?.host ?? ''),
    guest: String(sets[index]?.guest ?? ''),
  }));

/** The format's rows, up to the last that has anything typed in it. */
export function filledRows(typed: TypedSets, format: Format): TypedSets {
  const rows = typed.slice(0, maxSets(format));
  return rows.slice(0, rows.map(({ host, guest }) => (host + guest).trim() !== '').lastIndexOf(true) + 1);
}

export const playedSets = (typed: TypedSets, format: Format): SetScore[] =>
  filledRows(typed, format).map(({ host, guest }) => ({
    host: readWholeNumber(host),
    guest: readWholeNumber(guest),
  }));

export const checkTypedSets = (typed: TypedSets, terms: Terms): SetProblem | null =>
  checkSets(playedSets(typed, terms.format), terms.format, terms);

interface Props extends FieldState<TypedSets> {
  names: BySide;
  terms: Terms;
}

/** Two boxes for each set, with any error under the set that it is about. */
export function SetFields({ value: sets, onChange, error, names, terms }: Props): ReactNode {
  const words = useWords(matchWords);
  const wrongSet = checkTypedSets(sets, terms)?.setIndex;
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <View style={styles.setName} />
        {SIDES.map((side) => (
          <Text key={side} variant="row" style={[layout.grow, layout.centredText]}>
            {names[side]}
          </Text>
        ))}
      </View>
      {sets.slice(0, maxSets(terms.format)).map((set, index) => (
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
                  onChange(sets.map((other) => (other === set ? { ...set, [side]: text } : other)))
                }
                style={[layout.grow, layout.centredText]}
              />
            ))}
          </View>
          {index === wrongSet && <ErrorText>{error}</ErrorText>}
        </View>
      ))}
      <Text variant="meta">{useWords(resultWords).setsHint}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ setName: { width: 56 } });
