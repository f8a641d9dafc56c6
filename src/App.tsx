import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Toast } from '@/components/Toast';
import { FlashOverlay } from '@/features/cues';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LanguageProvider } from '@/shared/i18n/LanguageProvider';
import { ServicesContext, type AppServices } from '@/shared/services/appServices';
import { loadFonts } from '@/shared/theme/loadFonts';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';

import { createStores, type Stores } from './createStores';
import { StoreProviders } from './StoreProviders';

// The splash screen stays until the stored theme and language are known.
void preventAutoHideAsync();

// Android remounts the root component when it recreates the activity, while the click plays on.
const launchByServices = new WeakMap<AppServices, Promise<Stores>>();

async function launchApp(services: AppServices): Promise<Stores> {
  const [stores] = await Promise.all([
    createStores(services),
    // Without its fonts the app is still usable, in the system font.
    loadFonts().catch((error: unknown) => services.diagnostics.reportError(error)),
  ]);
  return stores;
}

function useStores(services: AppServices): Stores | null {
  const [stores, setStores] = useState<Stores | null>(null);
  useEffect(() => {
    const launch = launchByServices.get(services) ?? launchApp(services);
    launchByServices.set(services, launch);
    void launch.then(setStores);
  }, [services]);
  return stores;
}

export function App({ services }: { services: AppServices }): ReactNode {
  const stores = useStores(services);

  useEffect(() => {
    if (stores) hideSplashScreen();
  }, [stores]);

  if (!stores) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProviders stores={stores}>
            <LanguageProvider i18n={stores.i18n}>
              <ThemeProvider>
                <RootNavigator />
                <Toast />
                <FlashOverlay />
              </ThemeProvider>
            </LanguageProvider>
          </StoreProviders>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
