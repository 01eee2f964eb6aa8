import {
  holdsDates,
  isComparable,
  rulesOf,
  type Answer,
  type AnswerPeriod,
  type Property,
  type ViewSetting,
} from '@rowlark/core';
import type { ClassData } from '../store/snapshot';
import { filtersIn, viewsOf } from '../views';

/** A pinned answer, with what it names in today's class. */
export interface ResolvedAnswer extends Answer {
  view: ViewSetting;
  property: Property | undefined;
  date: Property | undefined;
}

/** Why a pinned answer has no figure. It stays pinned, so undoing the cause brings the figure back. */
export interface AnswerObstacle {
  obstacle: 'deleted' | 'retyped' | 'brokenFormula' | 'newerView';
  name?: string;
}

export function isObstacle(read: ResolvedAnswer | AnswerObstacle): read is AnswerObstacle {
  return 'obstacle' in read;
}

/** The operand of the `within` filter for a period: "today", "this month". */
export function spanOfPeriod(period: AnswerPeriod): string {
  return period === 'day' ? 'today' : `this ${period}`;
}

function obstacleInProperty(
  { properties, deletedProperties }: ClassData,
  id: string | null | undefined,
  suits: (property: Property) => boolean,
): AnswerObstacle | undefined {
  if (!id) return undefined;
  const property = properties.find((one) => one.id === id);
  if (!property) return { obstacle: 'deleted', name: deletedProperties?.find((one) => one.id === id)?.name };
  if (!suits(property)) return { obstacle: 'retyped', name: property.name };
  return property.calculation?.mistake() && { obstacle: 'brokenFormula', name: property.name };
}

export function resolveAnswer(dataClass: ClassData, answer: Answer): ResolvedAnswer | AnswerObstacle {
  const { viewIndex, measure, propertyId, datePropertyId, period } = answer;
  if (dataClass.newer?.viewIndexes.includes(viewIndex)) return { obstacle: 'newerView' };
  const valueObstacle = obstacleInProperty(dataClass, propertyId, (property) =>
    measure === 'latest' ? isComparable(property) : rulesOf(property).aggregations.includes(measure),
  );
  if (valueObstacle) return valueObstacle;
  const dateObstacle = obstacleInProperty(dataClass, datePropertyId, holdsDates);
  // A total over all time only loses its trend.
  if (dateObstacle && (period || measure === 'latest')) return dateObstacle;
  const view = viewsOf(dataClass)[viewIndex] as ViewSetting;
  const filterObstacle = filtersIn(view)
    .map((filter) => obstacleInProperty(dataClass, filter.propertyId, () => true))
    .find(Boolean);
  if (filterObstacle) return filterObstacle;
  return {
    ...answer,
    view,
    property: dataClass.properties.find(({ id }) => id === propertyId),
    date: dateObstacle ? undefined : dataClass.properties.find(({ id }) => id === datePropertyId),
  };
}
