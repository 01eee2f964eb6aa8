import { roundDecimal } from '@rowlark/core';
import { greatest } from 'd3-array';
import { formatterFor, groupLabel, type Columns, type Group } from '../views';
import { valuesOfSign, type GroupChart, type GroupValue, type Sector } from './groups';
import { formatMeasure } from './measures';
import { listNames, measureLabel, oversizedNotes, chartTitle } from './wording';
import type { Description, Language, TapDetails } from './wording';

const SIGNS = { negative: -1, zero: 0, positive: 1 } as const;

/** Sectors show the values of one sign only, which is given as `sign`. */
export function describeGroupChart(
  chart: GroupChart,
  columns: Columns,
  { t }: Language,
  sign?: 1 | -1,
): Description {
  function noteOn(reason: keyof typeof SIGNS | 'blank', groups: Group[]): string[] {
    const names = listNames(
      groups.map(({ key }) => groupLabel(key, columns, t)),
      t,
    );
    return groups.length > 0 ? [t(`chart.notes.groups.${reason}`, { count: groups.length, names })] : [];
  }
  const omitted = (Object.keys(SIGNS) as (keyof typeof SIGNS)[])
    .filter((reason) => sign && SIGNS[reason] !== sign)
    .flatMap((reason) =>
      noteOn(
        reason,
        valuesOfSign(chart, SIGNS[reason]).map(({ group }) => group),
      ),
    );
  const title = chartTitle(chart.measure ? [chart.measure] : [], columns[0], t);
  return {
    title: sign === -1 ? t('chart.title.negative', { title }) : title,
    notes: [...omitted, ...noteOn('blank', chart.blanks), ...oversizedNotes(chart.oversizedCount, t)],
  };
}

export function formatGroupValue(value: number, { measure }: GroupChart, { locale }: Language): string {
  return measure ? formatMeasure(value, measure) : formatterFor(locale).number(value);
}

export function formatShare(share: number, { t }: Language): string {
  const percent = roundDecimal(share * 100, 1);
  return percent > 0 ? t('chart.percent', { percent }) : t('chart.underPercent', { percent: 0.1 });
}

/** What a screen reader says in place of the drawing. */
export function summarizeSectors(sectors: readonly Sector[], columns: Columns, language: Language): string {
  const { group, start, end } = greatest(sectors, ({ value }) => Math.abs(value)) as Sector;
  return language.t('chart.summary.sectors', {
    count: sectors.length,
    name: groupLabel(group.key, columns, language.t),
    share: formatShare(end - start, language),
  });
}

export function readGroup(
  { group, value }: GroupValue,
  chart: GroupChart,
  columns: Columns,
  language: Language,
): TapDetails {
  const { t } = language;
  return {
    cells: [
      { label: columns[0]?.property.name ?? t('chart.group'), value: groupLabel(group.key, columns, t) },
      {
        label: chart.measure ? measureLabel(chart.measure, t) : t('chart.objects'),
        value: formatGroupValue(value, chart, language),
      },
    ],
    rows: group.members,
  };
}

export function readSector(
  sector: Sector,
  chart: GroupChart,
  columns: Columns,
  language: Language,
): TapDetails {
  const { cells, rows } = readGroup(sector, chart, columns, language);
  const share = { label: language.t('chart.share'), value: formatShare(sector.end - sector.start, language) };
  return { cells: [...cells, share], rows };
}
