import type * as Phone from './curtain';

/** The web only stacks one tab over another, where the keyboard would still reach both. */
export const Curtain: typeof Phone.Curtain = ({ isClosed, children }) => (
  <div style={{ display: 'contents', visibility: isClosed ? 'hidden' : undefined }}>{children}</div>
);
