import { createContext, useContext } from 'react';
import type { LinkKind } from '@/shared/store/activity';

export type OpenLink = (kind: LinkKind, url: string) => void;

export const OpenLinkContext = createContext<OpenLink | null>(null);

/** Pages open inside the app; directions go to the phone's maps app. */
export function useOpenLink(): OpenLink {
  const openLink = useContext(OpenLinkContext);
  if (!openLink) throw new Error('useOpenLink needs a LinkHost above it.');
  return openLink;
}
