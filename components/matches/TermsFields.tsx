import type { ReactNode } from 'react';

import { DEFAULT_SET_RULE, FORMATS, SET_RULES, type Format, type SetRule } from '@/domain/sets';
import type { FieldState } from '@/lib/hooks/useForm';
import { matchWords } from '@/lib/i18n/matches';
import { useWords } from '@/lib/i18n/words';

import { optionsOf } from '../ui/Chip';
import { SelectField } from '../ui/Select';

/** A rule as a picker's value. */
export const ruleKey = ({
  setPoints = DEFAULT_SET_RULE.setPoints,
  decidingSetPoints = DEFAULT_SET_RULE.decidingSetPoints,
}: Partial<SetRule> = {}): string => `${setPoints}/${decidingSetPoints}`;

export const ruleOf = (key: string): SetRule =>
  SET_RULES.find((rule) => ruleKey(rule) === key) ?? DEFAULT_SET_RULE;

/** How many sets, and how long. */
export function TermsFields({
  format,
  rule,
}: {
  format: FieldState<Format>;
  rule: FieldState<string>;
}): ReactNode {
  const words = useWords(matchWords);
  return (
    <>
      <SelectField {...format} label={words.format} options={optionsOf(FORMATS, words.formats)} />
      <SelectField
        {...rule}
        label={words.setLength}
        options={SET_RULES.map((choice) => ({ value: ruleKey(choice), label: words.rule(choice) }))}
      />
    </>
  );
}
