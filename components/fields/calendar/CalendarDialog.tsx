import {
  addMonths,
  gregorianDateFormat,
  isStoredDate,
  memoize,
  plainWallTime,
  toWallTime,
  truncateWallTime,
  type WallTime,
} from '@rowlark/core';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../../../context/locale';
import { SIZES, TEXT_GROWTH } from '../../../theme';
import { Dialog, Icon, IconButton, Text, Touchable } from '../../ui';
import { GRID_HEIGHT, MonthGrid } from './MonthGrid';
import { YearList } from './YearList';

const monthFormatFor = memoize((locale: string) => {
  const format = gregorianDateFormat(locale, { year: 'numeric', month: 'long' });
  // A phone names early days by the Julian calendar, in which the 1st can fall in the month before.
  return (month: WallTime) => format(new Date(month).setUTCDate(15));
});

const dayOf = (date: string | number): WallTime => truncateWallTime(toWallTime(date), 'day');
const yearOf = (time: WallTime): number => new Date(time).getUTCFullYear();
const storedDay = (time: WallTime): string => plainWallTime(time, 'day');

/** Stays within the years that a date can have. */
function turned(month: WallTime, months: number): WallTime {
  const next = addMonths(month, months);
  return isStoredDate(storedDay(next)) ? next : month;
}

interface Props {
  title: string;
  /** The stored date that it opens on. */
  date: string | undefined;
  /** Gets a stored calendar day. The dialog then closes. */
  onPick(day: string): void;
  onClose(): void;
}

/**
 * Drawn from wall times. react-native-paper-dates makes local Dates and names them through Intl, and where those two
 * disagree on Hermes, its weekdays stand over the wrong columns.
 */
export function CalendarDialog({ title, date, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [today] = useState(() => dayOf(Date.now()));
  const chosen = date ? dayOf(date) : undefined;
  const [month, setMonth] = useState(truncateWallTime(chosen ?? today, 'month'));
  const [showsYears, setShowsYears] = useState(false);
  const monthName = monthFormatFor(useLocale())(month);

  const turn = useCallback((months: number) => {
    setMonth((shown) => turned(shown, months));
    setShowsYears(false);
  }, []);

  function pick(day: WallTime): void {
    onPick(storedDay(day));
    onClose();
  }

  return (
    <Dialog title={title} onDismiss={onClose}>
      <View style={styles.frame}>
        <View style={styles.head}>
          <Touchable
            aria-label={t('fields.calendar.chooseYear', { month: monthName })}
            aria-expanded={showsYears}
            onPress={() => setShowsYears(!showsYears)}
            style={styles.month}
          >
            <Text
              aria-live="polite"
              variant="strong"
              maxFontSizeMultiplier={TEXT_GROWTH.bar}
              style={styles.name}
            >
              {monthName}
            </Text>
            <Icon name={showsYears ? 'chevron-up' : 'chevron-down'} size={16} />
          </Touchable>
          <IconButton
            isBare
            icon="chevron-back"
            label={t('fields.calendar.previous')}
            onPress={() => turn(-1)}
          />
          <IconButton
            isBare
            icon="chevron-forward"
            label={t('fields.calendar.next')}
            onPress={() => turn(1)}
          />
        </View>
        {showsYears ? (
          <YearList
            chosen={yearOf(month)}
            present={yearOf(today)}
            onPick={(year) => turn(12 * (year - yearOf(month)))}
          />
        ) : (
          <ScrollView alwaysBounceVertical={false} style={styles.days} contentContainerStyle={styles.weeks}>
            <MonthGrid month={month} today={today} chosen={chosen} onPick={pick} onTurn={turn} />
          </ScrollView>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, marginHorizontal: -20, marginVertical: -6 },
  head: { flexDirection: 'row', paddingLeft: 20, paddingRight: 2 },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: SIZES.target },
  name: { flexShrink: 1 },
  days: { height: GRID_HEIGHT },
  weeks: { flexGrow: 1 },
});
