export { AboutScreen } from './AboutScreen';
export { LanguageScreen } from './LanguageScreen';
export { LatencyScreen } from './LatencyScreen';
export { SettingsScreen } from './SettingsScreen';
