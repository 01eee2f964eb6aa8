import { isDatabaseOutage } from '../database/outage';

/** A failure ends the process with its message, and no stack. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    console.error(isDatabaseOutage(error) ? `Cannot reach the database at DATABASE_URL: ${reason}` : reason);
    process.exit(1);
  });
}
