import type { FC, PropsWithChildren } from 'react';

/** A phone's own navigation looks after focus. */
export const FocusKeeper: FC<PropsWithChildren> = ({ children }) => children;
