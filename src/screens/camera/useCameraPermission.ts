import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '../../hooks/queryKeys';
import { usePlatform } from '../../hooks/useServiceContext';
import type { PermissionStatus } from '../../platform/PermissionStatus';

interface CameraPermission {
  permission: UseQueryResult<PermissionStatus>;
  requestPermission: () => void;
}

/** Shows the system's prompt on first use, and reads the permission again on each foreground. */
export function useCameraPermission(): CameraPermission {
  const { appLifecycle, camera } = usePlatform();
  const permission = useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => camera.getPermission(),
    gcTime: 0,
  });
  const { refetch } = permission;
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: () => refetch(),
  });

  useEffect(() => appLifecycle.subscribe(() => void refetch()), [appLifecycle, refetch]);

  useEffect(() => {
    if (permission.data === 'undetermined') {
      requestPermission();
    }
  }, [permission.data, requestPermission]);

  return { permission, requestPermission };
}
