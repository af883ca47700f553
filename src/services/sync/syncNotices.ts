import { deleteSyncNotices, selectSyncNoticeTotals } from '../../database/syncNoticeQueries';
import type { SyncNotice } from '../../domain/sync/syncNotice';
import { getStoredErrorMessage } from '../../i18n/getErrorMessage';
import type { ToastStore } from '../../stores/toastStore';
import type { ServiceContext } from '../ServiceContext';

function formatNotice(
  { i18n: { t } }: ServiceContext,
  { kind, reason, name, count }: SyncNotice,
): string {
  if (reason === 'folder_not_empty') {
    return t('syncNotices.folderKept', { count, name });
  }
  const reasonText = reason && getStoredErrorMessage(t, reason);
  return t(`syncNotices.${kind}`, { count, name, reason: reasonText });
}

function waitForNoToasts(toastStore: ToastStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = toastStore.subscribe(({ toasts }) => {
      if (toasts.length === 0) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Shows the stored notices, and deletes them only after their toasts have been dismissed. */
export async function showSyncNotices(context: ServiceContext): Promise<void> {
  const {
    database,
    platform: { appLifecycle },
    syncRuntime,
    toastStore,
  } = context;
  // One push can refuse many jobs, and their notices add up to one message.
  await syncRuntime.recordMutex.waitForUnlock();
  const notices = await selectSyncNoticeTotals(database.reader);
  if (notices.length === 0 || !appLifecycle.isInForeground()) {
    return;
  }
  for (const notice of notices) {
    toastStore.showToast(formatNotice(context, notice), 'warning');
  }
  await waitForNoToasts(toastStore);
  if (appLifecycle.isInForeground()) {
    const lastSequence = Math.max(...notices.map((notice) => notice.lastSequence));
    await database.runTransaction((transaction) => deleteSyncNotices(transaction, lastSequence));
  }
}
