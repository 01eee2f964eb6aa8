import {
  createIdSequence,
  isCalculated,
  linkedClassIdOf,
  memoize,
  PLAIN,
  readerOf,
  rulesOf,
  titlePropertyOf,
  type Key,
  type LinkTarget,
  type Value,
  type Values,
} from '@rowlark/core';
import { createTitleMatcher, titleKey } from '../links/titles';
import { forEachInSteps, type Steps } from '../async/steps';
import type { ColumnChoice, ColumnChoices } from './mapping';
import {
  newPropertiesOf,
  textAt,
  valuesAt,
  type ColumnRecipe,
  type ReadColumn,
  type CheckedTable,
  type TargetProperty,
} from './reading';
import type { SourceTable } from './table';

/** An object that a link could lead to, or a row that would become one. */
export interface Candidate {
  id: string;
  values: Values;
}

export interface LinkedClass {
  id: string;
  name: string;
  properties: readonly TargetProperty[];
  objects: readonly Candidate[];
  deletedObjects: readonly Candidate[];
}

/** Where titles are looked up. */
export interface LinkScope {
  classes?: readonly LinkedClass[];
  /** Of the class that the rows go into. Its links may lead to other rows of the file. */
  classId?: string;
  /** As in a feed: a title that no single object has stays blank. */
  cannotAsk?: boolean;
}

/** An object to be made for a title that none has. */
export interface NewTarget extends Candidate {
  classId: string;
  className: string;
  /** As the file has it. */
  text: string;
}

export interface RepeatedTitle {
  text: string;
  candidates: Candidate[];
  chosenId: string | undefined;
}

/** What a link's column leaves to be decided. */
export interface LinkDoubts {
  column: ReadColumn;
  linked: Pick<LinkedClass, 'name' | 'properties'>;
  repeats: RepeatedTitle[];
  missing: NewTarget[];
  addsMissing: boolean;
}

export interface Links {
  linkDoubts: LinkDoubts[];
  /** By id, those that some cell links to. */
  newTargets: ReadonlyMap<Value, NewTarget>;
  /** The ids that rows get as new objects, where they can link to each other. */
  rowIds?: readonly string[];
}

// A row that the user picks as a link's target is known by its id, so rows keep their ids when read again.
const rowIdsOf = memoize(({ lines }: SourceTable) => lines.map(createIdSequence()), new WeakMap());

/** A link's cells are read as titles first, which may be numbers or dates. */
export function readingTitles(
  property: TargetProperty,
  { classes = [] }: LinkScope,
): Pick<ColumnRecipe, 'property' | 'link'> {
  const classId = linkedClassIdOf(property);
  if (!classId) return { property };
  const { type, format } =
    titlePropertyOf(classes.find(({ id }) => id === classId)?.properties ?? []) ?? PLAIN.string;
  return { property: { id: property.id, name: property.name, type, format }, link: property };
}

/** All that links to one class can lead to. `ownRows` are given where the file goes into that class. */
function createTargets(linked: LinkedClass, ownRows: CheckedTable | undefined) {
  const properties = [...linked.properties, ...(ownRows ? newPropertiesOf(ownRows) : [])];
  const titleProperty = titlePropertyOf(properties);
  if (!titleProperty) return undefined;

  const titles = ownRows?.columns.find(({ property }) => property.id === titleProperty.id)?.values ?? [];
  const rows = (ownRows ? rowIdsOf(ownRows.table) : []).map((id, row) => ({
    id,
    row,
    values: { [titleProperty.id]: titles[row] ?? null },
  }));
  const readTitle = readerOf(titleProperty);
  const findObjects = createTitleMatcher(titleProperty, linked.objects);
  const findRows = createTitleMatcher(titleProperty, rows);
  const inFull = memoize((found: typeof rows): Candidate[] =>
    found.map(({ id, row }) => ({ id, values: ownRows ? valuesAt(ownRows, row) : {} })),
  );
  const byId = new Map<string, Candidate>([...linked.objects, ...rows].map((target) => [target.id, target]));
  const deleted = new Map(linked.deletedObjects.map((object) => [object.id, object]));
  const proposed = new Map<string, NewTarget>();
  const nextId = createIdSequence();

  return {
    linked: { name: linked.name, properties },

    /** Objects come before rows, which may be those same objects again. */
    find(text: string, title: Value): Candidate[] {
      const objects = findObjects(text, title);
      if (objects.length > 0) return objects;
      const found = findRows(text, title);
      return found.length > 1 ? inFull(found) : found;
    },

    propose(text: string, title: Key): NewTarget | undefined {
      if (isCalculated(titleProperty) || rulesOf(titleProperty).check(title) === undefined) return undefined;
      const key = titleKey(titleProperty, title);
      const target = proposed.get(key) ?? {
        id: nextId(),
        classId: linked.id,
        className: linked.name,
        text,
        values: { [titleProperty.id]: title },
      };
      proposed.set(key, target);
      byId.set(target.id, target);
      return target;
    },

    findTarget(objectId: string): LinkTarget | undefined {
      const target = byId.get(objectId) ?? deleted.get(objectId);
      const isDeleted = deleted.has(objectId);
      return target && { title: readTitle(target), titleType: titleProperty, isDeleted };
    },
  };
}

