import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { ThemeContext } from './theme';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';
import { useFontScale } from './useFontScale';
import { useSettingsState } from '../settings/settingsStore';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useSettingsState((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const fontScale = useFontScale();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const theme = useMemo(() => ({ isDark, colors, fontScale }), [isDark, colors, fontScale]);

  useEffect(() => {
    // Themes the keyboard, share sheet and file picker. react-native-web has no such override.
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    // The root view shows at the corners while the screen rotates.
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  const systemBarStyle = isDark ? 'light' : 'dark';
  return (
    <ThemeContext value={theme}>
      <StatusBar style={systemBarStyle} />
      {Platform.OS === 'android' && <NavigationBar style={systemBarStyle} />}
      {children}
    </ThemeContext>
  );
}
