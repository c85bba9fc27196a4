import { isStale } from '@/core/forecast/freshness';
import { isPartialOn } from '@/core/forecast/hill-forecast';
import type { RankingBasis } from '@/core/forecast/ranking';
import type { Hill } from '@/core/hills/hill';
import { fetchedAtMsFor, fetchTimesMs } from '@/core/picks/fetch-times';
import { scoreMark } from '@/core/picks/score-look';
import { useClock } from '@/hooks/use-clock';
import type { MapPin } from './map/types';

function pinsOf(hills: readonly Hill[], basis: RankingBasis, staleTimes: string): MapPin[] {
  const { forecasts, dates, isOutOfDate } = basis;
  const staleTimesMs = new Set(staleTimes.split(',').map(Number));
  return hills.map((hill) => {
    const forecast = forecasts[hill.id];
    const { style, flag } = scoreMark(forecast, dates, isOutOfDate(hill.id));
    const isKnown = !!forecast && (style !== 'none' || flag !== null);
    return {
      hill,
      style,
      flag,
      isStale: isKnown && staleTimesMs.has(fetchedAtMsFor(forecast, dates)),
      isPartial: isKnown && dates.some((date) => isPartialOn(forecast, date)),
    };
  });
}

/** The clock is read as the list of stale batches, so a passing minute alone rebuilds no pin. */
export function usePins(hills: readonly Hill[], basis: RankingBasis): MapPin[] {
  const timesMs = fetchTimesMs(hills, basis.forecasts, basis.dates);
  const staleTimes = useClock((nowMs) => timesMs.filter((timeMs) => isStale(timeMs, nowMs)).join());
  return pinsOf(hills, basis, staleTimes);
}
