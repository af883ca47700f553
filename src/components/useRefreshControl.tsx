import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useServiceContext } from '../hooks/useServiceContext';
import { refreshLibrary } from '../services/sync/runSync';
import { useTheme } from '../theme/useTheme';

/** A list's `refreshControl`, which syncs with the server. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const context = useServiceContext();
  const { colors } = useTheme();
  const refresh = useMutation({ mutationFn: () => refreshLibrary(context) });
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={refresh.mutate}
    />
  );
}
