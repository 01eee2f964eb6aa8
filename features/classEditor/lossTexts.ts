import { convertsValues, isCalculated, sumOf, valueKindOf, type Key, type TypedValue } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { countOf, type Loss } from '../../services/classes';
import type { Formatter } from '../../services/views';

const EXAMPLES = 3;
const START_OF_LONG_TEXT = /^(.{24}).+/u;

export function quote({ type, value }: TypedValue, formatter: Formatter): string {
  const text = formatter
    .value(type, value)
    .replace(/[\r\n]+/g, ' ↵ ')
    .replace(/\s+/g, ' ')
    .replace(START_OF_LONG_TEXT, '$1…');
  return text && `“${text}”`;
}

/** The end of a sentence that names the first few: ": “n/a”, “12.5”, “many”…" */
export function listExamples<T>(items: readonly T[], show: (item: T) => string): string {
  const shown = items.slice(0, EXAMPLES).map(show).filter(Boolean);
  return shown.length > 0 ? `: ${shown.join(', ')}${items.length > EXAMPLES ? '…' : '.'}` : '.';
}

/** The key of the sentence that says why values are cleared. */
function clearingOf({ property, to }: Loss): 'deletes' | 'replaces' | 'clears' | 'removes' {
  if (!to) return 'deletes';
  if (isCalculated(to)) return 'replaces';
  return convertsValues(property, to) ? 'clears' : 'removes';
}

/** A sentence for each way in which values suffer: "1 value will be altered: “02134” → “2134”." */
export function describeValues(loss: Loss, formatter: Formatter, t: TFunction): string[] {
  const { property, cleared, altered, ambiguous, deletedCount } = loss;
  const show = (value: Key): string => quote({ type: property, value }, formatter);
  const changes = [...new Map(altered.map(({ before, after }) => [before, after]))];
  const sentences = [
    [clearingOf(loss), cleared.length, listExamples([...new Set(cleared)], show)],
    [
      'alters',
      altered.length,
      listExamples(changes, ([old, now]) => `${show(old)} → ${quote(now, formatter)}`),
    ],
    ['ambiguous', ambiguous.length, listExamples([...new Set(ambiguous)], show)],
    ['inRecentlyDeleted', deletedCount, ''],
  ] as const;
  return sentences
    .filter(([, count]) => count > 0)
    .map(([key, count, examples]) =>
      t(`classEditor.retype.${key}`, { count, examples, name: property.name }),
    );
}

function describeLoss(loss: Loss, formatter: Formatter, t: TFunction): string {
  const { property, to } = loss;
  const sentences = describeValues(loss, formatter, t);
  if (!to) return sentences.join(' ');
  const isRetyped = valueKindOf(property) !== valueKindOf(to) && !isCalculated(to);
  const opening = t(`classEditor.losses.${isRetyped ? 'retyped' : 'changed'}`, {
    name: property.name,
    from: t(`common.types.${valueKindOf(property)}`),
    to: t(`common.types.${valueKindOf(to)}`),
  });
  return [opening, ...sentences].join(' ');
}

/** What Save asks before it clears or alters values. */
export function lossQuestion(
  losses: readonly Loss[],
  formatter: Formatter,
  t: TFunction,
): { title: string; message: string; confirmLabel: string } {
  const count = sumOf(losses, countOf);
  const verb = sumOf(losses, ({ cleared }) => cleared.length) === count ? 'clear' : 'change';
  return {
    title: t(`classEditor.losses.${verb}.title`, { count }),
    message: losses.map((loss) => describeLoss(loss, formatter, t)).join('\n\n'),
    confirmLabel: t(`classEditor.losses.${verb}.confirm`),
  };
}
