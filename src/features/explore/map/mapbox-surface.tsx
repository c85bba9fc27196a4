import type { Camera as MapboxCamera, MapState } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import type { Mapbox } from '@/shared/platform/mapbox';
import { MAX_ZOOM, MIN_ZOOM } from './camera';
import { CIRCLES, discFeatures } from './pins';
import type { SurfaceProps } from './types';

const STYLE_PATIENCE_MS = 4000;
const SETTLE_MS = 150;
const EASE_MS = 300;
// Mapbox's terms want these in sight, and the selected hill's card covers the foot of the map.
const LOGO_POSITION = { top: 8, left: 8 };
const ATTRIBUTION_POSITION = { top: 8, left: 100 };

const PIN_STYLE = {
  circleColor: CIRCLES.colour,
  circleRadius: CIRCLES.radius,
  circleSortKey: CIRCLES.sortKey,
};

interface Props extends SurfaceProps {
  mapbox: Mapbox;
  /** Mapbox draws no layer until it has its style, so without one there would be no pins. */
  onNoStyle(): void;
}

export function MapboxSurface(props: Props): ReactElement {
  const { mapbox, camera, goal, discs, onSettle, onTap, onNoStyle } = props;
  const styleUrl = useColorScheme() === 'dark' ? mapbox.StyleURL.Dark : mapbox.StyleURL.Outdoors;
  const shape = useMemo(() => discFeatures(discs), [discs]);

  // A tile that fails is an error too, but by then the pins are drawn on the style's blank base.
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string>();
  const hasStyle = loadedStyleUrl === styleUrl;
  useEffect(() => {
    if (hasStyle) return;
    // On a weak signal the request neither ends nor fails.
    const timer = setTimeout(onNoStyle, STYLE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [hasStyle, onNoStyle]);

  const [start] = useState({ centerCoordinate: [camera.lon, camera.lat], zoomLevel: camera.zoom });
  const cameraRef = useRef<MapboxCamera>(null);
  useEffect(() => {
    if (!goal) return;
    cameraRef.current?.setCamera({
      centerCoordinate: [goal.lon, goal.lat],
      zoomLevel: goal.zoom,
      animationMode: 'easeTo',
      animationDuration: EASE_MS,
    });
  }, [goal]);

  // `onMapIdle` waits for tiles, which may never come.
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settleTimer.current), []);
  function onCameraChanged({ properties: { center, zoom } }: MapState): void {
    const [lon = 0, lat = 0] = center;
    clearTimeout(settleTimer.current);
    settleTimer.current = setTimeout(() => onSettle({ lat, lon, zoom }), SETTLE_MS);
  }

  return (
    <mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={styleUrl}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      onDidFinishLoadingStyle={() => setLoadedStyleUrl(styleUrl)}
      onMapLoadingError={() => hasStyle || onNoStyle()}
      onCameraChanged={onCameraChanged}
      onPress={({ geometry: { coordinates } }) => {
        const [lon = 0, lat = 0] = coordinates;
        onTap({ lat, lon });
      }}
    >
      <mapbox.Camera
        ref={cameraRef}
        defaultSettings={start}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <mapbox.ShapeSource id="hills" shape={shape}>
        <mapbox.CircleLayer id="hill-pins" style={PIN_STYLE} />
      </mapbox.ShapeSource>
    </mapbox.MapView>
  );
}
