import { type ReactNode, useDeferredValue } from 'react';

/** Left out of the screen's first frame, and drawn a moment later. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
