import { type ReactElement, useEffect, useState } from 'react';
import { useTheme } from '@/shared/ui/appearance';
import { type MapLibre, MapLibreSurface } from './maplibre-surface';
import { traceCoast } from './svg-picture';
import { SvgSurface } from './svg-surface';
import type { SurfaceProps } from './types';

// This script is fetched ahead, so the first tap on Map finds the coast ready.
traceCoast();

const loadMapLibre = (): Promise<MapLibre> => import('maplibre-gl');

/**
 * MapLibre can take seconds to download and start. Our own drawing shows the pins meanwhile, and
 * stays if MapLibre never comes.
 */
export function WebSurface(props: SurfaceProps): ReactElement {
  const theme = useTheme();
  const [maplibre, setMapLibre] = useState<MapLibre>();
  const [lack, setLack] = useState<string>();
  const [isDrawn, setDrawn] = useState(false);
  // Taking the drawing from under a finger would lose its drag.
  const [isTouched, setTouched] = useState(false);
  const isInFront = isDrawn && !isTouched && !lack;

  useEffect(() => {
    loadMapLibre().then(setMapLibre, () => setLack('the full one has not downloaded'));
  }, []);

  return (
    <>
      {maplibre && !lack && (
        // The colours are part of the style, so light and dark are each a map of their own.
        <MapLibreSurface
          key={theme.map.land}
          {...props}
          {...{ maplibre, theme, isInFront }}
          onDrawn={() => setDrawn(true)}
          onNoWebGl={() => setLack('this browser has no WebGL')}
        />
      )}
      {!isInFront && (
        <div
          style={{ position: 'absolute', inset: 0, background: theme.map.sea }}
          onPointerDown={() => setTouched(true)}
          onPointerUp={() => setTouched(false)}
          onPointerCancel={() => setTouched(false)}
        >
          <SvgSurface {...props} note={lack && `A simpler map: ${lack}`} />
        </div>
      )}
    </>
  );
}
