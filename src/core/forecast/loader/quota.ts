import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/calendar/uk-clock';
import { parseJson } from '@/core/parsing';
import type { Clock, KeyValueStorage, Random } from '@/core/ports';
import type { QuotaLimits, QuotaWindow } from '../forecast-source';

/**
 * Who a request is for: the open hill, hills in view or starred, the head of a ranking, the rest of
 * what the user asked for, or nobody yet.
 */
export type Priority = 'open' | 'watched' | 'ranking' | 'saving' | 'spare';

/**
 * How much of each limit a priority may fill. What it leaves is kept for those above it, and spare
 * stays under half so that a second phone on the same address has as much.
 */
const SHARES: Record<Priority, Record<QuotaWindow, number>> = {
  open: { minute: 1, hour: 1, day: 1 },
  watched: { minute: 0.97, hour: 0.95, day: 0.88 },
  ranking: { minute: 0.8, hour: 0.85, day: 0.8 },
  saving: { minute: 0.78, hour: 0.8, day: 0.65 },
  spare: { minute: 0.4, hour: 0.45, day: 0.5 },
};

/** Background work leaves this share of the day for each waking hour still to come. */
const KEPT_FOR_LATER = { dayShareAnHour: 0.014, mostHours: 16 };

/** A 429 shows that others use this address, so until its window clears we take this much of a share. */
const AFTER_A_REFUSAL: Record<Priority, number> = {
  open: 1,
  watched: 1,
  ranking: 1,
  saving: 0.75,
  spare: 0.25,
};

const LEDGER_KEY = 'forecast-ledger';

const ledgerSchema = z.array(
  z.object({
    id: z.number(),
    atMs: z.number(),
    calls: z.number().nonnegative(),
    wasRefused: z.boolean().optional(),
  }),
);
type Charge = z.infer<typeof ledgerSchema>[number];

/** The window that has no room, and when it next will. */
interface Shortfall {
  window: QuotaWindow;
  untilMs: number;
}

export interface Quota {
  /** Adds in what earlier launches and other tabs have spent, and saves the whole. Never rejects. */
  sync(): Promise<void>;
  callsLeft(priority: Priority): number;
  shortfall(priority: Priority, calls: number): Shortfall | undefined;
  /** Records a request as it is sent. The function returned settles what it cost in the end. */
  charge(calls: number): (finalCalls: number, wasRefused?: boolean) => void;
}

const NO_QUOTA: Quota = {
  sync: async () => undefined,
  callsLeft: () => Infinity,
  shortfall: () => undefined,
  charge: () => () => undefined,
};

const nextUtcMidnightMs = (timeMs: number): number => (Math.floor(timeMs / DAY_MS) + 1) * DAY_MS;

/**
 * When a charge stops counting, longest window first. The service clears its minute and hour on
 * its own clock, so ours slide, which is safe however the two clocks differ.
 */
const WINDOWS: readonly { window: QuotaWindow; clearsAtMs: (chargedAtMs: number) => number }[] = [
  { window: 'day', clearsAtMs: nextUtcMidnightMs },
  { window: 'hour', clearsAtMs: (chargedAtMs) => chargedAtMs + HOUR_MS },
  { window: 'minute', clearsAtMs: (chargedAtMs) => chargedAtMs + MINUTE_MS },
];
type WindowRule = (typeof WINDOWS)[number];

function shareOf(window: QuotaWindow, priority: Priority, nowMs: number): number {
  if (window !== 'day' || priority === 'open' || priority === 'watched')
    return SHARES[priority][window];
  const hoursLeft = (nextUtcMidnightMs(nowMs) - nowMs) / HOUR_MS;
  const { dayShareAnHour, mostHours } = KEPT_FOR_LATER;
  return SHARES[priority].day - dayShareAnHour * Math.min(hoursLeft, mostHours);
}

interface Options {
  /** Null for a service that has none. */
  limits: QuotaLimits | null;
  storage: KeyValueStorage;
  clock: Clock;
  random: Random;
}

export function createQuota({ limits, storage, clock, random }: Options): Quota {
  if (!limits) return NO_QUOTA;
  const charges = new Map<number, Charge>();

  /** Oldest first. One dated in the future was made before the clock went back, and counts from now. */
  function currentCharges(): Charge[] {
    const nowMs = clock.nowMs();
    for (const charge of charges.values()) {
      charge.atMs = Math.min(charge.atMs, nowMs);
      if (WINDOWS.every(({ clearsAtMs }) => clearsAtMs(charge.atMs) <= nowMs)) {
        charges.delete(charge.id);
      }
    }
    return [...charges.values()].sort((a, b) => a.atMs - b.atMs);
  }

  const standing = ({ window, clearsAtMs }: WindowRule, priority: Priority) => {
    const nowMs = clock.nowMs();
    const counted = currentCharges().filter(({ atMs }) => clearsAtMs(atMs) > nowMs);
    const spent = counted.reduce((sum, { calls }) => sum + calls, 0);
    const isShared = counted.some(({ wasRefused }) => wasRefused);
    const share = shareOf(window, priority, nowMs) * (isShared ? AFTER_A_REFUSAL[priority] : 1);
    return { counted, left: limits[window] * share - spent };
  };

  async function sync(): Promise<void> {
    try {
      const stored = (await storage.getItem(LEDGER_KEY)) ?? '[]';
      for (const charge of parseJson(ledgerSchema, stored) ?? []) {
        if (!charges.has(charge.id)) charges.set(charge.id, charge);
      }
      const merged = JSON.stringify(currentCharges());
      if (merged !== stored) await storage.setItem(LEDGER_KEY, merged);
    } catch {
      // The ledger in memory still paces this launch, and the next sync saves it.
    }
  }

  return {
    sync,

    callsLeft: (priority) => Math.min(...WINDOWS.map((each) => standing(each, priority).left)),

    shortfall(priority, calls) {
      for (const each of WINDOWS) {
        const { counted, left } = standing(each, priority);
        let lacking = calls - left;
        if (lacking <= 0) continue;
        const lastToClear = counted.find((charge) => (lacking -= charge.calls) <= 0);
        return {
          window: each.window,
          untilMs: each.clearsAtMs(lastToClear?.atMs ?? clock.nowMs()),
        };
      }
      return undefined;
    },

    charge(calls) {
      const id = Math.floor(random() * Number.MAX_SAFE_INTEGER);
      const record = (cost: number, wasRefused?: boolean): void => {
        charges.set(id, {
          id,
          atMs: clock.nowMs(),
          calls: cost,
          wasRefused: wasRefused || undefined,
        });
        void sync();
      };
      record(calls);
      // Settling dates it again, since the service may count a request at any time until it ends.
      return record;
    },
  };
}
