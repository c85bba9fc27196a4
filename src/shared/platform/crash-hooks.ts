import { SECOND_MS } from '@/core/calendar/uk-clock';
import { within } from '@/core/pacing';
import type { Telemetry } from '@/core/telemetry/telemetry';
import { systemClock } from './clock';

const LONGEST_WRITE_MS = 2 * SECOND_MS;

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

/** Reports uncaught JavaScript errors and rejections. Native crashes are out of its sight. */
export function watchForCrashes(report: Telemetry['recordCrash']): void {
  const reportSafely = (...crash: Parameters<typeof report>): Promise<void> =>
    new Promise<void>((resolve) => resolve(report(...crash))).catch(() => {});

  const earlierHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const written = reportSafely(error, 'uncaught');
    if (!isFatal || __DEV__) return earlierHandler(error, isFatal);
    // The earlier handler ends the app, so the write gets a moment first.
    void within(systemClock, LONGEST_WRITE_MS, written).then(() => earlierHandler(error, isFatal));
  });

  // Hermes has room for one tracker. React Native sets it in development only, and keeps it there.
  if (__DEV__) return;
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => void reportSafely(reason, 'rejection'),
  });
}
