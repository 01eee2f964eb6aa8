import {
  holdsDates,
  holdsNumbers,
  isComparable,
  rulesOf,
  type Answer,
  type Property,
  type ViewSetting,
} from '@rowlark/core';
import { filterDigestOf } from '../../services/answers';

/** What is measured. Without a property, the objects are counted. */
export interface Subject {
  measure: Answer['measure'];
  property?: Property;
}

export interface AnswerDraft extends Subject, Pick<Answer, 'period'> {
  viewIndex: number;
  date?: Property;
  /** Whether the view's name stands for its filters. */
  usesName: boolean;
}

export function isSameSubject(a: Subject, b: Subject): boolean {
  return a.measure === b.measure && a.property?.id === b.property?.id;
}

function withId(properties: readonly Property[], id: string | null | undefined): Property | undefined {
  return properties.find((property) => property.id === id);
}

export function measuresOf(property: Property): Answer['measure'][] {
  return [...(isComparable(property) ? (['latest'] as const) : []), ...rulesOf(property).aggregations];
}

/** The totals that a view shows, each once, and last its count. */
export function totalsOf({ slots }: ViewSetting, properties: readonly Property[]): Subject[] {
  const totals = slots.slice(1).flatMap(({ propertyId, aggregation }): Subject[] => {
    const property = withId(properties, propertyId);
    return property && aggregation ? [{ measure: aggregation, property }] : [];
  });
  const distinct = totals.filter((total, at) => totals.findIndex((one) => isSameSubject(one, total)) === at);
  return [...distinct, { measure: 'count' }];
}

/** Those in the view's slots first. */
function likeliestFirst({ slots }: ViewSetting, properties: readonly Property[]): Property[] {
  return [...slots.flatMap(({ propertyId }) => withId(properties, propertyId) ?? []), ...properties];
}

/** The property that a latest value or another total starts with. */
export function likeliestProperty(view: ViewSetting, properties: readonly Property[]): Property | undefined {
  const candidates = likeliestFirst(view, properties).filter(isComparable);
  return candidates.find(holdsNumbers) ?? candidates[0];
}

/** Starts from the pinned answer if it is this view's and can still be given, and else from the view's first total. */
export function draftFor(
  view: ViewSetting,
  properties: readonly Property[],
  pinned: Answer | null | undefined,
): AnswerDraft {
  const date = likeliestFirst(view, properties).find(holdsDates);
  const [first] = totalsOf(view, properties) as [Subject];
  const fresh = { ...first, viewIndex: view.index, date, usesName: false };
  if (pinned?.viewIndex !== view.index) return fresh;
  const property = withId(properties, pinned.propertyId);
  if (pinned.propertyId && !(property && measuresOf(property).includes(pinned.measure))) return fresh;
  const ownDate = withId(properties.filter(holdsDates), pinned.datePropertyId);
  return {
    viewIndex: view.index,
    measure: pinned.measure,
    property,
    date: pinned.datePropertyId ? (ownDate ?? date) : undefined,
    period: pinned.period,
    usesName: pinned.filterDigest === filterDigestOf(view, properties),
  };
}

export function answerOf(draft: AnswerDraft, view: ViewSetting, properties: readonly Property[]): Answer {
  const { viewIndex, measure, property, date, period, usesName } = draft;
  return {
    viewIndex,
    measure,
    propertyId: property?.id ?? null,
    datePropertyId: date?.id ?? null,
    period: (date && measure !== 'latest' && period) || null,
    filterDigest: usesName ? filterDigestOf(view, properties) : null,
  };
}
