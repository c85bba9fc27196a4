import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Theme } from './theme';

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? DARK : LIGHT);
