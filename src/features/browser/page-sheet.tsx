import { openBrowserAsync, WebBrowserPresentationStyle } from 'expo-web-browser';
import { type FC, useEffect } from 'react';
import { wait } from '@/core/pacing';
import { systemClock } from '@/shared/platform/clock';
import type { PageSheetProps } from './page-sheet-props';

// On Android the call returns as the sheet starts to open, when a second tap could still land.
const OPENING_MS = 1000;

/** The system's own sheet, which has its own close button and error page. */
export const PageSheet: FC<PageSheetProps> = ({ url, onClose, onFail }) => {
  useEffect(() => {
    Promise.all([
      openBrowserAsync(url, {
        dismissButtonStyle: 'close',
        presentationStyle: WebBrowserPresentationStyle.PAGE_SHEET,
      }),
      wait(systemClock, OPENING_MS),
    ]).then(onClose, onFail);
  }, [url, onClose, onFail]);
  return null;
};
