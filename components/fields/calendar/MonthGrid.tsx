import { gregorianDateFormat, memoize, truncateWallTime, type WallTime } from '@rowlark/core';
import { useMemo, type ReactNode } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { useLocale } from '../../../context/locale';
import { useFormatter } from '../../../hooks/useFormatter';
import { SIZES, TEXT_GROWTH } from '../../../theme';
import { Text } from '../../ui';
import { CalendarCell } from './CalendarCell';
import { WEEKS_SHOWN, weeksOf } from './weeks';

const WEEKDAYS_HEIGHT = 28;
const LEAST_WEEK_HEIGHT = 30;
const SWIPE_LENGTH = 32;

export const GRID_HEIGHT = WEEKDAYS_HEIGHT + WEEKS_SHOWN * SIZES.target;

const weekdayFormatFor = memoize((locale: string) => gregorianDateFormat(locale, { weekday: 'narrow' }));

interface Props {
  month: WallTime;
  today: WallTime;
  chosen: WallTime | undefined;
  onPick(day: WallTime): void;
  /** A swipe asks for the next month, 1, or the previous one, -1. */
  onTurn(months: number): void;
}

export function MonthGrid({ month, today, chosen, onPick, onTurn }: Props): ReactNode {
  const formatter = useFormatter();
  const formatWeekday = weekdayFormatFor(useLocale());
  const weeks = weeksOf(month, formatter.firstWeekday);
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > SWIPE_LENGTH + Math.abs(dy),
        onPanResponderRelease: (_, { dx }) => onTurn(-Math.sign(dx)),
      }),
    [onTurn],
  );
  return (
    <View {...swipe.panHandlers} style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="label"
            tone="muted"
            maxFontSizeMultiplier={TEXT_GROWTH.bar}
            style={styles.weekday}
          >
            {formatWeekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) =>
            truncateWallTime(day, 'month') === month ? (
              <CalendarCell
                key={day}
                number={new Date(day).getUTCDate()}
                label={formatter.date(day, 'day')}
                isChosen={day === chosen}
                isPresent={day === today}
                onPress={() => onPick(day)}
              />
            ) : (
              <View key={day} style={styles.gap} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, userSelect: 'none' },
  // On a short screen the weeks move closer, so that the last one stays in sight.
  week: { flexDirection: 'row', flexGrow: 1, height: LEAST_WEEK_HEIGHT },
  weekdays: { flexDirection: 'row', height: WEEKDAYS_HEIGHT, alignItems: 'center' },
  weekday: { flex: 1, textAlign: 'center' },
  gap: { flex: 1 },
});
