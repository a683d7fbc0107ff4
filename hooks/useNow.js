import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';

/** Returns the current time, and renders again at midnight and on return to the foreground. */
export function useNow() {
  const { clock, launcher } = useServices();
  useStore(launcher.store, (state) => state.refreshCount);
  return clock.getNow();
}
