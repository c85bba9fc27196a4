/** The hills that must be fetched before the head of a list can be trusted. None means that it can. */

import type { Hill } from '@/core/hills/hill';
import { BEST_SCORE } from '../ranking';
import { chooseScouts } from './scouts';
import type { Survey } from './survey';

/** The places that must be right to within `points`, and the rows that must be current. */
const HEAD = { places: 10, points: 1, rows: 15 };

/** A little over the merit of a gale. The order of hills that are no better is not worth a search. */
const HOPELESS_MERIT = 14;

/** These lead, since a flicker of signal may carry only the first request. */
const SCREENFUL = 6;

const NEAREST_COUNT = 50;

/** Until this many hills are checked, guesses are too rough to be worth following. */
const SCOUTS_FIRST = 50;
const OTHERS_A_SCOUT = 2;

/** `others`, with a scout before every few of them. */
function interleave(scouts: Hill[], others: Hill[]): Hill[] {
  const mixed = scouts.flatMap((scout, index) => [
    scout,
    ...others.slice(index * OTHERS_A_SCOUT, (index + 1) * OTHERS_A_SCOUT),
  ]);
  return mixed.concat(others.slice(scouts.length * OTHERS_A_SCOUT));
}

export function contendersByScore(result: readonly Hill[], survey: Survey): Hill[] {
  const due = survey.likeliestFirst(result.filter(survey.isDue));
  if (due.length === 0) return [];
  const merits = result.map(survey.currentMerit).filter((merit) => merit !== null);
  const lastPlace = merits.sort((a, b) => b - a)[HEAD.places - 1] ?? -Infinity;

  const { pick, dangerous } = survey.rank(result);
  const couldFall = pick.concat(dangerous).slice(0, HEAD.rows).filter(survey.isDue);
  const couldRise = due.filter(
    (hill) =>
      Math.min(BEST_SCORE, survey.bestCase(hill)) >
      Math.max(lastPlace + HEAD.points, HOPELESS_MERIT),
  );
  const scouts = chooseScouts(result, due, survey.isChecked);
  const firstScouts = scouts.splice(0, SCOUTS_FIRST - merits.length);
  const topRows = merits.length === 0 ? couldFall.slice(0, SCREENFUL) : [];
  return [...new Set(topRows.concat(firstScouts, interleave(scouts, couldFall.concat(couldRise))))];
}

/** The nearest hills, and then outwards as far as it takes to fill the head with ones good enough. */
export function contendersByDistance(
  outwards: readonly Hill[],
  minScore: number,
  survey: Survey,
): Hill[] {
  const nearest = outwards.slice(0, NEAREST_COUNT);
  if (minScore === 0) return nearest.filter(survey.isDue);

  const couldBeListed = outwards.filter((hill) => survey.bestCase(hill) >= minScore);
  const head = nearest.concat(couldBeListed.slice(0, NEAREST_COUNT)).filter(survey.isDue);
  const isShort = couldBeListed.length < HEAD.rows;
  const scouts = isShort
    ? chooseScouts(outwards, outwards.filter(survey.isDue), survey.isChecked)
    : [];
  return [...new Set(head.concat(scouts))];
}
