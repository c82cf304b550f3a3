import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FILES = {
  InterRegular: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  InterSemiBold: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
};

// A browser shows its own face while ours downloads. A phone has ours on disk, and must load it before using it.
const canSwap = Platform.OS === 'web';
const family = (name: keyof typeof FILES) => (canSwap ? `${name}, system-ui, sans-serif` : name);

export const typeface = { regular: family('InterRegular'), strong: family('InterSemiBold') };

/** Loads the typeface, and says whether text can be drawn yet. */
export function useTypeface(): boolean {
  const [isLoaded, error] = useFonts(FILES);
  return canSwap || isLoaded || error !== null;
}
