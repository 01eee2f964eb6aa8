const EVENTS = ['online', 'offline'];

/** In Chromium, netinfo ignores these events and waits for the connection's speed to change, which it need not. */
export function watchOnline(onChange: (isOnline: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  for (const event of EVENTS) addEventListener(event, report);
  report();
  return () => EVENTS.forEach((event) => removeEventListener(event, report));
}
