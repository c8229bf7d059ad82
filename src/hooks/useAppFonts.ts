import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '../constants/theme';

/** Returns whether text can be drawn. If a font fails to load, the system font stands in. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
    [FONT_FAMILIES.semiBold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
    [FONT_FAMILIES.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
