import { type FC, lazy, type ReactElement, Suspense } from 'react';
import { EmptyState } from '@/shared/ui/empty-state';
import { MapFrame } from './map-frame';
import type { HillMapProps, SurfaceProps } from './types';

const NotDownloaded: FC<SurfaceProps> = () => (
  <EmptyState
    icon="map"
    title="The map has not downloaded"
    text="Connect and reload the page to get it. The list shows the same hills."
  />
);

// MapLibre and the coastline stay out of the first download.
const LazySurface = lazy(() =>
  import('./maplibre-surface').then(
    ({ MapLibreSurface }) => ({ default: MapLibreSurface }),
    () => ({ default: NotDownloaded }),
  ),
);

function WebSurface(props: SurfaceProps): ReactElement {
  return (
    <Suspense fallback={<EmptyState icon="map" title="Loading the map…" />}>
      <LazySurface {...props} />
    </Suspense>
  );
}

export const HillMap: FC<HillMapProps> = (props) => <MapFrame {...props} surface={WebSurface} />;
