import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { logError } from '../utils/logError';

/** Opens a tapped reminder's bump, and reopens a capture that a termination interrupted. */
export function useLaunchNavigation() {
  const { reminders, capture } = useServices();
  const [initialPathname] = useState(usePathname());

  useEffect(
    () => reminders.subscribeToTaps((bumpId) => router.navigate(`/bump/${bumpId}`)),
    [reminders],
  );

  useEffect(() => {
    if (initialPathname !== '/') return;
    capture
      .getDraft()
      .then((draft) => draft && router.navigate('/capture'))
      .catch(logError);
  }, [capture, initialPathname]);
}
