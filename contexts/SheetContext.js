import { useState } from 'react';
import { Keyboard } from 'react-native';
import { createRequiredContext } from './createRequiredContext';

const [SheetActionsContext, useSheet] = createRequiredContext('SheetProvider');
const [SheetStateContext, useSheetState] = createRequiredContext('SheetProvider');
export { useSheet, useSheetState };

/**
 * `useSheet().open(<Sheet />)` shows one sheet at a time. Sheets are views and not native modals,
 * so that the app lock and toasts cover them and the share sheet can open while one closes.
 */
export function SheetProvider({ children }) {
  const [state, setState] = useState({ element: null });
  const [actions] = useState(() => ({
    open(element) {
      Keyboard.dismiss();
      setState({ element });
    },
    close: () => setState((current) => (current.element ? { element: null } : current)),
  }));

  return (
    <SheetActionsContext value={actions}>
      <SheetStateContext value={state}>{children}</SheetStateContext>
    </SheetActionsContext>
  );
}
