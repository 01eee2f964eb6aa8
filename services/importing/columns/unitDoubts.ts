import {
  CLOCK_FORMS,
  convertValue,
  holdsNumbers,
  PLAIN,
  rulesOf,
  type BareUnit,
  type ClockForm,
  type Notation,
  type ValueType,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../../async/steps';
import { cellText } from '../cells';
import type { TargetProperty } from '../reading';
import type { SourceColumn } from '../table';
import { convertColumn } from './convert';
import { digitReader, TWO_PART_CLOCK } from './formattedNumbers';
import { asValuesOf } from './variants';

interface Doubt<Answer> {
  /** A row whose value depends on the answer. */
  row: number;
  answers: readonly Answer[];
  likelier: Answer | undefined;
}

/** Whether "90" is minutes or seconds, or "15" a percentage, and whether "3:45" is hours or minutes. */
export interface UnitDoubts {
  bareUnit?: Doubt<BareUnit>;
  clockForm?: Doubt<ClockForm>;
}

/** What bare numbers were taken for when the property got its format. */
function unitOfConversion(property: TargetProperty): BareUnit | undefined {
  const conversion = property.retypes?.at(-1);
  const sizes = rulesOf(property).bareUnits?.sizes;
  if (!sizes || !conversion || !(conversion.unitSize || holdsNumbers(PLAIN[conversion.from])))
    return undefined;
  const size = convertValue(1, PLAIN.double, property, conversion);
  return [...sizes.keys()].find((unit) => sizes.get(unit) === size);
}

/** The first of the answers that suits the property, which may have had another format when they were given. */
export function knownBareUnit(
  property: TargetProperty,
  answers: (BareUnit | undefined)[],
): BareUnit | undefined {
  const sizes = rulesOf(property).bareUnits?.sizes;
  return answers.find((unit) => unit && sizes?.has(unit)) ?? unitOfConversion(property);
}

export function* doubtUnits(
  source: SourceColumn,
  property: ValueType,
  decimalMark: Notation['decimalMark'],
): Steps<UnitDoubts> {
  const doubts: UnitDoubts = {};
  const { bareUnits } = rulesOf(property);
  if (!bareUnits) return doubts;
  const { sizes, usualMost } = bareUnits;
  const { values } = yield* convertColumn(asValuesOf(source, property), decimalMark);
  const readDigits = digitReader(decimalMark);
  const units = [...sizes.keys()];
  let largest = 0;
  let hasLapTimes = false;

  yield* forEachInSteps(values.keys(), (row) => {
    const text = cellText(source.cells[row] ?? '');
    const bare = values[row] === null && readDigits(text);
    if (bare) {
      doubts.bareUnit ??= { row, answers: units, likelier: undefined };
      largest = Math.max(largest, Math.abs(bare));
    }
    const [clock, , , fraction] = (values[row] && TWO_PART_CLOCK.exec(text)) || [];
    if (fraction) hasLapTimes = true;
    else if (clock) doubts.clockForm ??= { row, answers: CLOCK_FORMS, likelier: 'hoursMinutes' };
  });

  if (doubts.bareUnit)
    doubts.bareUnit.likelier =
      units.find((unit) => largest * (sizes.get(unit) ?? 1) <= usualMost) ?? units.at(-1);
  if (doubts.clockForm && hasLapTimes) doubts.clockForm.likelier = 'minutesSeconds';
  return doubts;
}
