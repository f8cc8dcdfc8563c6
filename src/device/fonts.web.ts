import Icons from '@expo/vector-icons/MaterialCommunityIcons';
import plain from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import medium from '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf';
import heavy from '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';
import { FontDisplay, loadAsync } from 'expo-font';

import { fonts } from '@/lib/theme';

/** Nothing waits for this. Until the files arrive, words show in the browser's font and icons are blank. */
export function loadFonts(): void {
  loadAsync({
    [fonts.heavy]: { uri: heavy, display: FontDisplay.SWAP },
    [fonts.medium]: { uri: medium, display: FontDisplay.SWAP },
    [fonts.plain]: { uri: plain, display: FontDisplay.SWAP },
    [fonts.icons]: { uri: Icons.font[Icons.getFontFamily()], display: FontDisplay.BLOCK }
  }).catch(() => undefined);
}
