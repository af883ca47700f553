import { useEffect, useState } from 'react';

import type { Platform } from '../platform/Platform';
import type { ServiceContext } from '../services/ServiceContext';
import { startApp } from '../services/startApp';

type AppStart =
  | { status: 'starting' }
  | { status: 'failed'; retry: () => void }
  | { status: 'started'; context: ServiceContext };

export function useAppStart(platform: Platform): AppStart {
  const [start, setStart] = useState<AppStart>({ status: 'starting' });

  useEffect(() => {
    if (start.status === 'starting') {
      startApp(platform).then(
        (context) => setStart({ status: 'started', context }),
        (error: unknown) => {
          platform.logger.logWarning('startApp failed', error);
          setStart({ status: 'failed', retry: () => setStart({ status: 'starting' }) });
        },
      );
    }
  }, [platform, start.status]);

  return start;
}
