import type { ReactNode } from 'react';

/** A phone detaches the tabs that are not chosen, so there is nothing to hide. */
export const Curtain = ({ children }: { isClosed: boolean; children: ReactNode }): ReactNode =>
  children;
