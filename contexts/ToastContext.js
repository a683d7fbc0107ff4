import { useState } from 'react';
import { createRequiredContext } from './createRequiredContext';

const [ToastActionsContext, useToast] = createRequiredContext('ToastProvider');
const [ToastStateContext, useToastState] = createRequiredContext('ToastProvider');
export { useToast, useToastState };

/** `useToast` returns the actions. `useToastState` is for ToastHost, which draws the toast. */
export function ToastProvider({ children }) {
  const [state, setState] = useState({ toast: null });
  const [actions] = useState(() => ({
    showSuccess: (message) => setState({ toast: { kind: 'success', message } }),
    showInfo: (message) => setState({ toast: { kind: 'info', message } }),
    showError: (message) => setState({ toast: { kind: 'error', message } }),
    hide: () => setState({ toast: null }),
  }));

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastActionsContext>
  );
}
