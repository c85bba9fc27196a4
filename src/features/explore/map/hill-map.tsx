import { type FC, type ReactElement, useCallback, useEffect, useState } from 'react';
import { loadMapbox, type Mapbox } from '@/shared/platform/mapbox';
import { MapFrame } from './map-frame';
import { MapboxSurface } from './mapbox-surface';
import { SvgSurface } from './svg-surface';
import type { HillMapProps, SurfaceProps } from './types';

/** Mapbox where it has a token and can get its style, and otherwise our own drawing. */
function PhoneSurface(props: SurfaceProps): ReactElement | null {
  const [mapbox, setMapbox] = useState<Mapbox | 'loading' | 'none'>(() =>
    loadMapbox() ? 'loading' : 'none',
  );
  const giveUp = useCallback(() => setMapbox('none'), []);
  useEffect(() => {
    loadMapbox()?.then(setMapbox, giveUp);
  }, [giveUp]);

  if (mapbox === 'loading') return null;
  if (mapbox === 'none') return <SvgSurface {...props} />;
  return <MapboxSurface {...props} mapbox={mapbox} onNoStyle={giveUp} />;
}

export const HillMap: FC<HillMapProps> = (props) => <MapFrame {...props} surface={PhoneSurface} />;

/** Fetches what the map will need. A phone has it all already. */
export const prepareMap = (): void => undefined;
