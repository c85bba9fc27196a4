import { dayAndMonth } from '@/core/calendar/date-names';
import { ukDateAt, ukTimeAt } from '@/core/calendar/uk-clock';
import type { CrashKind } from '@/core/telemetry/crash';
import type { UsageEvent } from '@/core/telemetry/events';
import type { UsageLog } from '@/core/telemetry/usage-log';
import { counted } from '@/core/units';

export const CRASH_KIND_NAMES: Record<CrashKind, string> = {
  uncaught: 'uncaught',
  rejection: 'in a background task',
  render: 'while drawing a screen',
};

const spaced = (name: string): string => name.replaceAll('_', ' ');

/** "Screen viewed" */
export const eventTitle = (name: string): string =>
  spaced(name).replace(/^./, (first) => first.toUpperCase());

/** "kind: route guide, outcome: opened" */
export const eventValues = ({ name, ...values }: UsageEvent): string =>
  Object.entries(values)
    .map(([field, value]) => spaced(`${field}: ${value}`))
    .join(', ');

/** "6 Jan 14:00", on the UK's clock like every other time in the app. */
export function hourLabel(hour: string): string {
  const timeMs = Date.parse(hour);
  return `${dayAndMonth(ukDateAt(timeMs))} ${ukTimeAt(timeMs)}`;
}

export const crashCount = ({ crashes }: UsageLog): number =>
  crashes.reduce((sum, { count }) => sum + count, 0);

/** "12 events in 2 visits, and 0 crashes" */
export function logSummary(log: UsageLog): string {
  const events = counted(log.events.length, 'event');
  const visits = counted(new Set(log.events.map(({ visit }) => visit)).size, 'visit');
  return `${events} in ${visits}, and ${counted(crashCount(log), 'crash', 'crashes')}`;
}
