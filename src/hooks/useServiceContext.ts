import { createContext, useContext } from 'react';

import type { Platform } from '../platform/Platform';
import type { ServiceContext } from '../services/ServiceContext';

export const ServiceContextProvider = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = useContext(ServiceContextProvider);
  if (context === null) {
    throw new Error('useServiceContext was called outside ServiceContextProvider');
  }
  return context;
}

export function usePlatform(): Platform {
  return useServiceContext().platform;
}
