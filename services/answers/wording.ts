import type { Answer, Property } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { aggregateLabel, conditionLabel, isApplied, wordedFor } from '../views';
import { answerViewOf } from './answerView';
import { filterDigestOf } from './filterDigest';
import type { AnswerObstacle, ResolvedAnswer } from './resolveAnswer';
import { spanConditionOf, type AnswerContext } from './workOut';

/** "Amount sum", "Weight, latest" or "Objects". */
export function answerMeasureLabel(
  measure: Answer['measure'],
  property: Property | undefined,
  t: TFunction,
): string {
  if (!property) return t('answers.objects');
  if (measure === 'latest') return t('answers.latestOf', { property: property.name });
  return aggregateLabel({ property }, measure, t);
}

/** Says what the figure is, as the view's filters are now. */
export function captionOf(
  resolved: ResolvedAnswer,
  properties: readonly Property[],
  { planOf, now }: Pick<AnswerContext, 'planOf' | 'now'>,
  t: TFunction,
): string {
  const { view, property, measure, filterDigest } = resolved;
  const { conditions } = planOf(answerViewOf(resolved, properties), properties, now);
  const span = spanConditionOf(conditions);
  const others = conditions.filter((condition) => condition !== span && isApplied(condition));
  const isAsPinned = filterDigest === filterDigestOf(view, properties) && conditions.every(isApplied);
  // While the filters are those that were pinned, the view's name stands for them: "Expiring".
  const viewName = isAsPinned && others.length > 0 ? view.name.trim() : '';
  const filters = viewName ? [viewName] : others.map((condition) => conditionLabel(condition, t));
  const period = span ? [span.filter.operand.trim()] : [];
  // "Objects" would add nothing to a view's name.
  if (viewName && !property) return [...filters, ...period].join(', ');

  const subject =
    property && measure === 'sum'
      ? t('answers.sumOf', { property: property.name, ...wordedFor(property) })
      : answerMeasureLabel(measure, property, t);
  return [subject, ...filters, ...period].join(', ');
}

export function obstacleText({ obstacle, name }: AnswerObstacle, t: TFunction): string {
  return t(`answers.obstacles.${obstacle}`, { name: name ?? t('answers.itsProperty') });
}
