import { type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { backUpPhotos } from '../services/library/backUpPhotos';
import { useGuardedMutation } from './useGuardedMutation';
import { useServiceContext } from './useServiceContext';
import { useActor } from './useSession';
import { useShowToast } from './useShowToast';

/** Queues the `local` photos among the given ids for upload. */
export function useBackUp(): UseMutationResult<number, Error, string[]> {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { isSignedIn } = useActor();
  const showToast = useShowToast();
  return useGuardedMutation({
    mutationFn: (photoIds: string[]) => backUpPhotos(context, photoIds),
    onSuccess: (count) =>
      showToast(t(isSignedIn ? 'viewer.backUp.queued' : 'viewer.backUp.signedOut', { count })),
  });
}
