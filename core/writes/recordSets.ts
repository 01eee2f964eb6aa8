import { byCreation, isLive } from '../records/base';
import type { StoredObject } from '../records/dataObject';
import { classIdOf, RECORD_KINDS, type RecordKind, type RecordOf } from '../records/kinds';
import type { AccountState } from './account';
import { hasContent } from './patch';
import { countWrite, noUsage, type Usage } from './usage';

interface ClassGroup<R> {
  members: Map<string, R>;
  usage: Usage;
  list?: R[];
}

/** The records of one kind, by id and by class. */
export class RecordSet<R extends RecordOf> {
  private readonly byId = new Map<string, R>();
  private readonly byClass = new Map<string, ClassGroup<R>>();

  constructor(private readonly kind: RecordKind) {}

  get(id: string): R | undefined {
    return this.byId.get(id);
  }

  all(): R[] {
    return [...this.byId.values()];
  }

  /** What the class's objects take of the limits. All zero for the other kinds. */
  usageOf(classId: string): Usage {
    return this.byClass.get(classId)?.usage ?? noUsage();
  }

  /** In creation order. The same array comes back until one of them changes. */
  ofClass(classId: string): readonly R[] {
    const group = this.groupOf(classId);
    if (group.list) return group.list;
    const list = [...group.members.values()];
    // Records nearly always arrive in order, and checking costs far less than sorting on Hermes.
    const isOutOfOrder = list.some((record, i) => i > 0 && byCreation(list[i - 1] as R, record) > 0);
    if (isOutOfOrder) {
      list.sort(byCreation);
      group.members = new Map(list.map((record) => [record.id, record]));
    }
    group.list = list;
    return list;
  }

  /** Undefined removes the record. */
  set(id: string, record: R | undefined): void {
    const previous = this.byId.get(id);
    if (record === previous) return;
    // Once a class is erased, the ids of its records may turn up in another.
    if (record && previous && classIdOf(record) !== classIdOf(previous)) {
      this.set(id, undefined);
      return this.set(id, record);
    }
    const group = this.groupOf(classIdOf((record ?? previous) as R));
    if (this.kind === 'objects') countWrite(group.usage, previous as StoredObject, record as StoredObject);
    group.list = undefined;
    for (const map of [this.byId, group.members]) {
      if (record) map.set(id, record);
      else map.delete(id);
    }
  }

  private groupOf(classId: string): ClassGroup<R> {
    let group = this.byClass.get(classId);
    if (!group) {
      group = { members: new Map(), usage: noUsage() };
      this.byClass.set(classId, group);
    }
    return group;
  }
}

/** An account's records, held in memory. */
export type RecordSets = { [K in RecordKind]: RecordSet<RecordOf<K>> };

export function createRecordSets(): RecordSets {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new RecordSet(kind)])) as RecordSets;
}

/** The set of a kind that is only known at run time. */
export function setOf(sets: RecordSets, kind: RecordKind): RecordSet<RecordOf> {
  return sets[kind];
}

export function accountStateOf(
  sets: RecordSets,
  plan: Pick<AccountState, 'isSubscribed' | 'cap'>,
): AccountState {
  return {
    ...plan,
    find: (kind, id) => sets[kind].get(id),
    propertiesOf: (classId) => sets.properties.ofClass(classId),
    usage: new Map(
      sets.classes
        .all()
        .filter(hasContent)
        .map((dataClass) => [
          dataClass.id,
          { ...sets.objects.usageOf(dataClass.id), isLive: isLive(dataClass) },
        ]),
    ),
  };
}
