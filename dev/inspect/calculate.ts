import { createCatalog, isCalculated, isMistake, linkedClassIdOf, type FormulaProperty } from '@rowlark/core';
import type { TFunction } from 'i18next';
import { mistakeText } from '../../services/formulas';
import { createCalculator } from '../../services/formulas/calculator';
import type { Inspection } from './report';

const classId = 'inspected';

/** The report with each formula's results in its property's place. Its rows hold a link as a title. */
export function withResults(report: Required<Inspection>, t: TFunction): Inspection {
  if (!report.properties.some(isCalculated)) return report;
  const properties = report.properties.map((property, at): FormulaProperty => ({
    ...property,
    id: String(at),
    classId,
    format: linkedClassIdOf(property) ? null : property.format,
  }));
  const objects = report.rows.map((row, at) => ({
    id: String(at),
    values: Object.fromEntries(row.entries()),
  }));
  const { planOf, run } = createCalculator(
    createCatalog([{ id: classId, name: '', presence: 'live', properties }]),
  );
  const { evaluationOf } = run({ now: Date.now, objectsOf: () => objects });
  const results = properties.map((property) =>
    isCalculated(property) ? evaluationOf(property).values : undefined,
  );
  const mistakes = properties.filter(isCalculated).flatMap((property) => {
    const plan = planOf(property);
    return isMistake(plan) ? `${t('formulas.broken', { name: property.name })}. ${mistakeText(plan, t)}` : [];
  });
  return {
    ...report,
    rows: report.rows.map((cells, row) => cells.map((cell, at) => results[at]?.[row] ?? cell)),
    messages: [...report.messages, ...mistakes],
  };
}
