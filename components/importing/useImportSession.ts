import { linkedClassIdOf } from '@rowlark/core';
import memoizeOne from 'memoize-one';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { useLocale } from '../../context/locale';
import { useNotation } from '../../hooks/useNotation';
import { useSteps } from '../../hooks/useSteps';
import {
  binaryFormatOf,
  createReader,
  NO_CHOICES,
  withChoice,
  type ColumnChoice,
  type ImportChoices,
  type ImportSource,
  type ImportTarget,
  type LayoutChoices,
  type LinkedClass,
  type ImportProblem,
  type ImportReading,
  type SourceColumn,
} from '../../services/importing';

type SessionTarget = Omit<ImportTarget, 'classes' | 'notation' | 'locale' | 't'>;

export interface ImportSession {
  /** While `isReading`, these are still those from before the latest choice. */
  reading: ImportReading | undefined;
  problem: ImportProblem | undefined;
  isReading: boolean;
  progress: number | undefined;
  /** Only bytes have an encoding to choose. */
  isFile: boolean;
  /** It is CSV or JSON, and no workbook. */
  isText: boolean;
  properties: ImportTarget['properties'];
  /** Those that a new link can lead to. */
  classes: readonly LinkedClass[];
  choices: ImportChoices;
  chooseLayout(layout: LayoutChoices): void;
  /** Starts afresh, since the choices for one sheet say nothing about another. */
  chooseSheet(sheet: string): void;
  /** Takes a line that was left out back in, or leaves it out again. The table's `keptLines` lists them. */
  keepLine(line: number, isKept: boolean): void;
  chooseForColumn(column: SourceColumn, choice: ColumnChoice): void;
}

/** Keeps one identity for as long as the content is the same, so that a sync does not start the reading over. */
function useStable<T>(value: T): T {
  const content = JSON.stringify(value);
  return useMemo(() => JSON.parse(content) as T, [content]);
}

/** The account's classes, and the one that the import would make. */
function useLinkableClasses(classId: string | undefined): readonly LinkedClass[] {
  const { t } = useTranslation();
  const saved = useSnapshot(({ classes }) => classes);
  const unsaved = useMemo(
    () =>
      classId && {
        id: classId,
        name: t('importing.links.thisClass'),
        properties: [],
        objects: [],
        deletedObjects: [],
      },
    [classId, t],
  );
  return !unsaved || saved.some(({ id }) => id === classId) ? saved : [...saved, unsaved];
}

/** Those that links lead to. A change in any other leaves the list as it is. */
function useLinkedClasses(
  classes: readonly LinkedClass[],
  { properties }: SessionTarget,
  { columns }: ImportChoices,
): LinkedClass[] {
  const [asStableList] = useState(() => memoizeOne((...list: LinkedClass[]) => list));
  const linkedIds = [
    ...properties.map(linkedClassIdOf),
    ...Array.from(columns.values(), (choice) => choice.linkedClassId),
  ];
  return asStableList(...classes.filter(({ id }) => linkedIds.includes(id)));
}

/** Reads a source in the background, and again after each choice. Choices outlast a change of source. */
export function useImportSession(
  source: ImportSource | undefined,
  givenTarget: SessionTarget,
  givenLayout: LayoutChoices = {},
): ImportSession {
  const { t } = useTranslation();
  const notation = useNotation();
  const locale = useLocale();
  const [choices, setChoices] = useState(NO_CHOICES);
  const target = useStable(givenTarget);
  const layout = useStable({ ...givenLayout, ...choices.layout });
  const { columns } = choices;
  const linkable = useLinkableClasses(target.classId);
  const classes = useLinkedClasses(linkable, target, choices);

  const read = useMemo(() => (source === undefined ? undefined : createReader(source)), [source]);
  const start = useMemo(
    () =>
      read &&
      function* () {
        return {
          read,
          outcome: yield* read({ ...target, classes, notation, locale, t }, { layout, columns }),
        };
      },
    [read, target, classes, notation, locale, t, layout, columns],
  );
  const { result, isWorking, progress } = useSteps(start);
  const outcome = result?.read === read ? result?.outcome : undefined;

  const chooseLayout = useCallback((chosen: LayoutChoices) => {
    setChoices((before) => ({ ...before, layout: { ...before.layout, ...chosen } }));
  }, []);

  const keptSoFar = outcome?.reading?.table.keptLines;
  const keepLine = useCallback(
    (line: number, isKept: boolean) => {
      setChoices((before) => {
        const others = (before.layout.keptLines ?? keptSoFar ?? []).filter((other) => other !== line);
        return { ...before, layout: { ...before.layout, keptLines: isKept ? [...others, line] : others } };
      });
    },
    [keptSoFar],
  );

  const chooseForColumn = useCallback(({ key }: SourceColumn, choice: ColumnChoice) => {
    setChoices((before) => ({ ...before, columns: withChoice(before.columns, key, choice) }));
  }, []);

  return {
    reading: outcome?.reading,
    problem: outcome?.problem,
    isReading: isWorking,
    progress,
    isFile: typeof source !== 'string',
    isText: source === undefined || !binaryFormatOf(source),
    properties: target.properties,
    classes: linkable,
    choices,
    chooseLayout,
    chooseSheet: (sheet) => setChoices({ ...NO_CHOICES, layout: { sheet } }),
    keepLine,
    chooseForColumn,
  };
}
