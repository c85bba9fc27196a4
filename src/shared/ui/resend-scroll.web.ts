import type { resendScroll as onPhones } from './resend-scroll';

/**
 * react-native-web reports a scroll once more 100 ms after it ends. A list that has been covered
 * by then measures as at its top, and draws those rows. The browser puts it back in silence, where
 * no rows are drawn, so it is told its place when it shows again.
 */
export const resendScroll: typeof onPhones = ({ nativeEvent }) => {
  const { target } = nativeEvent as { target?: HTMLElement };
  if (target?.scrollTop) target.dispatchEvent(new Event('scroll'));
};
