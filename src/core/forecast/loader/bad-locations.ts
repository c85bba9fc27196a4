/** One bad location can fail a whole request. Halving finds it, and it is then set aside. */

import { MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import type { Clock } from '@/core/ports';

/** The fault may have been the service's, so a hill is not shunned for long until it keeps failing. */
const SET_ASIDE_MS = { first: 5 * SECOND_MS, growth: 4, longest: 15 * MINUTE_MS };

export interface BadLocations {
  /** These failed together, and any one of them may be to blame. */
  suspect(hills: readonly Hill[]): void;
  /** Each of these is to blame for itself. */
  setAside(hills: readonly Hill[]): void;
  /** These have loaded. */
  clear(hills: readonly Hill[]): void;
  /** Lets every hill that is set aside be tried now. */
  releaseAll(): void;

  /** Those of `hills` that may share a request with the first. */
  safeTogether(hills: readonly Hill[]): Hill[];
  /** It has been set aside, and has not loaded since. */
  isKnown(hill: Hill): boolean;
  isSetAside(hillId: HillId): boolean;
  /** When the next hill that is set aside may be tried again. */
  nextReleaseMs(): number;
  /** Hills that have been set aside more than once. */
  unavailable(): HillId[];
}

export function createBadLocations(clock: Clock): BadLocations {
  /** Each half of a failed request is kept apart from all other hills. */
  const halfOf = new Map<HillId, symbol>();
  const known = new Map<HillId, { times: number; untilMs: number }>();

  function setAside(hills: readonly Hill[]): void {
    const { first, growth, longest } = SET_ASIDE_MS;
    for (const { id } of hills) {
      const times = known.get(id)?.times ?? 0;
      const untilMs = clock.nowMs() + Math.min(longest, first * growth ** times);
      known.set(id, { times: times + 1, untilMs });
    }
  }

  return {
    setAside,

    suspect(hills) {
      const [first, second] = [Symbol(), Symbol()];
      hills.forEach(({ id }, index) => halfOf.set(id, index < hills.length / 2 ? first : second));
      if (hills.length === 1) setAside(hills);
    },

    clear(hills) {
      for (const { id } of hills) {
        halfOf.delete(id);
        known.delete(id);
      }
    },

    releaseAll() {
      for (const hill of known.values()) hill.untilMs = 0;
    },

    safeTogether(hills) {
      const [half] = hills.map(({ id }) => halfOf.get(id));
      return hills.filter(({ id }) => halfOf.get(id) === half);
    },

    isKnown: ({ id }) => known.has(id),
    isSetAside: (hillId) => (known.get(hillId)?.untilMs ?? 0) > clock.nowMs(),

    nextReleaseMs: () =>
      Math.min(
        ...[...known.values()].map(({ untilMs }) => untilMs).filter((ms) => ms > clock.nowMs()),
      ),

    unavailable: () => [...known].filter(([, { times }]) => times > 1).map(([id]) => id),
  };
}
