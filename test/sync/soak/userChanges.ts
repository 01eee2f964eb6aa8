import type { PropertyType, Value } from '@rowlark/core';
import type { Change } from '../../../services/store/save';
import type { AccountSnapshot } from '../../../services/store/snapshot';
import type { Dice } from './dice';
import { tracedValue } from './valueLedger';

const SAMPLES = {
  integer: [1, 2, 412, null],
  double: [0.5, 7, null],
  string: ['12', '5.5', 'abc', '2024-03-01', null],
  date: ['2024-03-01', '2024-03-01T13:00:00.000Z', null],
} satisfies Partial<Record<PropertyType, Value[]>>;

const TYPES = Object.keys(SAMPLES) as (keyof typeof SAMPLES)[];
// Few, so that devices often pick the same.
const NAMES = ['Title', 'Price', 'price', 'Note'];

/** Something that a person could do on the screens, given what the device shows. */
export function randomChange(
  dice: Dice,
  { classes, deletedClasses }: AccountSnapshot,
  nextId: () => string,
): Change {
  const newProperty = (classId: string) => ({
    id: nextId(),
    classId,
    name: dice.pick(NAMES),
    type: dice.pick(TYPES),
  });
  const newClass = (id = nextId()): Change => ({
    classes: [{ id, name: id }],
    properties: [newProperty(id), newProperty(id)],
  });
  const dataClass = dice.pick(classes);
  if (!dataClass) return newClass();

  const { id: classId, properties, objects, deletedObjects } = dataClass;
  const sample = (type: PropertyType) =>
    type !== 'date' && dice.chance(0.5)
      ? tracedValue(type, nextId())
      : (dice.pick<Value>(SAMPLES[type as keyof typeof SAMPLES]) ?? null);
  const values = () =>
    Object.fromEntries(properties.filter(() => dice.chance(0.7)).map(({ id, type }) => [id, sample(type)]));
  const adds = (count: number) => ({
    objects: Array.from({ length: count }, () => ({ id: nextId(), classId, values: values() })),
  });
  // From the front, so that devices often touch the same records.
  const some = <Fields>(records: readonly { id: string }[], most: number, fields: () => Fields) =>
    records
      .slice(dice.below(Math.min(3, records.length)))
      .slice(0, 1 + dice.below(most))
      .map(({ id }) => ({ id, ...fields() }));
  const to =
    <P extends 'live' | 'deleted' | 'erased'>(presence: P) =>
    () => ({ presence });

  return dice.weighted<() => Change>([
    [6, () => adds(1)],
    [5, () => adds(1 + dice.below(60))],
    [12, () => ({ objects: some(objects, 3, () => ({ values: values() })) })],
    [4, () => ({ objects: some(objects, 25, to('deleted')) })],
    [2, () => ({ objects: some(deletedObjects, 25, to('live')) })],
    [1, () => ({ objects: some(deletedObjects, 5, to('erased')) })],
    [2, () => ({ properties: [newProperty(classId)] })],
    [1, () => ({ properties: some(properties, 1, () => ({ name: dice.pick(NAMES) })) })],
    [3, () => ({ properties: some(properties, 1, () => ({ type: dice.pick(TYPES) })) })],
    [1, () => ({ properties: some(properties, 1, to('deleted')) })],
    [2, () => ({ views: [{ classId, index: dice.below(3), name: nextId() }] })],
    [1, () => newClass()],
    [1, () => ({ classes: [{ id: classId, name: nextId() }] })],
    [1, () => ({ classes: [{ id: classId, presence: 'deleted' }] })],
    [2, () => ({ classes: some(deletedClasses, 1, to(dice.chance(0.7) ? 'live' : 'erased')) })],
  ])();
}
