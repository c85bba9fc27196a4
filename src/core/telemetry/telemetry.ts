import type { CrashKind } from './crash';
import type { UsageEvent } from './events';

/** The saved identifier and the user's two switches. */
export interface Consent {
  installId: string;
  usageData: boolean;
  crashReports: boolean;
}

/** No method throws or rejects. */
export interface Telemetry {
  /** Nothing is written before the first call. Off erases that kind; a new identifier erases all. */
  configure(consent: Consent): void;
  record(event: UsageEvent): void;
  /** Settles once the crash has been written, or has failed to be. */
  recordCrash(thrown: unknown, kind: CrashKind): Promise<void>;
  flush(): Promise<void>;
}
