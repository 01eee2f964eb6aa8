import {
  convertsValues,
  convertValue,
  currencyIn,
  FORMAT_TYPES,
  groupBy,
  labelsIn,
  nameKey,
  newConversion,
  optionsOf,
  PLAIN,
  rulesOf,
  valueKindOf,
  type BareUnit,
  type DataObject,
  type Format,
  type Key,
  type Notation,
  type Property,
  type PropertyType,
  type Value,
  type ValueKind,
  type ValueType,
} from '@rowlark/core';
import {
  addOptions,
  changeSettings,
  countLabels,
  mostUsedLabels,
  valuesAs,
  valuesOf,
  type PropertySettings,
} from '../../services/classes';
import { unitAfterNumber } from '../../services/importing/units';

/** What a property's settings start from. */
export interface PropertyContext {
  name: string;
  /** Undefined for a property that is being added. */
  saved: Property | undefined;
  objects: readonly DataObject[];
  notation: Notation;
  compareText(a: string, b: string): number;
  /** The likeliest first. */
  currencies: readonly string[];
  /** Those that a link can lead to, with the property's own last. */
  classes: readonly { id: string; name: string }[];
}

export const CONTACT_KINDS = ['web', 'phone', 'email'] as const;
export const USUAL_UNITS = ['kg', 'g', 'lb', 'km', 'mi', 'm', 'cm', 'L', 'mL', '°C', '°F', 'kWh'] as const;

function shapeOf(format: Format): ValueType {
  return { type: FORMAT_TYPES[format.kind][0], format };
}

/** The values that are there, as they would be in another shape. */
export function valuesIn({ saved, objects, notation }: PropertyContext, shape: ValueType): Key[] {
  return saved ? valuesAs(objects, saved, shape, notation) : [];
}

/** The values as texts, but only those with the commonest mark, such as a currency sign or a unit. */
function textsWithCommonestMark(
  context: PropertyContext,
  markOf: (text: string) => string | undefined,
): string[] {
  const byMark = groupBy(valuesIn(context, PLAIN.string).map(String), markOf);
  byMark.delete(undefined);
  return [...byMark.values()].sort((a, b) => b.length - a.length)[0] ?? [];
}

type InitialSettings = (context: PropertyContext, current: PropertySettings) => Partial<PropertySettings>;

function initialOptions(kind: 'choice' | 'tags'): InitialSettings {
  return (context, current) => {
    const empty = { id: current.id, ...shapeOf({ kind, options: [] }) };
    const counts = countLabels(empty, valuesIn(context, empty));
    // Stored values use the saved labels, and not those that the form has renamed since.
    const listed = optionsOf(context.saved && counts.size > 0 ? context.saved : current) ?? [];
    return addOptions(empty, [
      ...listed.flatMap(({ label }) => labelsIn(empty, label)),
      ...mostUsedLabels(counts).sort(context.compareText),
    ]);
  };
}

/** The first settings of the formats that have any. */
const INITIAL_SETTINGS: Partial<Record<ValueKind, InitialSettings>> = {
  choice: initialOptions('choice'),
  tags: initialOptions('tags'),
  rating(context) {
    const outOfTen = shapeOf({ kind: 'rating', max: 10 });
    const needsTen = valuesIn(context, outOfTen).some((stars) => Number(stars) > 5);
    return needsTen ? outOfTen : shapeOf({ kind: 'rating', max: 5 });
  },
  money(context) {
    const [amount = '0'] = textsWithCommonestMark(context, (text) =>
      /\d/.test(text) ? currencyIn(text) : undefined,
    );
    const shapes = context.currencies.map((currency) => shapeOf({ kind: 'money', currency }));
    const fitting = shapes.find((shape) => rulesOf(shape).parse(amount, context.notation) !== undefined);
    return fitting ?? shapes[0] ?? {};
  },
  unit(context) {
    const [measure = ''] = textsWithCommonestMark(context, unitAfterNumber);
    const inName = /\((\S{1,8})\)\s*$/.exec(context.name)?.[1];
    return {
      type: context.saved && rulesOf(context.saved).isWhole ? 'integer' : 'double',
      format: { kind: 'unit', unit: unitAfterNumber(measure) ?? inName ?? USUAL_UNITS[0] },
    };
  },
  link({ name, classes }) {
    const namesake = classes.find((linked) => name !== '' && nameKey(linked.name).startsWith(nameKey(name)));
    return {
      ...shapeOf({ kind: 'link', classId: (namesake ?? classes[0])?.id ?? '' }),
      createsTargets: true,
    };
  },
};

