import type { RecordKind, RecordOf } from '../records/kinds';
import type { Property } from '../records/property';
import type { ClassUsage } from './usage';

/** What the write rules need to know of an account. The device and the server each answer from their own store. */
export interface AccountState {
  isSubscribed: boolean;
  cap: number;
  find<K extends RecordKind>(kind: K, id: string): RecordOf<K> | undefined;
  /** All of the class's properties, deleted and erased ones too. The same array comes back until one changes. */
  propertiesOf(classId: string): readonly Property[];
  /** By the id of each class that is not erased. */
  usage: ReadonlyMap<string, ClassUsage>;
}
