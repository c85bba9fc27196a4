import { memo, type ReactElement, useMemo } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { useTheme } from '@/shared/ui/appearance';
import { FONTS } from '@/shared/ui/theme';
import { type Camera, contains, extentInView, projector, type Size } from './camera';
import coastline from './coastline.generated.json';
import { LABEL_FONT_SIZE, LABEL_HALO, placeLabels } from './labels';
import { discRadius } from './pins';
import type { SurfaceProps } from './types';

/** The coast is projected once, as seen from here, and then only moved and scaled. */
const COAST_CAMERA: Camera = { lat: 55, lon: -4, zoom: 9 };
let coastPath: string | undefined;

export function traceCoast(): string {
  const project = projector(COAST_CAMERA);
  const traceRing = (ring: number[][]): string[] =>
    ring.map(([lon = 0, lat = 0]) => {
      const { x, y } = project({ lat, lon });
      return `${Math.round(x)} ${Math.round(y)}`;
    });
  coastPath ??= coastline.flatMap((rings) => rings.map((ring) => `M${traceRing(ring)}Z`)).join('');
  return coastPath;
}

const Coast = memo(function Coast({ camera }: { camera: Camera }): ReactElement {
  const { land, coast } = useTheme().map;
  const { x, y } = projector(camera)(COAST_CAMERA);
  const scale = 2 ** (camera.zoom - COAST_CAMERA.zoom);
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d={traceCoast()} fill={land} stroke={coast} strokeWidth={0.75 / scale} />
    </G>
  );
});

const Labels = memo(function Labels({
  hills,
  camera,
  size,
}: Pick<SurfaceProps, 'hills' | 'camera' | 'size'>): ReactElement[] {
  const theme = useTheme();
  const project = projector(camera);
  return placeLabels(hills, camera, size).map(({ text, tone, drop, ...position }, index) => {
    const { x, y } = project(position);
    const shared = {
      x,
      y: y + drop + LABEL_FONT_SIZE / 3,
      textAnchor: 'middle',
      fontFamily: FONTS.semibold,
      fontSize: LABEL_FONT_SIZE,
    } as const;
    return (
      <G key={index}>
        <Text
          {...shared}
          stroke={theme.map.land}
          strokeWidth={2 * LABEL_HALO}
          strokeLinejoin="round"
        >
          {text}
        </Text>
        <Text {...shared} fill={theme[tone]}>
          {text}
        </Text>
      </G>
    );
  });
});

interface Props extends Pick<SurfaceProps, 'camera' | 'size' | 'hills' | 'discs'> {
  /** Larger than the map, so that a drag uncovers ground that is already drawn. */
  canvas: Size;
}

/** A still picture of the map, as seen from `camera`. */
export function SvgPicture({ camera, size, canvas, hills, discs }: Props): ReactElement {
  // A line of no length with round caps is a disc, and far shorter to write than two arcs.
  const dots = useMemo(() => {
    const extent = extentInView(camera, canvas);
    const project = projector(camera);
    return new Map(
      hills
        .filter((hill) => contains(extent, hill))
        .map((hill) => {
          const { x, y } = project(hill);
          return [hill, `M${x.toFixed(1)} ${y.toFixed(1)}h.01`];
        }),
    );
  }, [hills, camera, canvas]);

  const { width, height } = canvas;
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Coast camera={camera} />
      {discs.map((disc, level) => (
        <Path
          key={level}
          testID="map-discs"
          d={disc.hills.map((hill) => dots.get(hill)).join('')}
          fill="none"
          stroke={disc.colour}
          strokeWidth={2 * discRadius(camera.zoom, disc)}
          strokeLinecap="round"
        />
      ))}
      <Labels hills={hills} camera={camera} size={size} />
    </Svg>
  );
}
