import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import {
  configureFonts,
  DefaultTheme as paperDefaults,
  type MD3Theme,
  PaperProvider
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { fonts, type Palette, palettes } from '@/lib/theme';

type Look = {
  palette: Palette;
  paper: MD3Theme;
  navigation: Theme;
  variables: ReturnType<typeof vars>;
};

function generateLook(isDark: boolean): Look {
  const palette = isDark ? palettes.dark : palettes.light;
  const inverse = isDark ? palettes.light : palettes.dark;
  const navigation = isDark ? DarkTheme : DefaultTheme;
  const { accent, card, page, text, quiet, divider } = palette;
  return {
    palette,
    paper: {
      // Importing Paper's dark theme would bring all of Paper into the bundle.
      ...paperDefaults,
      dark: isDark,
      fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } }),
      colors: {
        ...paperDefaults.colors,
        primary: accent,
        onPrimary: palette.onAccent,
        background: page,
        surface: card,
        surfaceVariant: palette.well,
        onSurface: text,
        onSurfaceVariant: quiet,
        outline: quiet,
        outlineVariant: divider,
        error: palette.danger,
        backdrop: palette.scrim,
        inverseSurface: inverse.card,
        inverseOnSurface: inverse.text,
        inversePrimary: inverse.accent,
        elevation: { ...paperDefaults.colors.elevation, level2: card, level3: card }
      }
    },
    navigation: {
      ...navigation,
      colors: {
        ...navigation.colors,
        primary: accent,
        background: page,
        card,
        text,
        border: divider
      }
    },
    variables: vars(palette)
  };
}

const LOOKS = { light: generateLook(false), dark: generateLook(true) };

const LookContext = createContext(LOOKS.light);

export function useLook(): Look {
  return useContext(LookContext);
}

export default function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const look = LOOKS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  // Paper looks at the system's motion setting only when it is given no theme.
  const scale = useReducedMotion() ? 0 : 1;
  const paper = useMemo(() => ({ ...look.paper, animation: { scale } }), [look, scale]);
  return (
    <LookContext value={look}>
      <View className="flex-1 bg-page" style={look.variables}>
        <PaperProvider theme={paper}>{children}</PaperProvider>
      </View>
    </LookContext>
  );
}
