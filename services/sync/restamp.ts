import { isStampAhead, stampAfter, type Patch } from '@rowlark/core';
import type { Steps } from '../async/steps';
import { replacePatches } from '../store/outbox';
import type { DeviceState, StateChange } from '../store/types';

/**
 * Some stamps are ahead of the server's clock, so the device's clock has jumped since the last pull. Each such
 * patch gets the time at which it was really saved, and still beats the version that it was based on.
 */
export function* restampOutbox(
  state: DeviceState,
  serverTime: number,
  deviceTime: number,
): Steps<StateChange> {
  const clockOffset = serverTime - deviceTime;
  const latest = new Map<string, Patch>();
  const outbox = yield* replacePatches(state.outbox, (patch, { kind, savedAt }) => {
    const key = `${kind} ${patch.id}`;
    const base = latest.get(key) ?? state.mirror[kind].get(patch.id);
    latest.set(key, patch);
    if (!isStampAhead(patch, serverTime)) return patch;
    const updatedAt = new Date(Math.min(savedAt + clockOffset, serverTime)).toISOString();
    const restamped = { ...patch, ...stampAfter(base, { updatedAt, changeId: patch.changeId }) };
    if (patch.createdAt && patch.createdAt > updatedAt) restamped.createdAt = updatedAt;
    if (patch.basedOn && base) restamped.basedOn = { updatedAt: base.updatedAt, changeId: base.changeId };
    latest.set(key, restamped);
    return restamped;
  });
  return { outbox, pull: { ...state.pull, clockOffset } };
}
