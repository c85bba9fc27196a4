import type * as Phone from './font-scale';

const BROWSER_DEFAULT_PX = 16;

// react-native-web always reports a font scale of 1, whatever the browser's text size is set to.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

export const useSystemFontScale: typeof Phone.useSystemFontScale = () => scale;
