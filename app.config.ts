// Expo compiles this file only; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LANGUAGES } from './src/shared/i18n/languages';

const config: ExpoConfig = {
  name: 'Barline',
  slug: 'barline',
  version,
  scheme: 'barline',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-localization', { supportedLocales: LANGUAGES }]],
};

export default config;
