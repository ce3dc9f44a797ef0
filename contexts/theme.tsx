import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type TextStyle, useColorScheme } from 'react-native';
import { configureFonts, PaperProvider, useTheme, type MD3Theme } from 'react-native-paper';

import { palettes, type Palette, type Scheme, type Tone } from '@/constants/palette';
import { setPlatformScheme } from '@/lib/platform-scheme';

type ThemeMode = Scheme | 'system';

const PaletteContext = createContext(palettes.light);

// Merged into Paper's default theme: importing `MD3LightTheme` or `MD3DarkTheme` bundles all of Paper.
const PAPER_OVERRIDES = {
  light: createPaperOverrides(palettes.light),
  dark: createPaperOverrides(palettes.dark),
};

interface Props {
  mode: ThemeMode;
  children: ReactNode;
}

export function ThemeProvider({ mode, children }: Props): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = palettes[mode === 'system' ? systemScheme : mode];
  const paperTheme = useTheme<MD3Theme>(PAPER_OVERRIDES[palette.scheme]);

  useEffect(() => setPlatformScheme(mode), [mode]);

  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** `const useStyles = themedStyles((palette) => ({ … }))` makes one style sheet per scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles(): T {
    return sheets[usePalette().scheme];
  };
}

/** Returns a hook for a style sheet with one style per tone. */
export function createToneStyles<Style extends TextStyle>(
  createStyle: (colors: Palette['tones'][Tone]) => Style,
): () => Record<Tone, Style> {
  return themedStyles(({ tones }) => ({
    gold: createStyle(tones.gold),
    green: createStyle(tones.green),
    orange: createStyle(tones.orange),
    red: createStyle(tones.red),
    navy: createStyle(tones.navy),
    grey: createStyle(tones.grey),
  }));
}

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    ...(palette.scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.tones.gold.ink,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.hairline,
      notification: palette.tones.red.ink,
    },
  };
}

interface PaperOverrides extends Pick<MD3Theme, 'dark' | 'fonts'> {
  colors: Partial<MD3Theme['colors']>;
}

function createPaperOverrides(palette: Palette): PaperOverrides {
  return {
    dark: palette.scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      primary: palette.tones.gold.ink,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.soft,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      error: palette.tones.red.ink,
    },
  };
}
