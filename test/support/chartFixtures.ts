import { memoize, type PropertyType, type Value, type ViewSetting } from '@rowlark/core';
import { buildSeriesChart, layOutSeries } from '../../services/charts';
import { createI18n } from '../../services/i18n';
import { createViewEngine } from '../../services/views';
import { tableOf, viewOf } from './viewFixtures';

export const languageOf = memoize((locale: string) => ({ locale, t: createI18n(locale).t }));

export function resultOf(
  types: Record<string, PropertyType>,
  rows: Value[][],
  slots: Parameters<typeof viewOf>[0],
  settings: Partial<ViewSetting> = {},
) {
  const view = viewOf(slots, settings);
  const result = createViewEngine('en-US').run({ ...tableOf(types, rows), view });
  return { view, result, columns: result.columns };
}

export function seriesChartOf(...input: Parameters<typeof resultOf>) {
  const { view, result, columns } = resultOf(...input);
  const chart = buildSeriesChart(view, result)!;
  const layOut = (frame = { width: 328, height: 320, fontSize: 11 }, locale = 'en-US') =>
    layOutSeries(chart, chart.series, view.rulers, frame, languageOf(locale));
  return { view, chart, columns, layOut };
}
