import assert from 'node:assert/strict';
import { classIdOf, RECORD_KINDS, type ChangesPage, type RecordKind, type RecordOf } from '@rowlark/core';
import type { BackendAnswer, BackendRequest } from '../../../services/backend/backend';
import type { SaveResult } from '../../../services/store/save';
import type { Device } from '../device';

// Written apart from the product's own comparison, so that a fault there cannot hide itself.
const rank = ({ updatedAt, changeId }: RecordOf) => `${updatedAt} ${changeId}`;

const byId = (records: readonly RecordOf[]) =>
  Object.fromEntries(
    records.filter(({ presence }) => presence !== 'erased').map((record) => [record.id, record]),
  );

/** Watches what is saved and what the server takes, and then holds the outcome against the promise. */
export function createLedger() {
  const saves = new Map<string, [RecordKind, RecordOf]>();
  let accepted: [RecordKind, RecordOf][] = [];

  return {
    /** A record that was stamped again replaces its earlier self. */
    noteOutbox({ store }: Device) {
      for (const { kind, records } of store.state.outbox) {
        for (const record of records) saves.set(`${kind} ${record.id} ${record.changeId}`, [kind, record]);
      }
    },

    /** A view's new settings replace its unsent ones, which are then never stamped again or sent. */
    noteSave({ writes }: SaveResult) {
      for (const { before } of writes.views ?? []) saves.delete(`views ${before?.id} ${before?.changeId}`);
    },

    noteExchange({ method, path, body }: BackendRequest, answer: BackendAnswer) {
      const { refused } = answer.body as { refused?: { id: string }[] };
      if (method !== 'POST' || !refused) return;
      const records = (Array.isArray(body) ? body : (body as { puts: unknown }).puts) as RecordOf[];
      for (const record of records) {
        if (!refused.some(({ id }) => id === record.id))
          accepted.push([path.split('/')[1] as RecordKind, record]);
      }
    },

    noteServerRestore: () => void (accepted = []),

    check(server: ChangesPage, devices: Device[]) {
      for (const { store } of devices) {
        assert.equal(store.snapshot().waiting, 0, 'An outbox never emptied.');
        // View settings stay on the device during a lapse.
        for (const kind of RECORD_KINDS.filter(
          (each) => each !== 'views' || store.state.pull.wasSubscribed,
        )) {
          assert.deepEqual(
            byId(store.state.visible[kind].all()),
            byId(server[kind]),
            `A device's ${kind} differ from the server's.`,
          );
        }
      }

      const stored = new Map(
        RECORD_KINDS.flatMap((kind) =>
          server[kind].map((record) => [`${kind} ${record.id}`, record] as const),
        ),
      );
      const isCovered = ([kind, record]: [RecordKind, RecordOf]) => {
        const held = stored.get(`${kind} ${record.id}`);
        return (
          (held && rank(held) >= rank(record)) ||
          stored.get(`classes ${classIdOf(record)}`)?.presence === 'erased'
        );
      };
      assert.deepEqual(
        accepted.filter((write) => !isCovered(write)),
        [],
        'An older update won over a later one.',
      );

      // By now an outbox holds only those view settings.
      const waiting = devices.flatMap(({ store }) => [...store.state.notSaved, ...store.state.outbox]);
      const isInNotSaved = ([kind, record]: [RecordKind, RecordOf]) =>
        waiting.some(
          (entry) =>
            entry.kind === kind &&
            entry.records.some((kept) => kept.id === record.id && rank(kept) >= rank(record)),
        );
      assert.deepEqual(
        [...saves.values()].filter((save) => !isCovered(save) && !isInNotSaved(save)),
        [],
        'A save was lost.',
      );

      for (const [kind, record] of saves.values()) {
        const held = stored.get(`${kind} ${record.id}`);
        if (held && 'values' in held && 'values' in record && rank(held) === rank(record)) {
          assert.deepEqual(
            { ...held.values, ...record.values },
            held.values,
            'A stored save has other values.',
          );
        }
      }
      return { saves: saves.size, notSaved: waiting.reduce((sum, { records }) => sum + records.length, 0) };
    },
  };
}
