import {useFonts} from 'expo-font';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {type ReactNode, useEffect} from 'react';

import {useAppStore} from '@lib/hooks/useAppStore';
import {FONT_ASSETS} from '@lib/theme';

import {LoadFailedScreen} from './screens/failure';

/** Keeps the splash screen up until the fonts and the stored records are loaded. */
export function StartupGate({children}: {children: ReactNode}): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const storageStatus = useAppStore(state => state.storageStatus);
  // After a font error the app runs with the system font.
  const isLoading =
    storageStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return storageStatus === 'loadFailed' ? <LoadFailedScreen /> : children;
}
