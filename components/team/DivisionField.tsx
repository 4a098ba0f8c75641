import type { ReactNode } from 'react';

import { divisionName, DIVISIONS, type Division } from '@/domain/division';
import type { FieldState } from '@/lib/hooks/useForm';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage } from '@/lib/i18n/words';

import { Chips } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

const NONE = 'none';

interface Props extends FieldState<Division | null> {
  hint?: string;
  /** Shows the division, with no choice. */
  isFixed?: boolean;
}

export function DivisionField({ value, onChange, theirs, hint, isFixed }: Props): ReactNode {
  const language = useLanguage();
  const words = teamWords[language];
  const nameOf = (division: Division | null): string =>
    division ? divisionName(division, language) : words.noDivision;

  return (
    <Field label={words.division} hint={hint} theirs={theirs === undefined ? undefined : nameOf(theirs)}>
      {isFixed ? (
        <Text>{nameOf(value)}</Text>
      ) : (
        <Chips
          label={words.division}
          options={[...DIVISIONS, null].map((one) => ({ value: one ?? NONE, label: nameOf(one) }))}
          value={value ?? NONE}
          onChange={(chosen) => onChange(DIVISIONS.find((one) => one === chosen) ?? null)}
        />
      )}
    </Field>
  );
}
