/** The server serves the web build itself. */
export function serverUrl(): string {
  return location.origin;
}
