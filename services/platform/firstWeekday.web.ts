/** Counts from Monday as 1 to Sunday as 7. Not every browser has it. */
type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** expo-localization gives no first weekday in a browser. */
export function deviceFirstWeekday(): number {
  const locale: LocaleWithWeek = new Intl.Locale(new Intl.NumberFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? 7) % 7;
}
