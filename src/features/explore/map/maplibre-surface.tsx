import type * as Library from 'maplibre-gl';
import { type FC, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Theme } from '@/shared/ui/theme';
import { MAX_ZOOM, MIN_ZOOM } from './camera';
import { Credit } from './credit';
import { placeLabels } from './labels';
import { labelFeatures, styleFor } from './maplibre-style';
import { discFeatures } from './pins';
import type { SurfaceProps } from './types';

const EASE_MS = 300;
// All that we need of MapLibre's style sheet, which Expo would put in the first download.
const CONTAINER = { position: 'absolute', inset: 0, touchAction: 'none', cursor: 'grab' } as const;

export type MapLibre = typeof Library;

interface Props extends SurfaceProps {
  maplibre: MapLibre;
  theme: Theme;
  /** Until then another surface covers this one, and moves the camera. */
  isInFront: boolean;
  onDrawn(): void;
  onNoWebGl(): void;
}

export const MapLibreSurface: FC<Props> = (props) => {
  const { size, camera, goal, hills, discs, theme, isInFront } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Library.Map>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    const { maplibre, camera, theme, onDrawn, onNoWebGl } = latest();
    maplibre.setWorkerUrl('/maplibre-gl-worker.mjs');
    let created: Library.Map;
    try {
      created = new maplibre.Map({
        container: container.current,
        style: styleFor(theme),
        center: [camera.lon, camera.lat],
        zoom: camera.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
      });
    } catch {
      return onNoWebGl();
    }
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.on('style.load', () => setMap(created));
    created.on('click', ({ lngLat: { lat, lng } }) => latest().onTap({ lat, lon: lng }));
    created.on('load', onDrawn);
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (goal) map?.easeTo({ center: [goal.lon, goal.lat], zoom: goal.zoom, duration: EASE_MS });
  }, [map, goal]);

  useEffect(() => {
    if (!map || !isInFront) return;
    const { lat, lon, zoom } = latest().camera;
    map.jumpTo({ center: [lon, lat], zoom });
    return map.on('moveend', () => {
      const { lat, lng } = map.getCenter();
      latest().onSettle({ lat, lon: lng, zoom: map.getZoom() });
    }).unsubscribe;
  }, [map, isInFront]);

  useEffect(() => {
    map?.getSource<Library.GeoJSONSource>('pins')?.setData(discFeatures(discs));
  }, [map, discs]);

  useEffect(() => {
    const labels = placeLabels(hills, camera, size);
    map?.getSource<Library.GeoJSONSource>('labels')?.setData(labelFeatures(labels, theme));
  }, [map, hills, camera, size, theme]);

  return (
    <>
      <div ref={container} style={CONTAINER} inert={!isInFront} />
      {isInFront && <Credit />}
    </>
  );
};
