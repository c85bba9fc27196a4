import { type ReactElement, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { onForegroundChange } from '@/shared/platform/app-state';
import { nearMeCleared, type NearMeState } from '@/shared/store/near-me-slice';
import { Chip } from './chip';
import { findMe, lookAgain } from './near-me-thunks';

const CHIPS: Record<NearMeState['status'], { label: string; on: boolean }> = {
  off: { label: 'Near me', on: false },
  locating: { label: 'Finding you…', on: true },
  found: { label: 'Near me', on: true },
  earlier: { label: 'Near where you were', on: true },
  refused: { label: 'Location off – enable in Settings', on: false },
  unavailable: { label: "Couldn't find you – try again", on: false },
};

export function NearMeChip(): ReactElement {
  const dispatch = useAppDispatch();
  const { label, on } = CHIPS[useAppSelector((state) => state.nearMe.status)];
  useEffect(
    () => onForegroundChange((inForeground) => void (inForeground && dispatch(lookAgain()))),
    [dispatch],
  );
  return (
    <Chip
      icon="locate"
      label={label}
      on={on}
      onPress={() => void (on ? dispatch(nearMeCleared()) : dispatch(findMe()))}
    />
  );
}
