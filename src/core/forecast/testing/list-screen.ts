/** Explore's list on the simulated phone: it ranks what is held, and wants the rows that it shows. */

import { nearestFirst } from '@/core/hills/distance';
import type { Hill } from '@/core/hills/hill';
import type { Forecasts } from '../hill-forecast';
import { outOfDateOn } from '../out-of-date/out-of-date';
import { rankHills, scoreFor, type Standing, standingOf, STANDINGS } from '../ranking';
import { type App, launch, type World } from './phone';

const ROWS_IN_VIEW = 7;

export interface Row {
  hill: Hill;
  score: number | null;
  standing: Standing;
  fetchedAtMs?: number;
}

export interface ListScreen extends App {
  rows(count: number): Row[];
}

export function openList(
  world: World,
  options: Parameters<typeof launch>[1] & { filtered: readonly Hill[] },
): ListScreen {
  // The loader's own record, as in the app, so that old scores are judged once for both.
  let forecasts: Forecasts = {};

  function rows(count: number): Row[] {
    const { dates, minScore, nearTo, filtered } = app.demand();
    const basis = { forecasts, dates, isOutOfDate: outOfDateOn(world.hills, forecasts, dates) };
    const listed = filtered.filter(({ id }) => (scoreFor(forecasts[id], dates) ?? 0) >= minScore);
    const ranking = rankHills(listed, basis);
    const inOrder = nearTo
      ? nearestFirst(listed, nearTo)
      : STANDINGS.flatMap((standing) => ranking[standing]);
    return inOrder.slice(0, count).map((hill) => ({
      hill,
      score: scoreFor(forecasts[hill.id], dates),
      standing: standingOf(hill, basis),
      fetchedAtMs: forecasts[hill.id]?.fetchedAtMs,
    }));
  }

  const wantRows = (): void => app.want({ visible: rows(ROWS_IN_VIEW).map(({ hill }) => hill) });
  const app = launch(world, {
    ...options,
    onForecasts(changed, all) {
      forecasts = all;
      options.onForecasts?.(changed, all);
      wantRows();
    },
  });
  wantRows();
  return Object.assign(app, { rows });
}
