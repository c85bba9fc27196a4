/** The log as a value: what it holds, how it grows, and what bounds it. */

import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/calendar/uk-clock';
import { listOfValid } from '@/core/parsing';
import { type Crash, crashSchema } from './crash';
import { isLoggedEvent, type UsageEvent } from './events';
import type { Consent } from './telemetry';

export const LOG_BOUNDS = { events: 500, crashes: 20, days: 30 } as const;
export const NEW_VISIT_AFTER_MS = 30 * MINUTE_MS;

/** In UTC, as 2027-01-06T14:00Z. Hours in this form sort as text. */
const hourSchema = z.iso.datetime({ precision: z.TimePrecision.Minute });
const hourOf = (timeMs: number): string => `${new Date(timeMs).toISOString().slice(0, 13)}:00Z`;

const loggedEventSchema = z.object({
  seq: z.int().positive(),
  visit: z.int().positive(),
  hour: hourSchema,
  event: z.custom<UsageEvent>(isLoggedEvent),
});
export type LoggedEvent = z.infer<typeof loggedEventSchema>;

const loggedCrashSchema = crashSchema.extend({ hour: hourSchema, count: z.int().positive() });
export type LoggedCrash = z.infer<typeof loggedCrashSchema>;

export const usageLogSchema = z.object({
  installId: z.string(),
  /** The minute of the newest event, so that the next launch can tell whether it is a new visit. */
  lastUsedMs: z.number().catch(0),
  /** Oldest first. */
  events: listOfValid(loggedEventSchema).catch([]),
  crashes: listOfValid(loggedCrashSchema).catch([]),
});
export type UsageLog = z.infer<typeof usageLogSchema>;

export const EMPTY_LOG: UsageLog = { installId: '', lastUsedMs: 0, events: [], crashes: [] };

export const isEmpty = ({ events, crashes }: UsageLog): boolean =>
  events.length + crashes.length === 0;

export interface Timed<T> {
  what: T;
  atMs: number;
}

const isArrival = (event: UsageEvent): boolean =>
  event.name === 'app_launched' || (event.name === 'app_switched' && event.inForeground);

export function withEvents(log: UsageLog, added: readonly Timed<UsageEvent>[]): UsageLog {
  const events = [...log.events];
  let { lastUsedMs } = log;
  for (const { what: event, atMs } of added) {
    const minuteMs = atMs - (atMs % MINUTE_MS);
    // The clock may have been set back.
    const wasAway = isArrival(event) && Math.abs(minuteMs - lastUsedMs) >= NEW_VISIT_AFTER_MS;
    const last = events.at(-1);
    const visit = last ? last.visit + Number(wasAway) : 1;
    events.push({ seq: (last?.seq ?? 0) + 1, visit, hour: hourOf(atMs), event });
    lastUsedMs = minuteMs;
  }
  return { ...log, events, lastUsedMs };
}

const signature = ({ kind, errorClass, frames, appVersion }: Crash): string =>
  [kind, errorClass, appVersion, ...frames].join();

/** A repeat is counted, so that one fault in a loop cannot push out the others. */
export function withCrash(log: UsageLog, { what: crash, atMs }: Timed<Crash>): UsageLog {
  const earlier = log.crashes.find((logged) => signature(logged) === signature(crash));
  const latest = { ...crash, hour: hourOf(atMs), count: (earlier?.count ?? 0) + 1 };
  return { ...log, crashes: [...log.crashes.filter((logged) => logged !== earlier), latest] };
}

function recent<T extends { hour: string }>(records: T[], limit: number, nowMs: number): T[] {
  const thisHour = hourOf(nowMs);
  const oldestHour = hourOf(nowMs - LOG_BOUNDS.days * DAY_MS + HOUR_MS);
  return (
    records
      .filter(({ hour }) => hour >= oldestHour)
      .slice(-limit)
      // Once the clock is set back, a record from the future would otherwise outstay the limit.
      .map((record) => (record.hour > thisHour ? { ...record, hour: thisHour } : record))
  );
}

/** What was logged under another identifier is never carried over. */
export const ownedBy = (log: UsageLog, { installId }: Consent): UsageLog =>
  log.installId === installId ? log : { ...EMPTY_LOG, installId };

/** False if it holds anything that the user has reset or switched off. */
export const isPermitted = (log: UsageLog, consent: Consent): boolean =>
  (isEmpty(log) || log.installId === consent.installId) &&
  (consent.usageData || log.events.length === 0) &&
  (consent.crashReports || log.crashes.length === 0);

/** What the limits and the user's switches allow to be kept. */
export function trimmed(log: UsageLog, consent: Consent, nowMs: number): UsageLog {
  const events = consent.usageData ? recent(log.events, LOG_BOUNDS.events, nowMs) : [];
  const crashes = consent.crashReports ? recent(log.crashes, LOG_BOUNDS.crashes, nowMs) : [];
  return { ...log, lastUsedMs: events.length > 0 ? log.lastUsedMs : 0, events, crashes };
}

export const exportLog = (installId: string, { events, crashes }: UsageLog): string =>
  JSON.stringify({ installId, events, crashes }, null, 2);
