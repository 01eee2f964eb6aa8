import assert from 'node:assert/strict';
import type { ChangesPage, Patch, PropertyType } from '@rowlark/core';
import type { SaveResult } from '../../../services/store/save';
import type { Device } from '../device';

const FIRST_TRACED = 1_000_000;

/** A value that is typed only once in a run, so that it can be followed wherever it goes. */
export function tracedValue(type: PropertyType, serial: string) {
  const number = FIRST_TRACED + Number(serial.replace(/\D/g, ''));
  return type === 'string' ? String(number) : number;
}

const tracedIn = (records: readonly (Partial<Patch> | undefined)[]) =>
  records
    .flatMap((record) => Object.values(record?.values ?? {}).map(Number))
    .filter((n) => n >= FIRST_TRACED);

/** A saved value must end on the server or in a kept copy, unless someone who had it in sight replaced or deleted it. */
export function createValueLedger() {
  const homes = new Map<number, Set<string>>();
  const givenUp = new Set<number>();
  const rolledBackIds = new Set<string>();

  return {
    noteSave({ objects = [], classes = [] }: SaveResult['writes'], { store }: Device) {
      for (const { before, after } of objects) {
        const held = after.presence === 'live' ? tracedIn([after]) : [];
        for (const value of held)
          homes.set(value, new Set(homes.get(value)).add(after.id).add(after.classId));
        for (const value of tracedIn([before])) if (!held.includes(value)) givenUp.add(value);
        // Undoing an addition that waits in Not saved.
        if (!before && after.presence === 'erased')
          for (const [value, ids] of homes) if (ids.has(after.id)) givenUp.add(value);
      }
      for (const { after } of classes.filter((write) => write.after.presence === 'erased'))
        for (const value of tracedIn(store.state.visible.objects.ofClass(after.id))) givenUp.add(value);
    },

    /** What a restored server has forgotten comes back by its stamp alone, with no way to tell who saw what. */
    noteServerRestore(before: ChangesPage, after: ChangesPage) {
      const stampsOf = ({ classes, objects }: ChangesPage) =>
        new Map([...classes, ...objects].map(({ id, updatedAt }) => [id, updatedAt]));
      const restored = stampsOf(after);
      for (const [id, updatedAt] of stampsOf(before))
        if (restored.get(id) !== updatedAt) rolledBackIds.add(id);
    },

    check(server: ChangesPage, devices: Device[]) {
      const copies = devices.flatMap(({ store: { state } }) => [
        ...state.notSaved.flatMap(({ records }) => records),
        ...state.conflicts.map(({ removed, lost }) => removed ?? lost),
      ]);
      const kept = new Set(tracedIn([...server.objects, ...copies]));
      const lost = [...homes].filter(
        ([value, ids]) =>
          !kept.has(value) && !givenUp.has(value) && ![...ids].some((id) => rolledBackIds.has(id)),
      );
      assert.deepEqual(lost, [], 'A saved value was replaced unseen, and no copy was kept.');
    },
  };
}
