/** On Android the link that ends a social sign-in also reaches the router, which must stay on the waiting screen. */
export function ignoreSignInReturn({ path, initial }: { path: string; initial: boolean }): string | null {
  return !initial && /\/sign-in(\?|$)/.test(path) ? null : path;
}
