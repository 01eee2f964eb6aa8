import { answerToRefusals, reportOf, type Batch, type RecordKind } from '@rowlark/core';
import type { Backend, BackendAnswer, BackendRequest } from '../../services/backend/backend';
import { errorAnswer } from './recordRoutes';

export interface Fault {
  /** Only requests whose path starts with this. */
  path?: string;
  /** Only the pushes of a device that hold a change to this kind of record. */
  pushing?: RecordKind;
  /** How many requests it hits. One unless given. */
  times?: number;
  /** Holds the request back until this resolves, or for so many milliseconds. */
  delay?: Promise<unknown> | number;
  /** "answer": the server acts on the request, but the caller never hears back. */
  loses?: 'request' | 'answer';
  /** Answers with this instead of acting. A 409 refuses every object sent, as at the cap. */
  status?: number;
  body?: unknown;
}

export function pushedBatches({ method, path, body }: BackendRequest): Batch[] {
  return method === 'POST' && path === '/changes' ? (body as { batches: Batch[] }).batches : [];
}

function hits({ path = '', pushing }: Fault, request: BackendRequest): boolean {
  return (
    request.path.startsWith(path) && (!pushing || pushedBatches(request).some(({ kind }) => kind === pushing))
  );
}

function forcedAnswer(status: number, request: BackendRequest): BackendAnswer {
  if (status !== 409) return errorAnswer(status, 'forced');
  const { puts } = (request.body ?? {}) as { puts?: { id: string }[] };
  const sent =
    puts ?? pushedBatches(request).flatMap(({ kind, patches }) => (kind === 'objects' ? patches : []));
  const refused = sent.map(({ id }) => ({ id, kind: 'objects', reason: 'limit' as const }));
  if (!puts) return { status, body: { version: 0, needsPull: true, refused } };
  return answerToRefusals(reportOf({ writes: [], refused })) ?? errorAnswer(status, 'forced');
}

/** Puts an unreliable network in front of any backend. */
export function withFaults(inner: Backend) {
  let faults: (Fault & { times: number })[] = [];
  const requests: BackendRequest[] = [];
  const backend: Backend = {
    ...inner,
    async request(request) {
      requests.push(request);
      const fault = faults.find((each) => each.times > 0 && hits(each, request));
      if (!fault) return inner.request(request);
      fault.times--;
      const { delay, loses, status, body } = fault;
      await (typeof delay === 'number' ? new Promise((resolve) => setTimeout(resolve, delay)) : delay);
      if (status) return body === undefined ? forcedAnswer(status, request) : { status, body };
      if (!loses) return inner.request(request);
      if (loses === 'answer') await inner.request(request);
      throw new Error(`The ${loses} was lost.`);
    },
  };
  return {
    backend,
    requests,
    interfere: (fault: Fault) => void faults.push({ times: 1, ...fault }),
    stopInterfering: () => void (faults = []),
  };
}
