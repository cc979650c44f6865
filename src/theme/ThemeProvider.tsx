import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, type TextStyle } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useStore } from 'zustand';
import { useCore } from '@/stores/hooks';
import { paletteFor, SWATCHES, type Palette } from './palette';
import { sharedStyle } from './sharedStyle';
import { fonts, typeScale, type TextVariant } from './tokens';

const ThemeContext = createContext({ palette: paletteFor(SWATCHES.blue, false), fontScale: 1 });

export const usePalette = (): Palette => useContext(ThemeContext).palette;
export const useFontScale = (): number => useContext(ThemeContext).fontScale;

/** Text is scaled here and not by the system, because the timeline's scale must grow with it. */
export function useTextStyle(variant: TextVariant, maxScale = Infinity): TextStyle {
  const { font, size, line, maxScale: ownLimit } = typeScale[variant];
  const scale = Math.min(useFontScale(), ownLimit, maxScale);
  return sharedStyle(`${variant} ${scale}`, () => ({
    fontFamily: font,
    fontSize: size * scale,
    lineHeight: line * scale,
    fontVariant: ['tabular-nums'],
    letterSpacing: font === fonts.heavy ? -0.02 * size : 0,
  }));
}

function paperTheme(palette: Palette): MD3Theme {
  const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.semibold, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: palette.accent.solid,
      onPrimary: palette.accent.onSolid,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.border,
      error: palette.danger.text,
      backdrop: palette.scrim,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { settings, device } = useCore();
  const themeColor = useStore(settings.store, (state) => state.themeColor);
  const appearance = useStore(settings.store, (state) => state.appearance);
  const fontScale = useStore(device, (state) => Math.min(state.fontScale, 2));
  const system = useColorScheme();
  const palette = paletteFor(
    themeColor,
    (appearance === 'system' ? system : appearance) === 'dark',
  );
  const theme = useMemo(() => ({ palette, fontScale }), [palette, fontScale]);
  const paper = useMemo(() => paperTheme(palette), [palette]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}
