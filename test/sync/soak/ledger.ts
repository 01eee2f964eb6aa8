import assert from 'node:assert/strict';
import {
  RECORD_KINDS,
  type Batch,
  type ChangesPage,
  type Patch,
  type RecordKind,
  type RecordOf,
} from '@rowlark/core';
import type { BackendAnswer, BackendRequest } from '../../../services/backend/backend';
import type { SaveResult } from '../../../services/store/save';
import { pushedBatches } from '../../memoryBackend/faults';
import type { Device } from '../device';
import { createValueLedger } from './valueLedger';

// Written apart from the product's own comparison, so that a fault there cannot hide itself.
const rank = ({ updatedAt, changeId }: Patch) => `${updatedAt} ${changeId}`;

const byId = (records: readonly RecordOf[]) =>
  Object.fromEntries(
    records.filter(({ presence }) => presence !== 'erased').map((record) => [record.id, record]),
  );

/** Watches what is saved and what the server takes, and then holds the outcome against the promise. */
export function createLedger() {
  const saves = new Map<string, [RecordKind, Patch]>();
  const firstBases = new Map<string, string>();
  const transfers = new Map<string, Batch[][]>();
  const values = createValueLedger();
  let accepted: [RecordKind, Patch][] = [];

  return {
    /** A record that was stamped again replaces its earlier self. */
    watchOutbox({ store }: Device) {
      store.subscribe(() => {
        for (const { kind, patches } of store.state.outbox) {
          for (const patch of patches) {
            const key = `${kind} ${patch.id} ${patch.changeId}`;
            if (!saves.has(key)) firstBases.set(key, `${kind} ${patch.id} ${patch.basedOn?.changeId}`);
            saves.set(key, [kind, patch]);
          }
        }
      });
    },

    /** A view's new settings replace its unsent ones, which are then never stamped again or sent. */
    noteSave({ writes }: SaveResult, device: Device) {
      values.noteSave(writes, device);
      for (const { before } of writes.views ?? []) saves.delete(`views ${before?.id} ${before?.changeId}`);
    },

    noteExchange(request: BackendRequest, answer: BackendAnswer) {
      const { transfer = { id: 'whole', offset: 0 } } = request.body as {
        transfer?: { id: string; offset: number };
      };
      const parts = transfers.get(transfer.id) ?? [];
      parts[transfer.offset] = pushedBatches(request);
      transfers.set(transfer.id, parts);
      if ((answer.body as { needsPull?: boolean }).needsPull !== false) return;
      for (const { kind, patches } of parts.flat()) for (const patch of patches) accepted.push([kind, patch]);
    },

    noteServerRestore(before: ChangesPage, after: ChangesPage) {
      accepted = [];
      values.noteServerRestore(before, after);
    },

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
      // A restored server that lacks a record which was erased since has lost nothing.
      const erasures = new Map(
        [...saves.values()]
          .filter(([, { presence }]) => presence === 'erased')
          .map(([kind, patch]) => [`${kind} ${patch.id}`, patch]),
      );
      const isCovered = ([kind, record]: [RecordKind, Patch]) => {
        const held = stored.get(`${kind} ${record.id}`) ?? erasures.get(`${kind} ${record.id}`);
        return (
          (held && rank(held) >= rank(record)) ||
          (held?.presence === 'erased' && record.presence !== 'live') ||
          stored.get(`classes ${record.classId ?? record.id}`)?.presence === 'erased'
        );
      };
      assert.deepEqual(
        accepted.filter((write) => !isCovered(write)),
        [],
        'An older update won over a later one.',
      );

      // By now an outbox holds only those view settings.
      const waiting = devices.flatMap(({ store }) => [
        ...store.state.notSaved,
        ...store.state.outbox.map(({ kind, patches }) => ({ kind, records: patches })),
      ]);
      const isInNotSaved = ([kind, record]: [RecordKind, Patch]) =>
        waiting.some(
          (entry) =>
            entry.kind === kind &&
            entry.records.some((kept) => kept.id === record.id && rank(kept) >= rank(record)),
        );
      const isWithdrawn = ([kind, { id, presence }]: [RecordKind, Patch]) =>
        kind === 'classes' &&
        presence === 'erased' &&
        devices.some(({ store }) =>
          store.state.conflicts.some((kept) => kept.classId === id && !kept.objectId),
        );
      // Patches that wait together may go on as one, so a save is also kept by the one that builds on it.
      const lost = new Map(saves);
      for (const [key, save] of saves) {
        if (!isCovered(save) && !isInNotSaved(save) && !isWithdrawn(save)) continue;
        for (let kept = key; lost.delete(kept);) kept = firstBases.get(kept)!;
      }
      assert.deepEqual([...lost.values()], [], 'A save was lost.');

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
      values.check(server, devices);
      return { saves: saves.size, notSaved: waiting.reduce((sum, { records }) => sum + records.length, 0) };
    },
  };
}
