import type { LayoutChangeEvent } from 'react-native';

/** A virtual list's `onLayout`. Only the web needs it to do anything. */
export const resendScroll = (_event: LayoutChangeEvent): void => undefined;
