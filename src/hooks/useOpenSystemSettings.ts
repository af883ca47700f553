import { useMutation } from '@tanstack/react-query';

import { usePlatform } from './useServiceContext';

export function useOpenSystemSettings(): () => void {
  const { links } = usePlatform();
  return useMutation({ mutationFn: () => links.openSystemSettings() }).mutate;
}
