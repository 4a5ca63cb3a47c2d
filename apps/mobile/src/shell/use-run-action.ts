import { DatabaseClosedError } from '@messenger/client';
import { useCallback } from 'react';
import { getErrorText, isExpectedError } from '../i18n/error-text';
import { useServices } from './app-services';

/** Returns a function that shows a toast if the promise of a user action rejects. */
export function useRunAction(): (action: Promise<unknown>) => void {
  const { showToast, reportError } = useServices();
  return useCallback(
    (action) => {
      action.catch((error: unknown) => {
        if (error instanceof DatabaseClosedError) return;
        if (!isExpectedError(error)) reportError(error);
        showToast(getErrorText(error), 'error');
      });
    },
    [showToast, reportError],
  );
}
