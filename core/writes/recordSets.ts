import { byCreation, isLive } from '../records/base';
import { classIdOf, RECORD_KINDS, type RecordKind, type RecordOf } from '../records/kinds';
import type { AccountState } from './account';

interface ClassGroup<R> {
  members: Map<string, R>;
  liveCount: number;
  list?: R[];
}

/** The records of one kind, by id and by class. */
export class RecordSet<R extends RecordOf> {
  private readonly byId = new Map<string, R>();
  private readonly byClass = new Map<string, ClassGroup<R>>();

  get(id: string): R | undefined {
    return this.byId.get(id);
  }

  all(): R[] {
    return [...this.byId.values()];
  }

  countLive(classId: string): number {
    return this.byClass.get(classId)?.liveCount ?? 0;
  }

  /** In creation order. The same array comes back until one of them changes. */
  ofClass(classId: string): readonly R[] {
    const group = this.groupOf(classId);
    if (group.list) return group.list;
    const list = [...group.members.values()];
    // Records nearly always arrive in order, and checking costs far less than sorting on Hermes.
    if (list.some((record, i) => i > 0 && byCreation(list[i - 1] as R, record) > 0)) {
      group.members = new Map(list.sort(byCreation).map((record) => [record.id, record]));
    }
    return (group.list = list);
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
    group.liveCount += Number(isLive(record)) - Number(isLive(previous));
    group.list = undefined;
    for (const map of [this.byId, group.members]) {
      if (record) map.set(id, record);
      else map.delete(id);
    }
  }

  private groupOf(classId: string): ClassGroup<R> {
    let group = this.byClass.get(classId);
    if (!group) this.byClass.set(classId, (group = { members: new Map(), liveCount: 0 }));
    return group;
  }
}

/** An account's records, held in memory. */
export type RecordSets = { [K in RecordKind]: RecordSet<RecordOf<K>> };

export function createRecordSets(): RecordSets {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new RecordSet()])) as RecordSets;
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
    liveClassIds: () =>
      sets.classes
        .all()
        .filter(isLive)
        .map(({ id }) => id),
    countLiveObjects: (classId) => sets.objects.countLive(classId),
  };
}
