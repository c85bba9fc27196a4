import { memo, type ReactElement } from 'react';
import type { ChosenDates } from '@/core/calendar/day-choice';
import { distanceKm } from '@/core/hills/distance';
import type { Hill, Position } from '@/core/hills/hill';
import { useBriefing } from '@/hooks/use-briefing';
import { HillRow } from '@/shared/ui/hill-row';
import type { HillRowLayout } from '@/shared/ui/hill-row-layout';

interface Props {
  hill: Hill;
  dates: ChosenDates;
  layout: HillRowLayout;
  nearTo?: Position;
}

export const PickRow = memo(function PickRow({ hill, dates, layout, nearTo }: Props): ReactElement {
  const briefing = useBriefing(hill.id, dates);
  const km = nearTo && distanceKm(nearTo, hill);
  return <HillRow hill={hill} layout={layout} distanceKm={km} {...briefing} />;
});
