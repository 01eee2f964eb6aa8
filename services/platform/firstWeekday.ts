import { getCalendars } from 'expo-localization';

/** The day that the user's weeks start on. Sunday is 0, which expo-localization counts as 1. */
export function deviceFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}
