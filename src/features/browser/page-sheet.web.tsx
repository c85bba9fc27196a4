import type { FC } from 'react';
import { Linking } from 'react-native';
import { Notice } from '@/shared/ui/notice';
import { Sheet } from '@/shared/ui/sheet';
import type { PageSheetProps } from './page-sheet-props';

/** A site that refuses frames looks to us like one that loaded, so a new tab is always offered. */
export const PageSheet: FC<PageSheetProps> = ({ title, url, onClose }) => (
  <Sheet full title={title} onClose={onClose}>
    <Notice
      pinned
      text={`Blank? ${new URL(url).hostname} may not allow this view.`}
      action={{ label: 'Open in new tab', onPress: () => void Linking.openURL(url) }}
    />
    <iframe
      title={title}
      src={url}
      referrerPolicy="no-referrer"
      sandbox="allow-scripts allow-same-origin allow-forms allow-popups"
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  </Sheet>
);
