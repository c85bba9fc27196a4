import { memo, type ReactElement } from 'react';
import { distanceKm } from '@/core/hills/distance';
import type { Hill, Position } from '@/core/hills/hill';
import { useChosenDates } from '@/hooks/use-chosen-day';
import { useOutlook } from '@/hooks/use-outlook';
import { HillRow } from '@/shared/ui/hill-row';

interface Props {
  hill: Hill;
  nearTo?: Position;
}

export const PickRow = memo(function PickRow({ hill, nearTo }: Props): ReactElement {
  const outlook = useOutlook(hill.id, useChosenDates());
  return <HillRow hill={hill} distanceKm={nearTo && distanceKm(nearTo, hill)} {...outlook} />;
});
