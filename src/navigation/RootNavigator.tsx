import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { KitEditorScreen, KitsScreen } from '@/features/kits';
import { MetronomeScreen, StageScreen } from '@/features/metronome';
import { PracticeScreen } from '@/features/practice';
import { UnlockScreen } from '@/features/premium';
import { PrivacyScreen } from '@/features/privacy';
import { PresetEditorScreen, SetlistDetailScreen, SetlistsScreen } from '@/features/setlists';
import { AboutScreen, LanguageScreen, LatencyScreen, SettingsScreen } from '@/features/settings';
import { TrainerScreen } from '@/features/trainer';
import { ImportScreen } from '@/features/transfer';
import { useServices } from '@/shared/services/appServices';
import { useTheme } from '@/shared/theme/theme';

import { LINKING, type RootStackParamList } from './routes';
import { ScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const { diagnostics } = useServices();
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  return (
    <NavigationContainer
      linking={LINKING}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        // Since iOS 26 a swipe anywhere goes back by default, which competes with the sliders.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ route, children }) => (
          <ScreenFrame routeName={route.name}>{children}</ScreenFrame>
        )}
        screenListeners={({ route }) => ({
          focus: () => diagnostics.recordUsage('screen', route.name),
        })}
      >
        <Stack.Screen name="Metronome" component={MetronomeScreen} />
        <Stack.Screen
          name="Stage"
          component={StageScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="Setlists" component={SetlistsScreen} />
        <Stack.Screen name="SetlistDetail" component={SetlistDetailScreen} />
        <Stack.Screen name="PresetEditor" component={PresetEditorScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Trainer" component={TrainerScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="Kits" component={KitsScreen} />
        <Stack.Screen name="KitEditor" component={KitEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Latency" component={LatencyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen
          name="Unlock"
          component={UnlockScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
