import type { RecordKind, RecordOf } from '../records/kinds';
import type { Property } from '../records/property';

/** What the write rules need to know of an account. The device and the server each answer from their own store. */
export interface AccountState {
  isSubscribed: boolean;
  cap: number;
  find<K extends RecordKind>(kind: K, id: string): RecordOf<K> | undefined;
  /** With the deleted and erased ones. */
  propertiesOf(classId: string): readonly Property[];
  liveClassIds(): readonly string[];
  countLiveObjects(classId: string): number;
}

/** The objects that count toward the cap. */
export function countUsedObjects(account: AccountState): number {
  return account.liveClassIds().reduce((sum, classId) => sum + account.countLiveObjects(classId), 0);
}
