import { useMemo } from 'react';
import type { ChosenDates } from '@/core/calendar/day-choice';
import type { RankingBasis } from '@/core/forecast/ranking';
import { HILLS } from '@/core/hills/catalogue';
import { nearestFirst } from '@/core/hills/distance';
import type { Hill, Position } from '@/core/hills/hill';
import { scoringAtLeast } from '@/core/picks/picks';
import { useChosenDates } from '@/hooks/use-chosen-day';
import { useOutOfDate } from '@/hooks/use-out-of-date';
import { useAppSelector } from '@/hooks/use-store';
import { positionOf } from '@/shared/store/near-me-slice';
import { filteredHills, heightFilterOf } from '@/shared/store/view-slice';

export interface Picks {
  dates: ChosenDates;
  basis: RankingBasis;
  nearTo?: Position;
  /** The hills that pass every filter but the minimum score. Near a position, the nearest lead. */
  candidates: readonly Hill[];
  /** Those that pass that too, in the same order. */
  hills: readonly Hill[];
  /** Changes when the user asks for something else, and not when forecasts or a position arrive. */
  question: string;
}

/** The hills for the shared day and filters. */
export function usePicks(): Picks {
  const dates = useChosenDates();
  const { classifications, area, hideTechnical, minScore } = useAppSelector((state) => state.view);
  const height = useAppSelector((state) => heightFilterOf(state.view));
  const forecasts = useAppSelector((state) => state.forecasts.byHillId);
  const nearTo = useAppSelector((state) => positionOf(state.nearMe));
  const isOutOfDate = useOutOfDate(dates);

  const filtered = useAppSelector((state) => filteredHills(state.view, HILLS));
  // A new array makes the map start again, and a batch must not.
  const candidates = useMemo(
    () => (nearTo ? nearestFirst(filtered, nearTo) : filtered),
    [filtered, nearTo],
  );

  const basis = { forecasts, dates, isOutOfDate };
  return {
    dates,
    basis,
    nearTo,
    candidates,
    hills: scoringAtLeast(minScore, candidates, basis),
    question: JSON.stringify([
      dates,
      classifications,
      area,
      height,
      hideTechnical,
      minScore,
      !nearTo,
    ]),
  };
}
