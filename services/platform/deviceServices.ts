import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { AppServices } from '../session/appServices';
import { systemClock } from '../store/serverClock';
import { preferences, secrets } from './textStores';

export const deviceServices = {
  clock: systemClock,
  databases: { open: (name) => openDatabaseAsync(name), remove: (name) => deleteDatabaseAsync(name) },
  preferences,
  secrets,
} satisfies Partial<AppServices>;
