import { useState } from 'react';
import type { SyncResult } from '@/core/sync/client';
import { FAILURE_MESSAGES } from './wording';

interface SyncCall<Value> {
  isWaiting: boolean;
  value: Value | undefined;
  failureMessage: string | undefined;
  /** Does nothing while a call is under way. */
  run(call: () => Promise<SyncResult<Value>>): Promise<void>;
}

/** The progress of a screen's one call to the sync server. */
export function useSyncCall<Value>(): SyncCall<Value> {
  const [isWaiting, setWaiting] = useState(false);
  const [result, setResult] = useState<SyncResult<Value>>();
  return {
    isWaiting,
    value: result?.outcome === 'ok' ? result.value : undefined,
    failureMessage:
      result && result.outcome !== 'ok' ? FAILURE_MESSAGES[result.outcome] : undefined,
    async run(call) {
      if (isWaiting) return;
      setWaiting(true);
      setResult(undefined);
      setResult(await call());
      setWaiting(false);
    },
  };
}
