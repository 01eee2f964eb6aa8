import { createId, LIMITS, nameKey, uniqueName } from '@rowlark/core';
import {
  createReader,
  findImportProblem,
  NO_CHOICES,
  type ImportChoices,
  type ImportSource,
  type ImportTarget,
  type ImportProblem,
  type SheetChoice,
} from '../../services/importing';
import { recognizeRows } from '../../services/importing/recognition';
import { asPart, withProgress, type Steps } from '../../services/async/steps';
import { newTargetClass, type ImportRecord } from './importChange';
import { NEW_CLASS, type Review } from './ledger';

/** A sheet that can become a class, or why it cannot. */
export type SheetImport = SheetChoice & { classId: string } & (
    { review: Review; problem?: undefined } | { review?: undefined; problem: ImportProblem }
  );

/** The answers for each sheet's columns, by the sheet's name. */
export type SheetAnswers = ReadonlyMap<string, ImportChoices['columns']>;

type Device = Pick<ImportTarget, 'notation' | 'locale' | 't'>;

/** Reads each sheet as it would be read for a new class. */
export function createSheetsReader(
  source: ImportSource,
  sheets: readonly SheetChoice[],
): (device: Device, answers: SheetAnswers) => Steps<SheetImport[]> {
  const readers = sheets.map((sheet) => ({
    sheet: { ...sheet, classId: createId() },
    layout: { sheet: sheet.name },
    read: createReader(source),
  }));

  return function* (device, answers) {
    const imports: SheetImport[] = [];
    for (const [index, { sheet, layout, read }] of readers.entries()) {
      const choices = { layout, columns: answers.get(sheet.name) ?? NO_CHOICES.columns };
      const target = { ...device, classId: sheet.classId, properties: [] };
      const { reading, problem: readProblem } = yield* asPart(index, readers.length, read(target, choices));
      const problem = readProblem ?? findImportProblem(reading);
      if (problem) imports.push({ ...sheet, problem });
      else if (reading) {
        const recognition = yield* withProgress(
          (index + 1) / readers.length,
          recognizeRows(reading, NEW_CLASS, null),
        );
        imports.push({ ...sheet, review: { reading, ...recognition, answers: new Map() } });
      }
    }
    return imports;
  };
}

/** Each class is named after its sheet, and numbered where the name is taken. */
export function recordsOfSheets(
  imports: readonly SheetImport[],
  fileName: string | undefined,
  classNames: readonly string[],
): ImportRecord[] {
  const taken = new Set(classNames.map(nameKey));
  return imports.flatMap(({ name: sheetName, classId, review }) => {
    if (!review) return [];
    const name = uniqueName(sheetName.trim(), taken, LIMITS.classNameLength);
    taken.add(nameKey(name));
    return { into: newTargetClass(classId, name), review, fileName, saves: [] };
  });
}
