import {
  applyEdits,
  classIdOf,
  countWrite,
  groupBy,
  isLive,
  noUsage,
  type AccountState,
  type ClassUsage,
  type IdentifiedEdit,
  type Property,
  type RecordKind,
  type RecordOf,
  type Stamp,
  type Write,
  type WriteOutcome,
} from '@rowlark/core';
import { RECORDS_PER_STEP } from '../async/steps';
import { noChanges } from './deviceState';

// Enough for all the edits to one class's properties, which are checked against each other.
const SETTINGS_PER_STEP = 500;

/** The account as it would be after some edits, so that further ones can be checked before any is stored. */
export class StagedAccount {
  private readonly written = noChanges();
  private readonly properties = new Map<string, readonly Property[]>();
  private readonly usage: Map<string, ClassUsage>;
  private readonly account: AccountState;

  constructor(stored: AccountState) {
    this.usage = new Map([...stored.usage].map(([classId, usage]) => [classId, { ...usage }]));
    this.account = {
      ...stored,
      usage: this.usage,
      find: <K extends RecordKind>(kind: K, id: string) =>
        (this.written[kind].get(id) as RecordOf<K> | undefined) ?? stored.find(kind, id),
      propertiesOf: (classId) => this.properties.get(classId) ?? stored.propertiesOf(classId),
    };
  }

  /**
   * Runs the edits through the write rules, a few at a time. So a removal makes room only for the edits that come
   * after it.
   */
  *apply(
    kind: RecordKind,
    edits: readonly IdentifiedEdit<RecordKind>[],
    stamp: Stamp,
  ): Generator<WriteOutcome<RecordKind>> {
    // View settings stay open after a lapse, so that a saved filter can never hide objects from an export.
    const account = kind === 'views' ? { ...this.account, isSubscribed: true } : this.account;
    const step = kind === 'objects' ? RECORDS_PER_STEP : SETTINGS_PER_STEP;
    for (let from = 0; from < edits.length; from += step) {
      const outcome = applyEdits(kind, edits.slice(from, from + step), account, stamp);
      this.stage(kind, outcome.writes);
      yield outcome;
    }
  }

  private stage(kind: RecordKind, writes: readonly Write<RecordKind>[]): void {
    for (const { after } of writes) this.written[kind].set(after.id, after);
    if (kind === 'classes') this.stageClasses(writes);
    if (kind === 'properties') this.stageProperties(writes.map(({ after }) => after as Property));
    if (kind !== 'objects') return;
    for (const { before, after } of writes as Write<'objects'>[])
      countWrite(this.usage.get(after.classId) ?? noUsage(), before, after);
  }

  private stageClasses(writes: readonly Write<RecordKind>[]): void {
    for (const { after } of writes) {
      if (after.presence === 'erased') this.usage.delete(after.id);
      else this.usage.set(after.id, { ...noUsage(), ...this.usage.get(after.id), isLive: isLive(after) });
    }
  }

  private stageProperties(written: readonly Property[]): void {
    for (const [classId, changed] of groupBy(written, classIdOf)) {
      const all = [...this.account.propertiesOf(classId), ...changed];
      this.properties.set(classId, [...new Map(all.map((property) => [property.id, property])).values()]);
    }
  }
}
