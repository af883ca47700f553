import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '../../hooks/queryKeys';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { usePlatform } from '../../hooks/useServiceContext';
import type { PermissionStatus } from '../../platform/PermissionStatus';

interface CameraPermission {
  permission: UseQueryResult<PermissionStatus>;
  requestPermission: () => void;
}

/** Shows the system's prompt on first use, and reads the permission again on each foreground. */
export function useCameraPermission(): CameraPermission {
  const { camera } = usePlatform();
  const permission = useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => camera.getPermission(),
    enabled: useIsInForeground(),
    gcTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: () => permission.refetch(),
  });

  useEffect(() => {
    if (permission.data === 'undetermined') {
      requestPermission();
    }
  }, [permission.data, requestPermission]);

  return { permission, requestPermission };
}
