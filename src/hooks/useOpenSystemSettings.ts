import { useGuardedMutation } from './useGuardedMutation';
import { usePlatform } from './useServiceContext';

export function useOpenSystemSettings(): () => void {
  const { links } = usePlatform();
  return useGuardedMutation({ mutationFn: () => links.openSystemSettings() }).mutate;
}
