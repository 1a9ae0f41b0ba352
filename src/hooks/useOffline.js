import { onlineManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { showInfoToast } from '../utils/toast';

const subscribeToConnection = listener => onlineManager.subscribe(listener);

export const useIsOffline = () =>
  useSyncExternalStore(subscribeToConnection, () => !onlineManager.isOnline());

/**
 * Tells whether `queries` show data that cannot be refreshed. `savedAt` is the
 * time of the oldest such response, in epoch milliseconds.
 */
export const useSavedData = (...queries) => {
  const isOffline = useIsOffline();
  const updateTimes = queries
    .filter(query => query.dataUpdatedAt > 0)
    .filter(query => isOffline || query.isRefetchError)
    .map(query => query.dataUpdatedAt);
  const isShowingSavedData = updateTimes.length > 0;
  return {
    isShowingSavedData,
    savedAt: isShowingSavedData ? Math.min(...updateTimes) : undefined,
  };
};

/**
 * Disables writes while offline or while one of `queries` has timed out.
 * `guardWrite(handler)` returns a handler that then shows `disabledMessage`.
 */
export const useWriteGuard = (...queries) => {
  const { t } = useTranslation('app');
  const isWriteDisabled =
    useIsOffline() || queries.some(query => query.error?.isConnectionError);
  const disabledMessage = t('writeDisabled');
  const guardWrite = useCallback(
    handler =>
      isWriteDisabled ? () => showInfoToast(disabledMessage) : handler,
    [isWriteDisabled, disabledMessage],
  );
  return { isWriteDisabled, disabledMessage, guardWrite };
};