type Targets = NonNullable<ReturnType<typeof createTargets>>;

/** Gives each row the id that `idOf` finds for its cell. A cell for which it finds none is a warning. */
function* withIds(
  column: ReadColumn,
  idOf: (text: string, title: Value) => string | undefined,
): Steps<ReadColumn> {
  const values: Value[] = [];
  const unreadable: number[] = [];
  yield* forEachInSteps(column.values.keys(), (row) => {
    const text = textAt(column, row);
    const id = text === '' ? null : idOf(text, column.values[row] ?? null);
    if (id === undefined) unreadable.push(row);
    values.push(id ?? null);
  });
  return { ...column, values, unreadable, inEarlierOrder: undefined };
}

function* matchColumn(
  titles: ReadColumn,
  { linked, find, propose, findTarget }: Targets,
  { addsMissing = true, targetIds = [] }: ColumnChoice,
): Steps<LinkDoubts> {
  const repeats = new Map<Candidate[], RepeatedTitle>();
  const missing = new Set<NewTarget>();

  function idOf(text: string, title: Value): string | undefined {
    const candidates = find(text, title);
    if (candidates.length === 1) return candidates[0]?.id;
    if (candidates.length > 1) {
      if (!repeats.has(candidates)) {
        const chosenId = candidates.find(({ id }) => targetIds.includes(id))?.id;
        repeats.set(candidates, { text, candidates, chosenId });
      }
      return repeats.get(candidates)?.chosenId;
    }
    const target = title === null ? undefined : propose(text, title);
    if (target) missing.add(target);
    return addsMissing ? target?.id : undefined;
  }

  const column = yield* withIds({ ...titles, property: { ...titles.property, findTarget } }, idOf);
  return { column, linked, repeats: [...repeats.values()], missing: [...missing], addsMissing };
}

/** Turns the titles in each link's column into the ids of their objects. */
export function* matchLinks(
  read: CheckedTable,
  { classes = [], classId, cannotAsk }: LinkScope,
  choices: ColumnChoices = new Map(),
): Steps<CheckedTable & Links> {
  const rows = {
    ...read,
    columns: read.columns.map((column) => (column.link ? { ...column, property: column.link } : column)),
  };
  const targetsIn = memoize((linked: LinkedClass) =>
    createTargets(linked, linked.id === classId ? rows : undefined),
  );
  const columns: ReadColumn[] = [];
  const matched: LinkDoubts[] = [];
  for (const column of rows.columns) {
    const linked = classes.find(({ id }) => id === linkedClassIdOf(column.property));
    const targets = linked && targetsIn(linked);
    if (targets) {
      const choice = cannotAsk ? { addsMissing: false } : choices.get(column.source.key);
      const doubts = yield* matchColumn(column, targets, choice ?? {});
      matched.push(doubts);
      columns.push(doubts.column);
    } else columns.push(column.link ? yield* withIds(column, () => undefined) : column);
  }

  const added = matched.flatMap(({ missing, addsMissing }) => (addsMissing ? missing : []));
  const linksToItself = matched.some(({ column }) => linkedClassIdOf(column.property) === classId);
  return {
    ...rows,
    columns,
    linkDoubts: cannotAsk
      ? []
      : matched.filter(({ repeats, missing }) => repeats.length + missing.length > 0),
    newTargets: new Map(added.map((target) => [target.id, target])),
    rowIds: linksToItself ? rowIdsOf(rows.table) : undefined,
  };
}
