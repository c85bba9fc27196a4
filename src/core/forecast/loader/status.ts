/** What the loader tells the screens about itself. */

import type { HillId } from '@/core/hills/hill';
import type { Clock } from '@/core/ports';
import type { FaultPolicy } from './fault-policy';
import type { ForecastProblem, Pause } from './problem';

export interface StatusEvents {
  rankingStatusChanged(isCurrent: boolean): void;
  problemChanged(problem: ForecastProblem | null): void;
  unavailableChanged(hillIds: HillId[]): void;
}

interface Facts {
  isRankingCurrent: boolean;
  /** The system says so, and no answer has shown it to be wrong. */
  isOffline: boolean;
  /** The request in flight is overdue, or the last was and never came. */
  isSlow: boolean;
  /** Our own ledger is holding back hills that the user is waiting for. */
  outOfQuota?: ForecastProblem;
}

function chiefProblem(
  { isOffline, isSlow, outOfQuota }: Facts,
  pause: Pause | undefined,
  nowMs: number,
): ForecastProblem | null {
  if (isOffline) return { kind: 'offline' };
  // Once a pause has run out, it is the ledger that holds things up.
  const cause = pause && pause.retryAtMs > nowMs ? pause : (outOfQuota ?? pause);
  // A request that hangs had a connection to hang on, so its user is not told to find one.
  if (isSlow && (!cause || cause.kind === 'unreachable')) return { kind: 'slow' };
  return cause ?? null;
}

/** Calls `report` only with a value that differs from the last. */
function onlyChanges<T>(initial: T, report: (value: T) => void): (value: T) => void {
  let last = JSON.stringify(initial);
  return (value) => {
    const text = JSON.stringify(value);
    if (text === last) return;
    last = text;
    report(value);
  };
}

/** Notes these facts, and sends an event for whatever now reads differently. */
type Report = (changes: Partial<Facts>) => void;

export function createStatus(
  { pauses, badLocations }: FaultPolicy,
  clock: Clock,
  events: StatusEvents,
): Report {
  const facts: Facts = { isRankingCurrent: false, isOffline: false, isSlow: false };
  const reportRanking = onlyChanges(facts.isRankingCurrent, events.rankingStatusChanged);
  const reportProblem = onlyChanges<ForecastProblem | null>(null, events.problemChanged);
  const reportUnavailable = onlyChanges<HillId[]>([], events.unavailableChanged);

  return (changes) => {
    Object.assign(facts, changes);
    reportRanking(facts.isRankingCurrent);
    reportProblem(chiefProblem(facts, pauses.current(), clock.nowMs()));
    reportUnavailable(badLocations.unavailable());
  };
}
