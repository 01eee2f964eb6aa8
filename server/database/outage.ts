import { DatabaseError } from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_STATE = /^(08|53|57)/;
const NETWORK_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own connection errors no code.
const CLIENT_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|is not queryable$/;

/** Whether a query failed because the database is away, rather than through a fault of its own. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DatabaseError) return OUTAGE_STATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  return syscall === 'connect' || NETWORK_CODE.test(code) || CLIENT_MESSAGE.test(message);
}
