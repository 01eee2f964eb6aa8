import type {
  Batch,
  ChangesPage,
  Field,
  MediaAsset,
  MediaSource,
  Property,
  RecordSets,
  RecordKind,
  RecordOf,
  RefusalReason,
  StoredObject,
  UserProfile,
  WrittenValues,
} from '@rowlark/core';
import type { HistoryEntry, NewEntry } from '../history/entries';

export interface OutboxItem extends Batch {
  /** Items are sent in this order. */
  position: number;
  /** By the device's own clock, uncorrected, in case the patches have to be stamped again. A save's items share it. */
  savedAt: number;
  /** New whenever the content changes, so that a transfer that broke off is only resumed with the same patches. */
  revision: string;
}

export type NotSavedReason = RefusalReason | 'setAside' | 'propertyChanged' | 'erasedElsewhere';

/** Changes to one class that the server does not hold. It describes its class itself, since that may be gone. */
export interface NotSavedEntry {
  position: number;
  kind: RecordKind;
  /** Whole, because the versions that they were based on may be replaced while they wait. */
  records: readonly RecordOf[];
  /** The versions that the user's changes to these objects started from. A new object that is unedited has none. */
  bases?: readonly RecordOf[];
  /** What the user changed in them. Without it, anything may have. */
  fields?: readonly Field[];
  media: readonly MediaSource[];
  reason: NotSavedReason;
  /** What was invalid, or the name of the property that changed. */
  detail?: string;
  classId: string;
  className: string;
  properties: readonly Property[];
}

/** A change that lost to one which had not seen it. It is kept until the user has answered. */
export interface OpenConflict {
  position: number;
  classId: string;
  /** Without one, what lost was deleting the class for good. */
  objectId?: string;
  /** The values that the change had written. */
  lost: WrittenValues;
  /** What those were before. */
  base: WrittenValues;
  /** The whole object as the change left it, where the winner deleted it. */
  removed?: StoredObject;
}

export type NewConflict = Omit<OpenConflict, 'position'>;

/** What the last pull said. */
export interface PullState {
  /** Null before the first pull. */
  cursor: number | null;
  /** The versions past the cursor that this device wrote, and already holds. */
  ownVersions: readonly number[];
  /** Of the mirror. */
  checksum: number;
  profile: UserProfile;
  wasSubscribed: boolean;
  /** The server's clock less the device's. */
  clockOffset: number;
}

/** A page of a pull whose last page has yet to come. */
export interface InboxPage {
  position: number;
  since: number;
  erasedAfter: number;
  page: ChangesPage;
}

/** Everything that the device holds for one account. */
export interface DeviceState {
  /** The server's records, as it last sent or confirmed them. */
  readonly mirror: RecordSets;
  /** The mirror with the outbox laid over it: what the user sees. */
  readonly visible: RecordSets;
  readonly assets: ReadonlyMap<string, MediaAsset>;
  readonly outbox: readonly OutboxItem[];
  readonly notSaved: readonly NotSavedEntry[];
  readonly conflicts: readonly OpenConflict[];
  /** The newest entry since launch. The rest of History is read only when it is asked for. */
  readonly lastEntry?: HistoryEntry;
  readonly inbox: readonly InboxPage[];
  readonly pull: PullState;
  /** Facts that stay on this device. */
  readonly local: ReadonlyMap<string, unknown>;
}

/** By id. Undefined removes a record. */
export type RecordChanges = Record<RecordKind, Map<string, RecordOf | undefined>>;

/** One atomic change to the device's state. The lists replace the current ones; undefined removes a map's entry. */
export interface StateChange {
  mirror?: RecordChanges;
  assets?: ReadonlyMap<string, MediaAsset | undefined>;
  outbox?: readonly OutboxItem[];
  notSaved?: readonly NotSavedEntry[];
  conflicts?: readonly OpenConflict[];
  /** Added to those that are there. */
  history?: readonly NewEntry[];
  inbox?: readonly InboxPage[];
  pull?: PullState;
  local?: ReadonlyMap<string, unknown>;
}
