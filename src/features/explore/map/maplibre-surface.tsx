import { type GeoJSONSource, Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import { type FC, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTheme } from '@/shared/ui/appearance';
import type { Theme } from '@/shared/ui/theme';
import { MAX_ZOOM, MIN_ZOOM } from './camera';
import { Credit } from './credit';
import { placeLabels } from './labels';
import { labelFeatures, styleFor } from './maplibre-style';
import { discFeatures } from './pins';
import { SvgSurface } from './svg-surface';
import type { SurfaceProps } from './types';

const EASE_MS = 300;
// All that we need of MapLibre's style sheet, which Expo would put in the first download.
const CONTAINER = { position: 'absolute', inset: 0, touchAction: 'none', cursor: 'grab' } as const;

setWorkerUrl('/maplibre-gl-worker.mjs');

const WebGlSurface: FC<SurfaceProps & { theme: Theme; onNoWebGl(): void }> = (props) => {
  const { size, camera, goal, hills, discs, theme } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    const { camera, theme, onNoWebGl } = latest();
    let created: MapLibre;
    try {
      created = new MapLibre({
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
    created.on('moveend', () => {
      const { lat, lng } = created.getCenter();
      latest().onSettle({ lat, lon: lng, zoom: created.getZoom() });
    });
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (goal) map?.easeTo({ center: [goal.lon, goal.lat], zoom: goal.zoom, duration: EASE_MS });
  }, [map, goal]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>('pins')?.setData(discFeatures(discs));
  }, [map, discs]);

  useEffect(() => {
    const labels = placeLabels(hills, camera, size);
    map?.getSource<GeoJSONSource>('labels')?.setData(labelFeatures(labels, theme));
  }, [map, hills, camera, size, theme]);

  return (
    <>
      <div ref={container} style={CONTAINER} />
      <Credit />
    </>
  );
};

export const MapLibreSurface: FC<SurfaceProps> = (props) => {
  const theme = useTheme();
  const [hasWebGl, setHasWebGl] = useState(true);
  if (!hasWebGl) return <SvgSurface {...props} note="A simpler map: this browser has no WebGL" />;
  // The colours are part of the style, so light and dark are each a map of their own.
  return (
    <WebGlSurface
      key={theme.map.land}
      {...props}
      theme={theme}
      onNoWebGl={() => setHasWebGl(false)}
    />
  );
};
