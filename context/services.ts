import { createContext } from 'react';
import type { AppServices } from '../services/session/appServices';
import { useRequiredContext } from './requiredContext';

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
