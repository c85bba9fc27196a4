import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type * as Phone from './focus-keeper';

/** A covered screen is hidden, which loses the keyboard's place in it. This gives it back. */
export const FocusKeeper: typeof Phone.FocusKeeper = ({ children }) => {
  const isInFront = useIsFocused();
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (isInFront) lastFocused.current?.focus({ preventScroll: true });
  }, [isInFront]);
  return (
    <div style={{ display: 'contents' }} onFocus={({ target }) => (lastFocused.current = target)}>
      {children}
    </div>
  );
};
