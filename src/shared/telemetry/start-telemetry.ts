import { onForegroundChange } from '@/shared/platform/app-state';
import { systemClock } from '@/shared/platform/clock';
import { watchForCrashes } from '@/shared/platform/crash-hooks';
import { onChangeInOtherTab } from '@/shared/platform/other-tabs';
import { randomUuid } from '@/shared/platform/random-uuid';
import { appSwitched } from '@/shared/store/activity';
import type { AppStore } from '@/shared/store/store';
import { connectTelemetry } from './connect-telemetry';
import { telemetry } from './telemetry';

export function startTelemetry(store: AppStore): void {
  watchForCrashes(telemetry.recordCrash);
  connectTelemetry(store, { telemetry, clock: systemClock, randomUuid });
  void telemetry.load();
  onChangeInOtherTab(telemetry.load);
  onForegroundChange((inForeground) => {
    store.dispatch(appSwitched(inForeground));
    if (!inForeground) void telemetry.flush();
  });
}
