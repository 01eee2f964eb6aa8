import { isStampAhead, stampAfter, type RecordOf, type Stamp } from '@rowlark/core';
import type { DeviceState, StateChange } from '../store/types';

/**
 * The server found stamps ahead of its clock, so the device's clock has jumped since the last pull. Each such
 * record gets the time at which it was really saved, and still beats the version that it was based on.
 */
export function restampOutbox(state: DeviceState, serverTime: number, deviceTime: number): StateChange {
  const clockOffset = serverTime - deviceTime;
  const latest = new Map<string, Stamp>();
  const outbox = state.outbox.map((item) => {
    const updatedAt = new Date(Math.min(item.savedAt + clockOffset, serverTime)).toISOString();
    const records = item.records.map((record): RecordOf => {
      const key = `${item.kind} ${record.id}`;
      const base = latest.get(key) ?? state.mirror[item.kind].get(record.id);
      const stamp =
        isStampAhead(record, serverTime) && stampAfter(base, { updatedAt, changeId: record.changeId });
      const restamped = stamp
        ? { ...record, ...stamp, createdAt: record.createdAt < updatedAt ? record.createdAt : updatedAt }
        : record;
      latest.set(key, restamped);
      return restamped;
    });
    return records.every((record, i) => record === item.records[i]) ? item : { ...item, records };
  });
  return { outbox, pull: { ...state.pull, clockOffset } };
}
