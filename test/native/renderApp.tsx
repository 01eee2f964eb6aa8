import type { Tier } from '@rowlark/core';
import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { ServicesContext } from '../../context/services';
import type { AppServices, TextStore } from '../../services/session/appServices';
import { saveSession } from '../../services/session/savedSession';
import { systemClock } from '../../services/store/serverClock';
import { createMemoryServer } from '../memoryBackend';
import { createTestDatabases } from '../support/sqlite';
import { NativePropGuard } from './nativeProps/NativePropGuard';

configure({ asyncUtilTimeout: 5_000 });

function memoryTextStore(): TextStore {
  const texts = new Map<string, string | null>();
  return { get: (key) => texts.get(key) ?? null, set: (key, value) => void texts.set(key, value) };
}

/** A signed-in phone with real SQLite, on the in-memory backend. Seed through `account.api`, then `open` a path. */
export async function createPhone(tier: Tier = 't9999', overrides: Partial<AppServices> = {}) {
  const server = createMemoryServer();
  const account = await server.createAccount(tier);
  const services: AppServices = {
    backend: server.backend,
    clock: systemClock,
    databases: createTestDatabases(),
    preferences: memoryTextStore(),
    secrets: memoryTextStore(),
    ...overrides,
  };
  saveSession(services, account);

  function Services({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <NativePropGuard>{children}</NativePropGuard>
      </ServicesContext>
    );
  }

  return {
    server,
    account,
    services,
    open: (initialUrl = '/') => renderRouter('./app', { initialUrl, wrapper: Services }),
  };
}
