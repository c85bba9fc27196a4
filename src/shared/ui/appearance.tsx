import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSystemFontScale } from '@/shared/platform/font-scale';
import { DARK, LIGHT, type Theme } from './theme';

const MAX_FONT_SCALE = 2;

const ThemeContext = createContext(LIGHT);
const FontScaleContext = createContext(1);

/** Listens to the system's settings once, so that hundreds of pieces of text need not each do so. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  const fontScale = Math.min(useSystemFontScale(), MAX_FONT_SCALE);
  return (
    <ThemeContext value={theme}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ThemeContext>
  );
}

export const useTheme = (): Theme => useContext(ThemeContext);

/** We scale text ourselves, so that lists can work out a row's height exactly. */
export const useFontScale = (): number => useContext(FontScaleContext);
