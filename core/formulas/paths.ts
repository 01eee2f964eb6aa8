import { nameKey } from '../text';
import { encodingOf, linkedClassIdOf } from '../values/kinds';
import { linksTo, type Catalog, type FormulaClass, type FormulaProperty } from './catalog';
import { catchMistake, FormulaError, isMistake, type Span } from './mistakes';
import type { PathPart } from './parse';
import { CLASS_ENCODING, type Binding } from './syntax';

/** What a path such as `[Client].[Rate]` or `[Work].[Pay]` leads to. */
export interface Route {
  /** Where it starts at the objects that link here, their links that count. */
  backLinks?: FormulaProperty[];
  /** Each but the last is a link to the class of the next. */
  properties: FormulaProperty[];
  /** What is stored for each of its parts. */
  bindings: Binding[];
}

// A phone types curly quotes, whatever the name was written with.
function looseKey(name: string): string {
  return nameKey(name).replace(/[‘’]/g, "'").replace(/[“”„]/g, '"');
}

/** The best match first. */
function matching<T extends { id: string; name: string }>(part: PathPart, candidates: readonly T[]): T[] {
  if ('id' in part) return candidates.filter(({ id }) => id === part.id);
  const matchingBy = (keyOf: (name: string) => string): T[] => {
    const key = keyOf(part.name);
    return candidates.filter(({ name }) => keyOf(name) === key);
  };
  const exact = matchingBy(nameKey);
  return exact.length > 0 ? exact : matchingBy(looseKey);
}

export function deletion(binding: Binding, span: Span, catalog: Catalog): FormulaError {
  const name = catalog.nameOf(binding);
  return new FormulaError(name ? 'deleted' : 'erased', span, name);
}

function findProperty(part: PathPart, classId: string, catalog: Catalog): FormulaProperty {
  if (!catalog.liveClass(classId)) throw deletion({ id: classId, encoding: CLASS_ENCODING }, part, catalog);
  const [property] = matching(part, catalog.propertiesOf(classId));
  if (!property)
    throw 'id' in part ? deletion(part, part, catalog) : new FormulaError('unknownName', part, part.name);
  if ('id' in part && part.encoding !== encodingOf(property))
    throw new FormulaError('retyped', part, property.name);
  return property;
}

function bindingOf(property: FormulaProperty): Binding {
  return { id: property.id, encoding: encodingOf(property) };
}

function forwards(parts: readonly PathPart[], startId: string, catalog: Catalog): Route {
  let classId = startId;
  const properties = parts.map((part, at) => {
    const property = findProperty(part, classId, catalog);
    classId = linkedClassIdOf(property) ?? '';
    if (!classId && at < parts.length - 1) throw new FormulaError('notALink', part, property.name);
    return property;
  });
  return { properties, bindings: properties.map(bindingOf) };
}

/** Every link to the class counts, unless the path names one: `[Transfers].[To].[Amount]`. */
function backwards(from: FormulaClass, rest: readonly PathPart[], classId: string, catalog: Catalog): Route {
  const links = linksTo(classId, from.properties);
  const named = rest.length > 1 ? matching(rest[0] as PathPart, links).slice(0, 1) : [];
  const { properties, bindings } = forwards(rest.slice(named.length), from.id, catalog);
  return {
    backLinks: named.length > 0 ? named : links,
    properties,
    bindings: [{ id: from.id, encoding: CLASS_ENCODING }, ...named.map(bindingOf), ...bindings],
  };
}

/** Throws a `FormulaError`. Where a link and classes share a name, the first that has the rest of the path is meant. */
export function resolvePath(
  parts: readonly [PathPart, ...PathPart[]],
  classId: string,
  catalog: Catalog,
): Route {
  const [first, ...rest] = parts;
  const isProperty = 'id' in first ? first.encoding !== CLASS_ENCODING : undefined;
  if (isProperty || rest.length === 0) return forwards(parts, classId, catalog);

  const readings = matching(first, catalog.classesLinkingTo(classId)).map(
    (from) => () => backwards(from, rest, classId, catalog),
  );
  if (isProperty === undefined && matching(first, catalog.propertiesOf(classId)).length > 0)
    readings.unshift(() => forwards(parts, classId, catalog));
  const reading = readings.find((read) => !isMistake(catchMistake(read))) ?? readings.at(-1);
  if (reading) return reading();

  const name = 'id' in first ? catalog.liveClass(first.id)?.name : first.name;
  throw name === undefined
    ? deletion(first as Binding, first, catalog)
    : new FormulaError('notALink', first, name);
}
