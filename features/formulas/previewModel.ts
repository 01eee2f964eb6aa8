import { groupBy, holdsDates, memoize, storedProperties, titlePropertyOf } from '@rowlark/core';
import { descending } from 'd3-array';
import type { TFunction } from 'i18next';
import { reasonText, resultText, type DraftClass, type Trial } from '../../services/formulas';
import { shortened, type Formatter } from '../../services/views';

const SHOWN_RESULTS = 3;
const SHOWN_REASONS = 3;

export interface PreviewLine {
  title: string;
  text: string;
  isBlank: boolean;
}

/** By the class's first date, which the preview shows, and then by creation. */
const latestFirstIn = memoize(({ properties, objects }: DraftClass): number[] => {
  const dateId = storedProperties(properties).find(holdsDates)?.id ?? '';
  const dates = objects.map(({ values }) => String(values[dateId] ?? ''));
  return [...objects.keys()].sort((a, b) => descending(dates[a], dates[b]) || b - a);
}, new WeakMap());

/** The result of the latest object that has one. A zero shows little, so any other goes before it. */
export function latestResult({ type, evaluate }: Trial, dataClass: DraftClass, formatter: Formatter): string {
  const { values } = evaluate();
  const results = latestFirstIn(dataClass).map((row) => values[row]);
  const value = results.find(Boolean) ?? results.find((one) => one !== null) ?? null;
  return value === null ? '' : resultText(type, value, formatter);
}

/** The latest objects' results, and a line for each of the commonest reasons for a blank. */
export function previewOf(
  { type, evaluate }: Trial,
  dataClass: DraftClass,
  formatter: Formatter,
  t: TFunction,
): { lines: PreviewLine[]; blankCount: number } {
  const { properties, objects } = dataClass;
  const { values, whyBlank } = evaluate();
  const stored = storedProperties(properties);
  const namingProperties = new Set([stored.find(holdsDates) ?? stored[0], titlePropertyOf(stored)]);

  function titleOf(row: number): string {
    const texts = [...namingProperties].map(
      (property) =>
        property && shortened(formatter.value(property, objects[row]?.values[property.id] ?? null)),
    );
    return texts.filter(Boolean).join(' · ') || t('records.blankObject');
  }

  const latestFirst = latestFirstIn(dataClass);
  const blankRows = latestFirst.filter((row) => values[row] === null);
  const results = latestFirst
    .filter((row) => values[row] !== null)
    .slice(0, SHOWN_RESULTS)
    .map((row) => ({
      title: titleOf(row),
      text: resultText(type, values[row] ?? '', formatter),
      isBlank: false,
    }));
  const reasons = [...groupBy(blankRows, (row) => JSON.stringify(whyBlank(row))).values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, SHOWN_REASONS)
    .map(([row = 0, ...others]) => {
      const reason = whyBlank(row);
      const title =
        others.length > 0
          ? t('formulas.andOthers', { title: titleOf(row), count: others.length })
          : titleOf(row);
      return { title, text: reason ? reasonText(reason, t) : '', isBlank: true };
    });
  return { lines: [...results, ...reasons], blankCount: blankRows.length };
}
