import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { onForegroundChange } from '@/shared/platform/app-state';
import { locate, openLocationSettings } from '@/shared/platform/location';
import {
  nearMeAnswered,
  nearMeAsked,
  nearMeCleared,
  type NearMeState,
} from '@/shared/store/near-me-slice';
import { Chip } from './chip';

const LABELS: Record<NearMeState['status'], string> = {
  off: 'Near me',
  locating: 'Finding you…',
  found: 'Near me',
  refused: 'Location off – enable in Settings',
  unavailable: "Couldn't find you – try again",
};

export function NearMeChip(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.nearMe.status);
  const on = status === 'found' || status === 'locating';

  async function ask(): Promise<void> {
    dispatch(nearMeAsked());
    const outcome = await locate();
    dispatch(nearMeAnswered(outcome));
    // The user tapped the chip's own advice, and the phone will not ask them again.
    if (status === 'refused' && outcome.status === 'refused') openLocationSettings();
  }

  // The app may have been away for a drive, after which the old distances would mislead.
  const onReturn = useEffectEvent((inForeground: boolean) => {
    if (inForeground && status === 'found') void ask();
  });
  useEffect(() => onForegroundChange((inForeground) => onReturn(inForeground)), []);

  return (
    <Chip
      icon="locate"
      label={LABELS[status]}
      on={on}
      onPress={on ? () => dispatch(nearMeCleared()) : ask}
    />
  );
}
