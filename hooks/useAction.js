import { useRef, useState } from 'react';
import { useToast } from '../contexts/ToastContext';
import { getErrorCode } from '../domain/AppError';
import { getErrorMessage } from '../utils/labels';
import { logError } from '../utils/logError';

/**
 * Wraps an asynchronous user action, and returns `[run, isRunning]`. A call during a run, such as
 * the second tap of a double tap, is ignored. A failure goes to `onError`, or else to a toast.
 */
export function useAction(operation, onError) {
  const toast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await operation(...args);
    } catch (error) {
      if (getErrorCode(error) === 'unexpected' && error?.name !== 'BillingError') logError(error);
      if (onError) onError(error);
      else toast.showError(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
