import { useWindowDimensions } from 'react-native';

export const useSystemFontScale = (): number => useWindowDimensions().fontScale;
