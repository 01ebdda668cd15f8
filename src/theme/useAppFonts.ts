import { useFonts } from 'expo-font';
import strong from '../../assets/fonts/Manrope-Bold.ttf';
import text from '../../assets/fonts/Manrope-Medium.ttf';
import heading from '../../assets/fonts/PlayfairDisplay-SemiBold.ttf';
import { fonts } from './tokens';

/** Starts loading the typefaces, and says whether they can be used yet. */
export function useAppFonts(): boolean {
  const [loaded] = useFonts({ [fonts.heading]: heading, [fonts.text]: text, [fonts.strong]: strong });
  return loaded;
}
