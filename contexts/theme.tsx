import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { palettes, type Palette, type Scheme } from '@/constants/palette';
import { setPlatformScheme } from '@/lib/platform-scheme';

export type ThemeMode = Scheme | 'system';

const PaletteContext = createContext(palettes.light);

interface Props {
  mode: ThemeMode;
  children: ReactNode;
}

export function ThemeProvider({ mode, children }: Props): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = palettes[mode === 'system' ? system : mode];

  useEffect(() => setPlatformScheme(mode), [mode]);

  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={paperTheme(palette)}>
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

function paperTheme(palette: Palette): MD3Theme {
  const base = palette.scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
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
