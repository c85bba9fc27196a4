/** What the end of a request means for the next: its size, a pause, and which hills to leave out. */

import type { Clock, Random } from '@/core/ports';
import type { FetchFailure } from '../forecast-source';
import { type BadLocations, createBadLocations } from './bad-locations';
import { type BatchSize, createBatchSize } from './batch-size';
import type { Attempt } from './fetch-batch';
import { createPauses, type Pauses } from './pauses';
import type { PauseCause } from './problem';

/** Halving 50 hills down to the bad one takes seven 400s. Many more, and the hills are not at fault. */
const MOST_REJECTIONS_IN_A_ROW = 8;

const INTERNAL_SERVER_ERROR = 500;

export interface FaultPolicy {
  batchSize: BatchSize;
  pauses: Pauses;
  badLocations: BadLocations;
  learnFrom(attempt: Attempt): void;
  /** Gives the service and every hill another chance. Batches stay small until one works. */
  startAfresh(): void;
}

const mayBeOneHill = (failure: FetchFailure): boolean =>
  failure.kind === 'rejected' ||
  failure.kind === 'malformed' ||
  (failure.kind === 'service' && failure.status === INTERNAL_SERVER_ERROR);

/** To the user, a 400, a 500 and a spoilt answer are all the service's trouble. */
const causeOf = (failure: FetchFailure): PauseCause =>
  failure.kind === 'rejected' || failure.kind === 'malformed' || failure.kind === 'service'
    ? { kind: 'service' }
    : failure;

export function createFaultPolicy(mostHills: number, clock: Clock, random: Random): FaultPolicy {
  const batchSize = createBatchSize(mostHills);
  const pauses = createPauses(clock, random);
  const badLocations = createBadLocations(clock);
  let rejectionsInARow = 0;

  function succeeded({ hills, unusable, tookMs }: Attempt): void {
    // Hills that failed while the service was in trouble may not have been to blame.
    if (pauses.current()?.kind === 'service') badLocations.releaseAll();
    badLocations.clear(hills.filter((hill) => !unusable.includes(hill)));
    badLocations.setAside(unusable);
    batchSize.measured(hills.length, tookMs);
    pauses.clear();
    rejectionsInARow = 0;
  }

  function failed({ hills, askedAtMs }: Attempt, failure: FetchFailure): void {
    if (mayBeOneHill(failure)) {
      // Hills that are known to fail say nothing about the service.
      if (hills.every(badLocations.isKnown)) return badLocations.setAside(hills);
      badLocations.suspect(hills);
    }
    // A 400 costs only one call, so the search for its cause goes on at once.
    if (failure.kind === 'rejected' && ++rejectionsInARow <= MOST_REJECTIONS_IN_A_ROW) return;

    pauses.start(causeOf(failure), askedAtMs);
    if (failure.kind !== 'limit') batchSize.dropToOne();
  }

  return {
    batchSize,
    pauses,
    badLocations,
    learnFrom: (attempt) =>
      attempt.failure ? failed(attempt, attempt.failure) : succeeded(attempt),

    startAfresh() {
      pauses.startAfresh();
      badLocations.releaseAll();
    },
  };
}
