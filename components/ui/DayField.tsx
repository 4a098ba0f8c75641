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
  earliest?: Day;
  /** The day whose month opens while there is no value. */
  near?: Day;
  /** What an empty value reads as. Giving it lets the day be cleared. */
  whenEmpty?: string;
}

export function DayPicker({ label, value, onChange, earliest, near, whenEmpty }: Props): ReactNode {
  const language = useLanguage();
  const words = commonWords[language];
  const [openMonth, setOpenMonth] = useState<Day>();
  const format = whenEmpty ? formatDay : formatWeekday;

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
        onPress={() => setOpenMonth(firstOfMonth(value || near || koreaDay(Date.now())))}
      />
      {openMonth && (
        <Sheet title={label} onClose={() => setOpenMonth(undefined)}>
          <Calendar
            month={openMonth}
            onMonthChange={setOpenMonth}
            selected={value}
            onSelect={choose}
            earliest={earliest}
          />
          {whenEmpty && <Button look="outline" label={words.clear} onPress={() => choose('')} />}
        </Sheet>
      )}
    </>
  );
}

export function DayField(props: Props): ReactNode {
  return (
    <Field label={props.label} error={props.error}>
      <DayPicker {...props} />
    </Field>
  );
}
