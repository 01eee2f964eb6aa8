import { answerToRefusals, reportOf } from '@rowlark/core';
import type { Backend, BackendAnswer, BackendRequest } from '../../services/backend/backend';
import { errorAnswer } from './recordRoutes';

export interface Fault {
  /** Only requests whose path starts with this. */
  path?: string;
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

function forcedAnswer(status: number, { body }: BackendRequest): BackendAnswer {
  const { puts = [] } = (body ?? {}) as { puts?: { id: string }[] };
  const refused = puts.map(({ id }) => ({ id, reason: 'limit' as const }));
  return (
    (status === 409 && answerToRefusals(reportOf({ writes: [], refused }))) || errorAnswer(status, 'forced')
  );
}

/** Puts an unreliable network in front of any backend. */
export function withFaults(inner: Backend) {
  let faults: (Fault & { times: number })[] = [];
  const requests: BackendRequest[] = [];
  const backend: Backend = {
    ...inner,
    async request(request) {
      requests.push(request);
      const fault = faults.find(({ path = '', times }) => times > 0 && request.path.startsWith(path));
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
