import { holdsPictures, LIMITS, readerOf, sumOf, toWallTime, type ViewSetting } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { asPart, type Steps } from '../async/steps';
import {
  filterLabels,
  matchLabel,
  tableColumnOf,
  tablePropertiesOf,
  type Formatter,
  type TotalledColumn,
  type ViewQuery,
  type ViewResult,
} from '../views';
import { arrangeBands } from './bands';
import { paginate, type Page } from './pages';
import { heightWithin, METRICS, widthWithin, type Paper } from './paper';
import { tableContent, type TableContent } from './table';
import { boldSize, fitText } from './textFit';

const MOST_FILTER_LINES = 12;

export interface Picture {
  /** A `data:` address, since the page loads nothing. */
  uri: string;
  width: number;
  height: number;
}

export interface ReportSource extends Pick<ViewQuery, 'properties' | 'objects' | 'search'> {
  title: string;
  view: ViewSetting;
  result: ViewResult;
  chart?: Picture;
  hasPictures: boolean;
  /** Upright. */
  paper: Paper;
  now: number;
}

/** What stands above the table. */
interface Intro {
  title: string;
  /** The view's name if it has one, the number of objects and the date. */
  facts: string[];
  /** In words. Empty when there are none. */
  filters: string;
  /** At the size that it is printed. */
  chart: Picture | undefined;
}

export interface Report extends Intro {
  paper: Paper;
  table: TableContent;
  pages: Page[];
}

export interface TooLarge {
  limit: 'reportCells' | 'reportPictures';
}

function findExcess({ view, properties, result, hasPictures }: ReportSource): TooLarge | undefined {
  const shown = tablePropertiesOf(view, properties);
  if (sumOf(result.groups, ({ count }) => count) * shown.length > LIMITS.reportCells)
    return { limit: 'reportCells' };
  const readers = shown.filter((property) => hasPictures && holdsPictures(property)).map(readerOf);
  const pictureCount = sumOf(result.groups, ({ members }) =>
    sumOf(members, ({ object }) => readers.filter((read) => read(object) !== null).length),
  );
  return pictureCount > LIMITS.reportPictures ? { limit: 'reportPictures' } : undefined;
}

function layOutIntro(
  { title, view, result, objects, search = '', chart, now }: ReportSource,
  paper: Paper,
  formatter: Formatter,
  t: TFunction,
): Intro & { height: number } {
  const { title: large, intro: small, gap } = METRICS;
  const width = widthWithin(paper);
  const count = matchLabel(result.total.count, objects.length, t);
  const facts = [view.name.trim(), count, formatter.date(toWallTime(now), 'day')].filter(Boolean);
  const labels = filterLabels(result.conditions, search, t).join(' · ');
  const filters = fitText(labels, small.size, width, MOST_FILTER_LINES);
  const smallLines =
    fitText(facts.join(' · '), small.size, width, Infinity).lineCount + (labels ? filters.lineCount : 0);
  const titleLines = fitText(title, boldSize(large.size), width, Infinity).lineCount;
  const height = titleLines * large.line + smallLines * small.line + gap;
  const intro = { title, facts, filters: filters.text };
  if (!chart) return { ...intro, chart, height };

  // A chart is no larger on paper that lies on its side.
  const widest = Math.min(width, widthWithin({ ...paper, width: paper.height }));
  const scale = Math.min(widest / chart.width, (heightWithin(paper) - height - gap) / chart.height);
  const printed = {
    ...chart,
    width: Math.floor(chart.width * scale),
    height: Math.floor(chart.height * scale),
  };
  return { ...intro, chart: printed, height: height + printed.height + gap };
}

/** Lays a view out on pages. The class has at least one property. */
export function* buildReport(
  source: ReportSource,
  formatter: Formatter,
  t: TFunction,
): Steps<Report | TooLarge> {
  const { view, properties, objects, result, hasPictures } = source;
  const excess = findExcess(source);
  if (excess) return excess;

  const columns: TotalledColumn[] = [];
  for (const property of tablePropertiesOf(view, properties)) {
    columns.push(tableColumnOf(view, property, objects, formatter));
    yield 0;
  }
  const table = yield* asPart(0, 3, tableContent(result, columns, { t, hasPictures }));
  const { paper, bands } = yield* asPart(1, 3, arrangeBands(table, source.paper));
  const intro = layOutIntro(source, paper, formatter, t);
  const pages: Page[] = [];
  for (const [at, band] of bands.entries()) {
    const room = { height: heightWithin(paper), taken: at === 0 ? intro.height : 0 };
    pages.push(...(yield* asPart(2, 3, asPart(at, bands.length, paginate(table, band, room, t)))));
  }
  return { ...intro, paper, table, pages };
}

export function pictureKeysOf({ table }: Report): string[] {
  return [
    ...new Set(table.lines.flatMap(({ cells }) => cells.flatMap(({ pictureKey }) => pictureKey ?? []))),
  ];
}
