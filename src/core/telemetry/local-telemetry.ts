import { SECOND_MS } from '@/core/calendar/uk-clock';
import { parseJson } from '@/core/parsing';
import type { Clock, KeyValueStorage } from '@/core/ports';
import { createStoredKey } from '@/core/storage/stored-key';
import { type Crash, scrubCrash } from './crash';
import { isUsageEvent, type UsageEvent } from './events';
import type { Consent, Telemetry } from './telemetry';
import {
  EMPTY_LOG,
  isEmpty,
  isPermitted,
  LOG_BOUNDS,
  ownedBy,
  type Timed,
  trimmed,
  type UsageLog,
  usageLogSchema,
  withCrash,
  withEvents,
} from './usage-log';

const KEY = 'usage-log:v1';
const BATCH_MS = 5 * SECOND_MS;
const SWITCHES = ['usageData', 'crashReports'] as const;

/** Keeps a log on the device. It is given no network, so it cannot send anything. */
export interface LocalTelemetry extends Telemetry {
  /** Reads the stored log: at start-up, and again when another browser tab may have changed it. */
  load(): Promise<void>;
  /** The log as of the last flush. */
  getLog(): UsageLog;
  subscribe(listener: () => void): () => void;
  /** False if the stored log could not be removed. */
  erase(): Promise<boolean>;
}

interface Options {
  storage: KeyValueStorage;
  clock: Clock;
  appVersion: string;
}

export function createLocalTelemetry({ storage, clock, appVersion }: Options): LocalTelemetry {
  const stored = createStoredKey({ key: KEY, storage, clock });
  const listeners = new Set<() => void>();
  let consent: Consent | undefined;
  let log: UsageLog | undefined;
  // These wait in memory for the next batch, and until both the consent and the log are known.
  let newEvents: Timed<UsageEvent>[] = [];
  let newCrashes: Timed<Crash>[] = [];
  let cancelBatch: (() => void) | undefined;

  function save(next: UsageLog): Promise<boolean> {
    log = next;
    newEvents = [];
    newCrashes = [];
    const saving = stored.write(isEmpty(next) ? null : JSON.stringify(next));
    listeners.forEach((listener) => listener());
    return saving;
  }

  function erase(): Promise<boolean> {
    stored.withdraw();
    return save(EMPTY_LOG);
  }

  async function flush(): Promise<void> {
    cancelBatch?.();
    cancelBatch = undefined;
    if (!consent || !log) return;
    try {
      if (!isPermitted(log, consent)) stored.withdraw();
      const grown = newCrashes.reduce(withCrash, withEvents(ownedBy(log, consent), newEvents));
      await save(trimmed(grown, consent, clock.nowMs()));
    } catch {
      // A rejection here would be reported as a crash, which would flush again, for ever.
    }
  }

  return {
    configure(next) {
      const isReset = consent !== undefined && consent.installId !== next.installId;
      const isOptOut = SWITCHES.some((choice) => consent?.[choice] && !next[choice]);
      // A log that has not been read cannot be sifted, so all of it goes.
      if (isReset || (isOptOut && !log)) void erase();
      if (!next.usageData) newEvents = [];
      if (!next.crashReports) newCrashes = [];
      consent = next;
      void flush();
    },
    record(event) {
      if (consent?.usageData === false || !isUsageEvent(event)) return;
      if (newEvents.push({ what: event, atMs: clock.nowMs() }) > LOG_BOUNDS.events)
        newEvents.shift();
      cancelBatch ??= clock.after(BATCH_MS, flush);
    },
    async recordCrash(thrown, kind) {
      if (consent?.crashReports === false) return;
      const crash = { what: scrubCrash(thrown, kind, appVersion), atMs: clock.nowMs() };
      if (newCrashes.push(crash) > LOG_BOUNDS.crashes) newCrashes.shift();
      await flush();
    },
    flush,
    async load() {
      const text = await stored.read();
      if (text === undefined) return;
      // No copy is kept of a damaged log, since Erase has to leave nothing behind.
      log = parseJson(usageLogSchema, text ?? '') ?? EMPTY_LOG;
      if (text !== null && text !== JSON.stringify(log)) stored.withdraw();
      await flush();
    },
    getLog: () => log ?? EMPTY_LOG,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    erase,
  };
}
