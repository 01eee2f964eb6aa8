import type {
  MediaAsset,
  MediaSource,
  Property,
  RecordSets,
  RecordKind,
  RecordOf,
  RefusalReason,
  UserProfile,
} from '@rowlark/core';

/** Whole, stamped records of one kind, which the server takes in one transaction. */
export interface Batch {
  kind: RecordKind;
  records: readonly RecordOf[];
  media: readonly MediaSource[];
}

export interface OutboxItem extends Batch {
  /** Items are sent in this order. */
  position: number;
  /** By the device's own clock, uncorrected, in case the records have to be stamped again. */
  savedAt: number;
}

export type NotSavedReason = RefusalReason | 'setAside' | 'propertyChanged';

/** Changes to one class that the server does not hold. It describes its class itself, since that may be gone. */
export interface NotSavedEntry extends Batch {
  position: number;
  reason: NotSavedReason;
  /** What was invalid, or the name of the property that changed. */
  detail?: string;
  classId: string;
  className: string;
  properties: readonly Property[];
}

/** What the last pull said. */
export interface PullState {
  /** Null before the first pull. */
  cursor: number | null;
  /** Of the mirror. */
  checksum: number;
  profile: UserProfile;
  wasSubscribed: boolean;
  /** The server's clock less the device's. */
  clockOffset: number;
}

/** Everything that the device holds for one account. */
export interface DeviceState {
  /** The server's records as last pulled. */
  readonly mirror: RecordSets;
  /** The mirror with the outbox laid over it: what the user sees. */
  readonly visible: RecordSets;
  readonly assets: ReadonlyMap<string, MediaAsset>;
  readonly outbox: readonly OutboxItem[];
  readonly notSaved: readonly NotSavedEntry[];
  readonly pull: PullState;
  /** Facts that stay on this device. */
  readonly local: ReadonlyMap<string, unknown>;
}

/** By id. Undefined removes a record. */
export type MirrorChanges = Record<RecordKind, Map<string, RecordOf | undefined>>;

/** One atomic change to the device's state. The lists replace the current ones; undefined removes a map's entry. */
export interface StateChange {
  mirror?: MirrorChanges;
  assets?: ReadonlyMap<string, MediaAsset | undefined>;
  outbox?: readonly OutboxItem[];
  notSaved?: readonly NotSavedEntry[];
  pull?: PullState;
  local?: ReadonlyMap<string, unknown>;
}
