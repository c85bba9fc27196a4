import { weekdayName } from '@/core/calendar/date-names';
import type { UkDate } from '@/core/calendar/uk-clock';
import { isStale } from '@/core/forecast/freshness';
import { fetchedAtMsOn, type HillForecast, isPartialOn } from '@/core/forecast/hill-forecast';
import { NO_SCORE, type ScoreLook, scoreLook } from './score-look';

export interface DayLook extends Pick<ScoreLook, 'style' | 'flag' | 'spoken'> {
  date: UkDate;
  text: string;
  /** Drawn hollow, as a stale pin is. */
  isHollow: boolean;
}

export const staleDays = (
  forecast: HillForecast | undefined,
  dates: readonly UkDate[],
  nowMs: number,
): UkDate[] =>
  forecast ? dates.filter((date) => isStale(fetchedAtMsOn(forecast, date), nowMs)) : [];

/** Seven small scores have no room for caveats, so only a whole, recent day is solid in its band's colour. */
export function weekLook(
  forecast: HillForecast | undefined,
  week: readonly UkDate[],
  old: { stale: readonly UkDate[]; outOfDate: readonly UkDate[] },
): DayLook[] {
  return week.map((date) => {
    const { score, style, flag, spoken } = scoreLook(
      forecast,
      [date],
      old.outOfDate.includes(date),
    );
    const isPartial = !!forecast && score !== null && isPartialOn(forecast, date);
    const isStaleDay = score !== null && old.stale.includes(date);
    const notes = [flag === 'caution' && 'caution', isPartial && 'partial', isStaleDay && 'stale'];
    return {
      date,
      text: `${score ?? NO_SCORE}${isPartial ? '?' : ''}`,
      style: isPartial && style !== 'danger' && style !== 'outOfDate' ? 'none' : style,
      flag,
      isHollow: isStaleDay && style !== 'danger' && style !== 'outOfDate',
      spoken: [`${weekdayName(date)} ${spoken}`, ...notes.filter(Boolean)].join(', '),
    };
  });
}
