import { reloadAppAsync } from 'expo';

// What the web app needs in order to live on a home screen. On a phone, the system and its store see to it.

export function watchNewRelease(_onReady: () => void): () => void {
  return () => undefined;
}

export function lookForNewRelease(): void {}

export function restartApp(): Promise<void> {
  return reloadAppAsync();
}

export function askToKeepStorage(): void {}

export function tintBrowser(_color: string): void {}
