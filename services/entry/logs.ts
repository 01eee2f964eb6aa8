import {
  holdsDates,
  holdsNumbers,
  rulesOf,
  type DataObject,
  type Property,
  type Value,
  type Values,
} from '@rowlark/core';

/** A class that leads with a date is a log, and its objects are entries. */
export function leadingDateOf<P extends Pick<Property, 'type'>>([first]: readonly P[]): P | undefined {
  return first && holdsDates(first) ? first : undefined;
}

/** What a log's entry is about, such as its car or its exercise: a string, choice or link before its first number. */
export function subjectOf(properties: readonly Property[]): Property | undefined {
  if (!leadingDateOf(properties)) return undefined;
  const first = properties.find((property) => {
    const { family, isBasic, partsOf } = rulesOf(property);
    return family !== 'date' && isBasic && !partsOf;
  });
  return first && !holdsNumbers(first) ? first : undefined;
}

/** Whether a log's subject is one of a list, so that its entries come again and again. */
export function isRepetitive(properties: readonly Property[]): boolean {
  const subject = subjectOf(properties);
  return Boolean(subject && rulesOf(subject).isCategory);
}

/** The values of a log's latest entry, by its date. Given a subject, only the entries about that one count. */
export function latestEntry(
  properties: readonly Property[],
  objects: readonly DataObject[],
  subject: Value,
): Values {
  const dateId = leadingDateOf(properties)?.id;
  if (!dateId) return {};
  const subjectId = subject === null ? undefined : subjectOf(properties)?.id;
  let latest: Values = {};
  for (const { values } of objects) {
    if (subjectId && values[subjectId] !== subject) continue;
    if ((values[dateId] ?? '') >= (latest[dateId] ?? '')) latest = values;
  }
  return latest;
}
