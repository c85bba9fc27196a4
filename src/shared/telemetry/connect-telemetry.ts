import { addListener } from '@reduxjs/toolkit';
import type { Clock } from '@/core/ports';
import type { Telemetry } from '@/core/telemetry/telemetry';
import { installIdAssigned, type Settings } from '@/shared/store/settings-slice';
import { type AppStore, type RootState, selectIsRead } from '@/shared/store/store';
import { deriveEvents } from './derive-events';

interface Options {
  telemetry: Telemetry;
  clock: Clock;
  randomUuid(): string;
}

/** Gives the telemetry its identifier, the user's choices and its events, all from the store. */
export function connectTelemetry(store: AppStore, { telemetry, clock, randomUuid }: Options): void {
  let applied: Settings | undefined;

  function applySettings(): void {
    const state = store.getState();
    // Until the read succeeds there may be an identifier, or an opt-out, that we have not seen.
    if (!selectIsRead(state, 'settings') || state.settings === applied) return;
    applied = state.settings;
    const { installId, usageData, crashReports } = applied;
    if (installId === null) store.dispatch(installIdAssigned(randomUuid()));
    else telemetry.configure({ installId, usageData, crashReports });
  }

  telemetry.record({ name: 'app_launched' });
  const onAction = deriveEvents(telemetry.record, clock);
  store.dispatch(
    addListener.withTypes<RootState>()({
      predicate: () => true,
      effect: (action, { getState }) => {
        applySettings();
        onAction(action, getState());
      },
    }),
  );
  applySettings();
}
