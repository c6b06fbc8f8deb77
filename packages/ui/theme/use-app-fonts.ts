import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { fontFamilies } from './typography';

/** Returns true once loading has settled. After a failure, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.semiBold]: Inter_600SemiBold,
    [fontFamilies.bold]: Inter_700Bold,
  });
  return isLoaded || error !== null;
}
