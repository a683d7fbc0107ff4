import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Loads the fonts and the stored data behind the splash screen. */
export function useLaunch(fontAssets) {
  const { launcher } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { isSuccess, isFetched, isFetching, error, refetch } = useQuery({
    queryKey: ['launch'],
    queryFn: () => launcher.launch().then(() => true),
  });
  // Without its fonts the app is still usable in the system font.
  const isSettled = (areFontsLoaded || Boolean(fontError)) && isFetched;

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  return { isSettled, isLaunched: isSuccess, isRetrying: isFetching, error, retry: refetch };
}
