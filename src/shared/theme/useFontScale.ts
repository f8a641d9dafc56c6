import { useWindowDimensions } from 'react-native';

/** Returns the user's text size setting, where 1 is the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
