import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createQueryClient, refetchOnCommit } from '../hooks/queryClient';
import { ServiceContextProvider } from '../hooks/useServiceContext';
import type { ServiceContext } from '../services/ServiceContext';

interface ServicesProviderProps {
  context: ServiceContext;
  children: ReactNode;
}

export function ServicesProvider({ context, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(context));

  useEffect(() => {
    const unsubscribe = refetchOnCommit(queryClient, context.database);
    return () => {
      unsubscribe();
      // The children unsubscribe after this clean-up, and each then starts a cache timer.
      queueMicrotask(() => {
        queryClient.removeQueries({ type: 'inactive' });
        // The timer of a mutation restarts for as long as that mutation is pending.
        for (const mutation of queryClient.getMutationCache().getAll()) {
          mutation.destroy();
        }
      });
    };
  }, [queryClient, context]);

  return (
    <ServiceContextProvider value={context}>
      <I18nextProvider i18n={context.i18n}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </I18nextProvider>
    </ServiceContextProvider>
  );
}
