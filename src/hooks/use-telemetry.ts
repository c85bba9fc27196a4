import { useSegments } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import type { UsageLog } from '@/core/telemetry/usage-log';
import { routeShown } from '@/shared/store/activity';
import { telemetry } from '@/shared/telemetry/telemetry';
import { useAppDispatch } from './use-store';

const isGroup = (segment: string): boolean => segment.startsWith('(');

/** Segments are file names, such as "[id]", so the hill in the address is never seen. */
export function useScreenTracking(): void {
  const dispatch = useAppDispatch();
  const route = useSegments()
    .filter((segment) => !isGroup(segment))
    .join('/');
  useEffect(() => void dispatch(routeShown(route)), [dispatch, route]);
}

export function useUsageLog(): UsageLog {
  // After the effects of this render, so that the visit to the calling screen is in the log too.
  useEffect(() => queueMicrotask(telemetry.flush), []);
  return useSyncExternalStore(telemetry.subscribe, telemetry.getLog);
}
