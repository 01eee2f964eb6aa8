import {
  accountStateOf,
  answerToFutureStamps,
  answerToRefusals,
  applyEdits,
  assignIds,
  bindFormulas,
  byOrder,
  catalogOfRecords,
  checksumShare,
  classIdOf,
  createRecordSets,
  createShortId,
  isLive,
  isSubscribed,
  OBJECT_CAPS,
  pendingAssetFor,
  presentRecords,
  RECORD_KINDS,
  reportOf,
  setOf,
  sumOf,
  type ChangesPage,
  type Edit,
  type MediaAsset,
  type MediaSource,
  type PushRequest,
  type RecordKind,
  type RecordOf,
  type UserProfile,
} from '@rowlark/core';

const without = <T>(map: Record<string, T>, key: string) =>
  Object.fromEntries(Object.entries(map).filter(([id]) => id !== key));

/** One account's data, written by the same rules as on the real server. */
export class MemoryAccount {
  private readonly index = createRecordSets();
  private readonly transfers = new Map<string, PushRequest['batches']>();
  private readonly assets = new Map<string, MediaAsset>();
  private readonly versions = new WeakMap<object, number>();
  version = 1;

  constructor(public profile: UserProfile) {}

  find(kind: RecordKind, id: string) {
    return setOf(this.index, kind).get(id);
  }

  shown(kind: RecordKind) {
    return setOf(this.index, kind)
      .all()
      .filter((record) => isLive(record) && isLive(this.index.classes.get(classIdOf(record))));
  }

  present(kind: RecordKind, records: RecordOf[]) {
    return presentRecords(kind, records, this.index.properties.all(), catalogOfRecords(this.named()));
  }

  private named() {
    return { classes: this.index.classes.all(), properties: this.index.properties.all().sort(byOrder) };
  }

  putAsset(asset: MediaAsset) {
    this.assets.set(asset.key, asset);
    this.versions.set(asset, ++this.version);
  }

  /** Throws the answer when all or part of the write is refused. */
  write(kind: RecordKind, edits: Edit<RecordKind>[], media: MediaSource[], now: number) {
    const given = { edits: assignIds(kind, edits), refused: [] };
    const bound = kind === 'properties' ? bindFormulas(given.edits, this.named()) : given;
    const outcome = this.apply({ kind, patches: bound.edits, media }, now);
    const report = reportOf({ ...outcome, refused: [...bound.refused, ...outcome.refused] });
    const refusal = answerToRefusals(report);
    if (refusal) throw refusal;
    return { report, records: outcome.writes.map(({ after }) => after) };
  }

  /** Unlike the real server, it sends the records back whole in the next pull. */
  push({ batches, transfer, since, own }: PushRequest, now: number) {
    const earlier = (transfer && this.transfers.get(transfer.id)) ?? [];
    const countOf = (some: typeof batches) =>
      sumOf(some, ({ patches, media }) => patches.length + media.length);
    if (transfer && transfer.offset !== countOf(earlier)) return { received: countOf(earlier) };
    const all = [...earlier, ...batches];
    if (transfer) this.transfers.set(transfer.id, transfer.isLast ? [] : all);
    if (transfer && !transfer.isLast) return { received: countOf(all) };
    let needsPull = this.version > Math.max(since, ...own);
    const refused = all.flatMap((batch) => {
      const outcome = this.apply(batch, now);
      needsPull ||= outcome.writes.filter(({ patch }) => patch).length < batch.patches.length;
      return outcome.refused.map((refusal) => ({ ...refusal, kind: batch.kind }));
    });
    return { version: this.version, needsPull, refused };
  }

  private apply({ kind, patches: edits, media }: PushRequest['batches'][number], now: number) {
    const account = accountStateOf(this.index, {
      isSubscribed: isSubscribed(this.profile, now),
      cap: OBJECT_CAPS[this.profile.tier],
    });
    const stampedAhead = answerToFutureStamps(kind, edits, account, now);
    if (stampedAhead) throw stampedAhead;
    this.version++;
    const outcome = applyEdits(kind, edits, account, {
      updatedAt: new Date(now).toISOString(),
      changeId: createShortId(),
    });
    for (const { after, patch } of outcome.writes) if (patch) this.store(kind, after);
    for (const asset of account.isSubscribed ? media.map(pendingAssetFor) : [])
      this.putAsset(this.assets.get(asset.key) ?? asset);
    return outcome;
  }

  changes(since: number, now: number) {
    const isNew = (item: object) => this.versions.get(item)! > since;
    const all = RECORD_KINDS.map((kind) => [kind, setOf(this.index, kind).all()] as const);
    return {
      ...Object.fromEntries(all.map(([kind, records]) => [kind, records.filter(isNew)])),
      media: [...this.assets.values()].filter(isNew),
      profile: this.profile,
      serverTime: new Date(now).toISOString(),
      version: this.version,
      checksum: all.flatMap(([, records]) => records).reduce((sum, record) => sum + checksumShare(record), 0),
      next: null,
    } as ChangesPage;
  }

  private store(kind: RecordKind, record: RecordOf) {
    if (record.presence === 'erased') this.removeRemains(kind, record);
    setOf(this.index, kind).set(record.id, record);
    this.versions.set(record, this.version);
  }

  private removeRemains(kind: RecordKind, erased: RecordOf) {
    if (kind === 'classes') {
      for (const set of Object.values(this.index))
        for (const { id } of set.ofClass(erased.id)) set.set(id, undefined);
    } else if (kind === 'properties') {
      for (const object of this.index.objects.all().filter(({ values }) => erased.id in values)) {
        this.store('objects', {
          ...object,
          values: without(object.values, erased.id),
          writtenAs: without(object.writtenAs, erased.id),
        });
      }
    }
  }
}