/** The kind of contact that most values are. An address may hold digits, so a phone number is tried last. */
export function likeliestContact(context: PropertyContext): ValueKind {
  const kindOf = (text: string): ValueKind | undefined =>
    (['email', 'web', 'phone'] as const).find((kind) => rulesOf(shapeOf({ kind })).addressOf?.(text));
  return kindOf(textsWithCommonestMark(context, kindOf)[0] ?? '') ?? CONTACT_KINDS[0];
}

interface UnitAnswer {
  name: BareUnit;
  unitSize: number;
  result: Value;
}

export interface UnitQuestion {
  example: Key;
  /** The largest unit first. */
  answers: UnitAnswer[];
}

/** Asks whether a bare 90 means minutes or hours, say. Undefined unless the answer changes one of the values. */
export function unitQuestionOf(
  { saved, objects, notation }: PropertyContext,
  to: ValueType,
): UnitQuestion | undefined {
  if (!saved || !convertsValues(saved, to)) return undefined;
  const units = rulesOf(to).bareUnits ?? rulesOf(saved).bareUnits;
  if (!units) return undefined;
  const inUtc = { ...notation, offsets: [] };
  const sizeOf = (value: Key): number => Math.abs(parseFloat(String(value))) || 0;
  const largestFirst = [...new Set(valuesOf(objects, saved.id))].sort((a, b) => sizeOf(b) - sizeOf(a));
  for (const example of largestFirst) {
    const answers = [...units.sizes].map(([name, unitSize]) => ({
      name,
      unitSize,
      result: convertValue(example, saved, to, newConversion(inUtc, unitSize)),
    }));
    if (new Set(answers.map(({ result }) => result)).size > 1) return { example, answers };
  }
  return undefined;
}

/** The largest unit that gives a usual percentage or duration, or a number above 1. */
function likeliestAnswer({ answers }: UnitQuestion, to: ValueType): UnitAnswer | undefined {
  const most = rulesOf(to).bareUnits?.usualMost;
  const isUsual = (size: number): boolean => (most === undefined ? size > 1 : size <= most);
  const possible = answers.filter(({ result }) => result !== null);
  return possible.find(({ result }) => isUsual(Math.abs(Number(result)))) ?? possible.at(-1);
}

/** The settings once a kind of value is chosen. The saved kind comes back as it was saved. */
export function chooseKind(
  current: PropertySettings,
  kind: ValueKind,
  context: PropertyContext,
): PropertySettings {
  if (kind === valueKindOf(current)) return current;
  const { saved } = context;
  const { unitSize: _size, relabels: _relabels, createsTargets: _creates, ...lasting } = current;
  if (saved && kind === valueKindOf(saved))
    return { ...lasting, type: saved.type, format: saved.format, default: saved.default };

  const bare =
    kind in FORMAT_TYPES ? shapeOf({ kind } as Format) : { type: kind as PropertyType, format: null };
  const chosen = changeSettings(lasting, INITIAL_SETTINGS[kind]?.(context, current) ?? bare);
  const question = unitQuestionOf(context, chosen);
  return question ? { ...chosen, unitSize: likeliestAnswer(question, chosen)?.unitSize } : chosen;
}
