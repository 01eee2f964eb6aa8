import type { TextStore } from '../session/appServices';

export const preferences: TextStore = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => (value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value)),
};

// A browser has no keychain. Its storage is private to the origin.
export const secrets: TextStore = preferences;
