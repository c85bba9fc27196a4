import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Linking } from 'react-native';
import { type OpenLink, OpenLinkContext } from '@/hooks/use-links';
import { useAppDispatch } from '@/hooks/use-store';
import { LINK_NAMES } from '@/shared/link-names';
import { isOnline } from '@/shared/platform/network';
import { linkFollowed, type LinkKind, type LinkOutcome } from '@/shared/store/activity';
import { EmptyState } from '@/shared/ui/empty-state';
import { Sheet } from '@/shared/ui/sheet';
import { PageSheet } from './page-sheet';

interface Link {
  kind: LinkKind;
  url: string;
  outcome: LinkOutcome;
}

const FAILURES: Record<Exclude<LinkOutcome, 'opened'>, { title: string; text: string }> = {
  offline: {
    title: 'You are offline',
    text: 'This page needs a connection. Try again with signal.',
  },
  failed: { title: "Couldn't open this link", text: 'No app on this device would open it.' },
};

function outcomeFor(kind: LinkKind, url: string): LinkOutcome {
  if (!url.startsWith('https://')) return 'failed';
  // A maps app may hold its own offline maps.
  return kind === 'directions' || isOnline() ? 'opened' : 'offline';
}

/** Opens links over whatever screen is showing, one at a time, and leaves that screen as it was. */
export function LinkHost({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const [link, setLink] = useState<Link | null>(null);

  const close = useCallback(() => setLink(null), []);
  const fail = useCallback(
    ({ kind, url }: Link) => {
      dispatch(linkFollowed({ kind, outcome: 'failed' }));
      setLink({ kind, url, outcome: 'failed' });
    },
    [dispatch],
  );
  const failOpenLink = useCallback(() => link && fail(link), [link, fail]);
  const openLink = useCallback<OpenLink>(
    (kind, url) => {
      const outcome = outcomeFor(kind, url);
      dispatch(linkFollowed({ kind, outcome }));
      if (kind === 'directions' && outcome === 'opened') {
        Linking.openURL(url).catch(() => fail({ kind, url, outcome }));
      } else {
        setLink((open) => open ?? { kind, url, outcome });
      }
    },
    [dispatch, fail],
  );

  return (
    <OpenLinkContext value={openLink}>
      {children}
      {link?.outcome === 'opened' && (
        <PageSheet
          title={LINK_NAMES[link.kind]}
          url={link.url}
          onClose={close}
          onFail={failOpenLink}
        />
      )}
      {link && link.outcome !== 'opened' && (
        <Sheet title={LINK_NAMES[link.kind]} onClose={close}>
          <EmptyState icon="info" {...FAILURES[link.outcome]} />
        </Sheet>
      )}
    </OpenLinkContext>
  );
}
