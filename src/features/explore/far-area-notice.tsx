import type { ReactElement } from 'react';
import { HILLS } from '@/core/hills/catalogue';
import { distanceKm } from '@/core/hills/distance';
import type { Hill, Position } from '@/core/hills/hill';
import { formatKm } from '@/core/units';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { areaChosen } from '@/shared/store/view-slice';
import { Notice } from '@/shared/ui/notice';

/** About an hour's drive. A list that starts further off than this does not look like Near me. */
const FAR_KM = 40;

interface Props {
  /** Of the hills that pass the filters. */
  nearest?: Hill;
  nearTo?: Position;
}

export function FarAreaNotice({ nearest, nearTo }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const area = useAppSelector((state) => state.view.area);
  if (!nearTo || !nearest || area === null) return null;
  const km = distanceKm(nearTo, nearest);
  if (km < FAR_KM) return null;
  const hidesNearer = HILLS.some((hill) => hill.area !== area && distanceKm(nearTo, hill) < km);
  if (!hidesNearer) return null;
  return (
    <Notice
      pinned
      text={`The area filter hides nearer hills. These start ${formatKm(km)} away.`}
      action={{ label: 'All areas', onPress: () => dispatch(areaChosen(null)) }}
    />
  );
}
