import { Fraunces_500Medium_Italic } from '@expo-google-fonts/fraunces/500Medium_Italic';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { loadAsync } from 'expo-font';

import { FONTS } from './typography';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.medium]: Manrope_500Medium,
    [FONTS.bold]: Manrope_700Bold,
    [FONTS.extraBold]: Manrope_800ExtraBold,
    [FONTS.marking]: Fraunces_500Medium_Italic,
  });
}
