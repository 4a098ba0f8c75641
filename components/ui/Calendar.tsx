import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths, daysOfMonth, koreaDay, startOfDay, wallClock, type Day } from '@/domain/koreaTime';
import { useNow } from '@/lib/hooks/useNow';
import { commonWords } from '@/lib/i18n/common';
import { formatMonth, formatWeekday, WEEKDAYS } from '@/lib/i18n/dates';
import { useLanguage } from '@/lib/i18n/words';
import { colors, radius, TOUCH_TARGET } from '@/lib/theme/tokens';

import { IconButton } from './Button';
import { highlight } from './Card';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** The first day of the month in view. */
  month: Day;
  onMonthChange: (month: Day) => void;
  selected?: Day;
  onSelect: (day: Day) => void;
  earliest?: Day;
  latest?: Day;
  /** Leaves room for six weeks in every month. In a sheet, the arrows would otherwise move under the thumb. */
  hasFixedHeight?: boolean;
  /** Days to put a dot on, and what the dot means. */
  marks?: { days: readonly Day[]; label: string };
}

export function Calendar({
  month,
  onMonthChange,
  selected,
  onSelect,
  earliest = '',
  latest = '',
  hasFixedHeight,
  marks,
}: Props): ReactNode {
  const language = useLanguage();
  const words = commonWords[language];
  const today = koreaDay(useNow());
  const days = daysOfMonth(month);

  return (
    <View>
      <View style={layout.row}>
        <IconButton
          icon="chevron-back"
          label={words.previousMonth}
          isRepeatable
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text variant="cardTitle" aria-live="polite" style={[layout.grow, layout.centredText]}>
          {formatMonth(month, language)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={words.nextMonth}
          isRepeatable
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAYS[language].map((weekday) => (
          <Text key={weekday} aria-hidden variant="meta" style={styles.weekday}>
            {weekday}
          </Text>
        ))}
      </View>
      <View style={[styles.grid, hasFixedHeight && styles.sixWeeks]}>
        <View style={{ width: `${wallClock(startOfDay(month)).weekday * COLUMN}%` }} />
        {days.map((day, index) => {
          const isMarked = marks?.days.includes(day);
          const isBarred = day < earliest || (latest !== '' && day > latest);
          return (
            <Touchable
              key={day}
              role="radio"
              aria-checked={day === selected}
              aria-label={formatWeekday(day, language) + (isMarked ? `, ${marks?.label}` : '')}
              testID={`day-${day}`}
              disabled={isBarred}
              onPress={() => onSelect(day)}
              style={[
                styles.day,
                day === today && styles.today,
                day === selected && highlight,
                isBarred && styles.barred,
              ]}
            >
              <Text variant="row" tone={day === selected ? 'accent' : 'text'}>
                {index + 1}
              </Text>
              {isMarked && <View style={styles.dot} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** A little under a seventh, so that rounding never pushes Saturday onto the next line. */
const COLUMN = 14.28;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  sixWeeks: { height: 6 * TOUCH_TARGET },
  weekday: { width: `${COLUMN}%`, textAlign: 'center', paddingVertical: 6 },
  day: {
    width: `${COLUMN}%`,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.secondary },
  barred: { opacity: 0.35 },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
});
