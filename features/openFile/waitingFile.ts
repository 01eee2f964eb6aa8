// The address stays out of the route, or any link could make the app read or move a file of its own choosing.

interface Arrival {
  /** Tells two openings of one file apart. */
  id: string;
  address: string;
}

let latest: Arrival | undefined;
let isAnnounced = true;
let arrivals = 0;
let listener: ((id: string) => void) | undefined;

function announce(): void {
  if (!latest || !listener || isAnnounced) return;
  isAnnounced = true;
  listener(latest.id);
}

/** Keeps a file that the system handed over until an account is open, which may take a sign-in. */
export function receiveFile(address: string): void {
  latest = { id: String(++arrivals), address };
  isAnnounced = false;
  announce();
}

/** Tells of each file once, also of one that is waiting already. */
export function watchFiles(onArrival: (id: string) => void): () => void {
  listener = onArrival;
  announce();
  return () => void (listener = undefined);
}

export function addressOf(id: string | undefined): string | undefined {
  return latest?.id === id ? latest?.address : undefined;
}
