import { useCallback, useState } from 'react';
import type { Hill } from '@/core/hills/hill';
import {
  type Camera,
  cameraFitting,
  contains,
  type Extent,
  extentOf,
  nearestWithin,
  type Size,
} from './camera';

interface Aim {
  camera: Camera;
  goal: Camera | null;
}

interface CameraControl extends Aim {
  moveTo(camera: Camera): void;
  onSettle(camera: Camera): void;
}

const UK: Extent = { north: 61, south: 50, east: 1.5, west: -8.6 };
const UK_WATERS: Extent = { north: 61.5, south: 49.5, east: 2.5, west: -9.5 };

const toward = (camera: Camera): Aim => ({ camera, goal: camera });

/** Fits `hills` when they change, and otherwise leaves the map where the user puts it. */
export function useCamera(hills: readonly Hill[], size: Size): CameraControl {
  const fit = (): Camera => cameraFitting(hills.length > 0 ? extentOf(hills) : UK, size);
  const [aim, setAim] = useState<Aim>(() => ({ camera: fit(), goal: null }));
  const [fitted, setFitted] = useState(hills);
  if (fitted !== hills) {
    setFitted(hills);
    if (hills.length > 0) setAim(toward(fit()));
  }

  const moveTo = useCallback((camera: Camera) => setAim(toward(camera)), []);
  // A map flung out to sea has nothing on it to steer home by, so it springs back.
  const onSettle = useCallback((camera: Camera) => {
    setAim(
      contains(UK_WATERS, camera) ? { camera, goal: null } : toward(nearestWithin(UK, camera)),
    );
  }, []);
  return { ...aim, moveTo, onSettle };
}
