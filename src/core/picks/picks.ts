import type { ChosenDates } from '@/core/calendar/day-choice';
import type { HillForecast } from '@/core/forecast/hill-forecast';
import { rankByScore, scoreFor } from '@/core/forecast/ranking';
import { distanceKm } from '@/core/hills/distance';
import type { Hill, HillId, Position } from '@/core/hills/hill';

interface PickRules {
  dates: ChosenDates;
  minScore: number;
  /** When given, the nearest hills come first, whatever their score. */
  nearTo?: Position;
}

export function nearestFirst(hills: readonly Hill[], position: Position): Hill[] {
  return hills
    .map((hill) => ({ hill, km: distanceKm(position, hill) }))
    .sort((a, b) => a.km - b.km)
    .map(({ hill }) => hill);
}

/** The hills to list, in order. One with no score meets no minimum but zero. */
export function pickHills(
  hills: readonly Hill[],
  forecasts: Readonly<Record<HillId, HillForecast>>,
  { dates, minScore, nearTo }: PickRules,
): Hill[] {
  const scoreOf = (hill: Hill): number | null => scoreFor(forecasts[hill.id], dates);
  const goodEnough =
    minScore > 0 ? hills.filter((hill) => (scoreOf(hill) ?? 0) >= minScore) : hills;
  return nearTo ? nearestFirst(goodEnough, nearTo) : rankByScore(goodEnough, scoreOf);
}
