import { getCalendars, Weekday } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useLocale } from '../../context/locale';
import { calendarDayAt, toWallTime } from '../../services/views';
import { Dialog } from '../ui';

// In a browser, expo-localization passes on Intl's numbering of the days.
const MONDAY = Platform.OS === 'web' ? 1 : Weekday.MONDAY;
const YEARS_AROUND = 150;
const HEIGHT_THAT_FITS = 660;

interface Props {
  title: string;
  /** The stored date that it opens on. */
  date: string | undefined;
  /** Gets a stored calendar day. The dialog then closes. */
  onPick(day: string): void;
  onClose(): void;
}

function localNoon(date: string): Date {
  const wall = new Date(toWallTime(date));
  return new Date(wall.getUTCFullYear(), wall.getUTCMonth(), wall.getUTCDate(), 12);
}

export function CalendarDialog({ title, date, onPick, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t } = useTranslation();
  // Scrolling around the calendar competes with its own list of years, so it is kept for low windows.
  const Frame = useWindowDimensions().height < HEIGHT_THAT_FITS ? ScrollView : View;
  const theme = useTheme();
  // As it comes, the calendar has small days and a faint month.
  const legible = {
    ...theme,
    colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
    fonts: { ...theme.fonts, bodySmall: theme.fonts.bodyLarge },
  };
  const [opening] = useState(() => {
    // The calendar names months and days through Intl, but wants its other texts under the same locale.
    registerTranslation(locale, { ...en, ...t('fields.calendar', { returnObjects: true }) });
    const chosen = date ? localNoon(date) : undefined;
    const years = [new Date(), chosen ?? new Date()].map((day) => day.getFullYear());
    return {
      date: chosen,
      startYear: Math.min(...years) - YEARS_AROUND,
      endYear: Math.max(...years) + YEARS_AROUND,
      startWeekOnMonday: getCalendars()[0].firstWeekday === MONDAY,
    };
  });
  return (
    <Dialog title={title} onDismiss={onClose}>
      <Frame style={styles.frame}>
        <View style={styles.sixWeeks}>
          <ThemeProvider theme={legible}>
            <Calendar
              {...opening}
              mode="single"
              locale={locale}
              onChange={({ date: picked }) => {
                if (picked) onPick(calendarDayAt(picked.getTime()));
                onClose();
              }}
            />
          </ThemeProvider>
        </View>
      </Frame>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -24, marginVertical: -12 },
  sixWeeks: { height: 430, paddingHorizontal: 4 },
});
