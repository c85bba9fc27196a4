import { weekdayName } from '@/core/calendar/date-names';
import type { UkDate } from '@/core/calendar/uk-clock';
import type { HillForecast } from '@/core/forecast/hill-forecast';
import type { Hill } from '@/core/hills/hill';

export interface ShownDay {
  hill: Hill;
  forecast: HillForecast | undefined;
  date: UkDate;
  /** One of a weekend's two days, so its headings say which. */
  named: boolean;
}

export const titled = (title: string, { date, named }: ShownDay): string =>
  named ? `${weekdayName(date)}: ${title}` : title;
