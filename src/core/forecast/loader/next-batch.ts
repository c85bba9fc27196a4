/** Fills one request from the queues, as far as the quota allows each of them. */

import type { Hill } from '@/core/hills/hill';
import type { Queue } from './fetch-order';
import type { ForecastProblem } from './problem';
import type { Priority, Quota } from './quota';

/** A long queue waits until the quota has room for this many, so as not to go out in dribs. */
const FEWEST_WORTH_SENDING = 10;

export interface Batch {
  /** That of its first hill. */
  priority: Priority;
  hills: Hill[];
}

interface Choice {
  batch?: Batch;
  /** Our own ledger is holding back hills that the user is waiting for. */
  heldBack?: ForecastProblem;
  /** When a queue that has no room will have some. */
  roomAtMs: number;
}

export function nextBatch(
  queues: Iterable<Queue>,
  quota: Quota,
  { mostHills, callsPerHill }: { mostHills: number; callsPerHill: number },
): Choice {
  const choice: Choice = { roomAtMs: Infinity };
  const chosen = new Set<Hill>();

  for (const { priority, length, inOrder } of queues) {
    if (chosen.size > 0 && priority === 'spare') break;
    const fewest = Math.min(length, FEWEST_WORTH_SENDING, mostHills);
    const shortfall = quota.shortfall(priority, fewest * callsPerHill);
    if (shortfall) {
      const { window, untilMs } = shortfall;
      choice.roomAtMs = untilMs;
      // Waiting out the minute is the normal pace of things.
      if (window !== 'minute' && priority !== 'spare') {
        choice.heldBack = { kind: 'limit', window, retryAtMs: untilMs };
      }
      // Each later queue has a share no larger.
      break;
    }

    // Rows in view do not go alone: in changed weather each would sink, and the next old one rise.
    const affordable = Math.max(fewest, Math.floor(quota.callsLeft(priority) / callsPerHill));
    const room = Math.min(affordable, mostHills);
    for (const hill of inOrder()) if (chosen.size < room) chosen.add(hill);
    choice.batch = { priority: choice.batch?.priority ?? priority, hills: [...chosen] };
    if (priority === 'open' || chosen.size >= room) break;
  }
  return choice;
}
