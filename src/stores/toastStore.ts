import { createStore, type StoreApi } from 'zustand/vanilla';

type ToastTone = 'success' | 'warning' | 'danger';

interface Toast {
  id: number;
  message: string;
  tone: ToastTone;
}

/** `tone` defaults to `success`. */
export type ShowToast = (message: string, tone?: ToastTone) => void;

/** The first toast of the queue is the visible one. */
export interface ToastStore extends StoreApi<{ toasts: Toast[] }> {
  showToast: ShowToast;
  dismissToast: (id: number) => void;
}

export function createToastStore(): ToastStore {
  const store = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }));
  let nextId = 0;

  return {
    ...store,
    showToast(message, tone = 'success') {
      // The next toast replaces a `success` toast. Any other stays for its whole duration.
      const remainingToasts = store
        .getState()
        .toasts.filter((toast) => toast.tone !== 'success' && toast.message !== message);
      store.setState({ toasts: [...remainingToasts, { id: nextId++, message, tone }] });
    },
    dismissToast(id) {
      store.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
    },
  };
}
