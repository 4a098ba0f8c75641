import { useState, type ReactNode } from 'react';

import { firstOfMonth, koreaDay, type Day } from '@/domain/koreaTime';
import type { FieldState } from '@/lib/hooks/useForm';
import { commonWords } from '@/lib/i18n/common';
import { formatDay, formatWeekday } from '@/lib/i18n/dates';
import { useLanguage } from '@/lib/i18n/words';

import { Button } from './Button';
import { Calendar } from './Calendar';
import { Field, Opener } from './Field';
import { Sheet } from './Sheet';

interface Props extends FieldState<Day> {
  label: string;
  /** Days outside these cannot be chosen. An empty one sets no bound, so the other end of a range can be given. */
  earliest?: Day;
  latest?: Day;
  /** The day whose month opens while there is no value. */
  near?: Day;
  /** What an empty value reads as. Giving it lets the day be cleared. */
  whenEmpty?: string;
}

export function DayPicker({ label, value, onChange, earliest, latest, near, whenEmpty }: Props): ReactNode {
  const language = useLanguage();
  const words = commonWords[language];
  const [openMonth, setOpenMonth] = useState<Day>();
  const format = whenEmpty ? formatDay : formatWeekday;

  const nearestAllowed = (day: Day): Day =>
    earliest && day < earliest ? earliest : latest && day > latest ? latest : day;

  function choose(day: Day): void {
    onChange(day);
    setOpenMonth(undefined);
  }

  return (
    <>
      <Opener
        label={label}
        icon="calendar-outline"
        text={value ? format(value, language) : (whenEmpty ?? words.choose)}
        onPress={() => setOpenMonth(firstOfMonth(value || near || nearestAllowed(koreaDay(Date.now()))))}
      />
      {openMonth && (
        <Sheet title={label} onClose={() => setOpenMonth(undefined)}>
          <Calendar
            month={openMonth}
            onMonthChange={setOpenMonth}
            selected={value}
            onSelect={choose}
            earliest={earliest}
            latest={latest}
            hasFixedHeight
          />
          {whenEmpty && <Button look="outline" label={words.clear} onPress={() => choose('')} />}
        </Sheet>
      )}
    </>
  );
}

export function DayField(props: Props): ReactNode {
  const language = useLanguage();
  const { label, error, theirs } = props;
  return (
    <Field label={label} error={error} theirs={theirs && formatWeekday(theirs, language)}>
      <DayPicker {...props} />
    </Field>
  );
}
