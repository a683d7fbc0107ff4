import { AppState } from 'react-native';

export const lifecycle = {
  /** Calls `listener` with 'active', 'inactive' (iOS only) or 'background'. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
