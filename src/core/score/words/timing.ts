/** When something happens, in a forecaster's words. */

import { hourName } from '@/core/calendar/date-names';
import { WINDOW } from '../rules/limits';

/** "09:00 to 17:00" */
export const WINDOW_NAME = `${hourName(WINDOW.firstHour)} to ${hourName(WINDOW.lastHour)}`;

export const MIDDAY = 12;
const WINDOW_HOURS = WINDOW.lastHour - WINDOW.firstHour + 1;
const MOST_HOURS = 7;

/** The hours in which something holds: all inside the scored hours, or all outside them. */
export interface Spell {
  /** The model's own stamps, ascending. */
  hours: readonly number[];
  /** Rain and snow are stamped with the end of the hour in which they fall. */
  isFall?: boolean;
  /** A fall that is still going on at its last stamp. */
  runsOn?: boolean;
  /** Some hours are unknown, so nothing may be said to start or stop. */
  hasGaps?: boolean;
  /** The same weather again, before or after the scored hours. */
  outside?: Spell;
  /** The sentence has given the start already. */
  isStartSaid?: boolean;
  /** Replaces " until" for a spell that opens the day and then ends, as in ", clearing by". */
  ending?: string;
}

export const startHour = ({ hours, isFall }: Spell): number => (hours[0] ?? NaN) - (isFall ? 1 : 0);

/** The first time without it. */
const endHour = ({ hours, isFall, runsOn }: Spell): number =>
  (hours.at(-1) ?? NaN) + (isFall && !runsOn ? 0 : 1);

export const timeName = (hour: number): string => (hour === MIDDAY ? 'midday' : hourName(hour));

const startName = (spell: Spell): string => hourName(startHour(spell));
const endName = (spell: Spell): string => hourName(endHour(spell));

function toTheEnd(spell: Spell): string {
  const start = startHour(spell);
  if (start <= WINDOW.firstHour) return ' all day';
  if (spell.isStartSaid) return '';
  if (start === WINDOW.lastHour) return ` by ${startName(spell)}`;
  return start === MIDDAY + 1 && !spell.isFall ? ' after midday' : ` from ${timeName(start)}`;
}

function unbroken(spell: Spell): string {
  const { hours, isFall, isStartSaid, ending = ' until' } = spell;
  if (hours.at(-1) === WINDOW.lastHour) return toTheEnd(spell);
  if (hours.length >= MOST_HOURS) return ' most of the day';
  if (isStartSaid) return ` until ${endName(spell)}`;
  if (hours[0] === WINDOW.firstHour) {
    return endHour(spell) === MIDDAY ? ' in the morning' : `${ending} ${endName(spell)}`;
  }
  const isMoment = hours.length === 1 && !isFall;
  return isMoment
    ? ` around ${startName(spell)}`
    : ` from ${startName(spell)} to ${endName(spell)}`;
}

function broken(spell: Spell): string {
  if (spell.hours.length >= MOST_HOURS) return ' most of the day';
  if (endHour(spell) <= MIDDAY + 1) return ` at times until ${endName(spell)}`;
  const startsLate = startHour(spell) > WINDOW.firstHour + 1 && !spell.isStartSaid;
  return startsLate ? ` at times from ${startName(spell)}` : ' at times';
}

/** For the hours before and after the window: "until 08:00" and "by 19:00", where there are any. */
export function timingOutside(spell: Spell): { early?: string; late?: string } {
  const early = { ...spell, hours: spell.hours.filter((hour) => hour < WINDOW.firstHour) };
  const late = { ...spell, hours: spell.hours.filter((hour) => hour > WINDOW.lastHour) };
  const isMoment = early.hours.length === 1 && !spell.isFall;
  return {
    ...(early.hours.length > 0 && {
      early: isMoment ? `at ${startName(early)}` : `until ${endName(early)}`,
    }),
    ...(late.hours.length > 0 && { late: `${spell.isFall ? 'from' : 'by'} ${startName(late)}` }),
  };
}

function withEitherEnd(scored: string, { outside }: Spell): string {
  if (!outside) return scored;
  const { early, late } = timingOutside(outside);
  if (early && late) return ' on and off all day';
  return early ? ` ${early} and again${scored}` : `${scored} and again ${late}`;
}

/** It starts with its own space or comma, and is empty when there are no hours. */
export function timing(spell: Spell): string {
  const { hours, hasGaps } = spell;
  const [first] = hours;
  if (first === undefined) return '';
  if (hasGaps && hours.length < WINDOW_HOURS) {
    return ` ${first <= WINDOW.firstHour ? 'from' : 'by'} ${startName(spell)}`;
  }
  const { early, late } = timingOutside(spell);
  if (early ?? late) return early && late ? ` ${early} and again ${late}` : ` ${early ?? late}`;
  const isUnbroken = hours.at(-1) === first + hours.length - 1;
  return withEitherEnd(isUnbroken ? unbroken(spell) : broken(spell), spell);
}
