/** Android shows the end of a social sign-in to the router too, which would leave the screen that waits for it. */
export function ignoreSignInReturn({ path, initial }: { path: string; initial: boolean }): string | null {
  return !initial && /\/sign-in(\?|$)/.test(path) ? null : path;
}
