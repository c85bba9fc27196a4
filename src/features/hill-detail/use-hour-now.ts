import { HOUR_MS, type UkDate, ukDateAt, ukHourMs } from '@/core/calendar/uk-clock';
import { useClock } from '@/hooks/use-clock';

/** As a fraction, counted from noon since the clocks may have changed since midnight. */
export const hourOn = (date: UkDate, timeMs: number): number =>
  12 + (timeMs - ukHourMs(date, 12)) / HOUR_MS;

/** Infinite before or after `date`, so that only today's screen redraws each minute. */
export const useHourNow = (date: UkDate): number =>
  useClock((nowMs) => {
    const today = ukDateAt(nowMs);
    if (today === date) return hourOn(date, nowMs);
    return today > date ? Infinity : -Infinity;
  });
