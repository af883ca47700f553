import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useServiceContext } from '../hooks/useServiceContext';
import { refreshLibrary } from '../services/sync/runSync';
import { useTheme } from '../theme/useTheme';

/** A list's `refreshControl`, which syncs with the server. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const context = useServiceContext();
  const { colors } = useTheme();
  // The native spinner retracts unless `refreshing` is true in the render that follows the pull.
  // The mutation's own `isPending` changes one task later.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useMutation({
    mutationFn: () => refreshLibrary(context),
    onSettled: () => setIsRefreshing(false),
  });

  function startRefresh(): void {
    setIsRefreshing(true);
    refresh.mutate();
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={startRefresh}
    />
  );
}
