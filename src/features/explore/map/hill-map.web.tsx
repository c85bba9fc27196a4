import { type FC, useEffect, useState } from 'react';
import { EmptyState } from '@/shared/ui/empty-state';
import type * as Phone from './hill-map';
import { MapFrame } from './map-frame';
import type { SurfaceProps } from './types';

type Surface = FC<SurfaceProps>;

const Loading: Surface = () => <EmptyState icon="map" title="Loading the map…" />;

const NotDownloaded: Surface = () => (
  <EmptyState
    icon="map"
    title="The map has not downloaded"
    text="Connect and reload the page to get it. The list shows the same hills."
  />
);

/** The coastline stays out of the first download. */
const loadSurface = (): Promise<{ WebSurface: Surface }> =>
  import('./web-surface').catch(() => ({ WebSurface: NotDownloaded }));

export const prepareMap: typeof Phone.prepareMap = () => void loadSurface();

// Not React.lazy, whose fallback stays up for 300 ms even when the script is to hand.
export const HillMap: typeof Phone.HillMap = (props) => {
  const [{ WebSurface }, setLoaded] = useState({ WebSurface: Loading });
  useEffect(() => void loadSurface().then(setLoaded), []);
  return <MapFrame {...props} surface={WebSurface} />;
};
