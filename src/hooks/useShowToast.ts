import type { ShowToast } from '../stores/toastStore';
import { useServiceContext } from './useServiceContext';

export function useShowToast(): ShowToast {
  return useServiceContext().toastStore.showToast;
}
