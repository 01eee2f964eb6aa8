/** Fixed when the phone app is built. */
export function serverUrl(): string {
  const url: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url?.startsWith('https://'))
    throw new Error("Build with EXPO_PUBLIC_SERVER_URL set to the server's https:// address.");
  return url.replace(/\/$/, '');
}
