import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './tokens.ts';

const FONT_ASSETS = {
  [FONT_FAMILIES.display]: BricolageGrotesque_700Bold,
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.monospace]: JetBrainsMono_400Regular,
};

/** Loads the fonts. Returns whether text can be drawn, which after an error is in the system font. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return areFontsLoaded || fontError !== null;
}
