import { curveCatmullRomClosed, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './appearance';
import { Path, Svg } from './plain/plain-svg';

const WIDTH = 420;
const HEIGHT = 260;
const TOP = { x: 330, y: 26 };
const POINTS_PER_RING = 18;
const INDEX_CONTOUR_EVERY = 5;

/** Rings round an imaginary top, pushed in and out to make spurs and corries. */
const RINGS = Array.from({ length: 11 }, (_, ring) =>
  line().digits(1).curve(curveCatmullRomClosed)(
    Array.from({ length: POINTS_PER_RING }, (_, point): [number, number] => {
      const angle = (point / POINTS_PER_RING) * 2 * Math.PI;
      const relief =
        1 + 0.2 * Math.sin(3 * angle + ring / 7) + 0.09 * Math.cos(5 * angle - ring / 4);
      const radius = (9 + ring * 11) * relief;
      return [TOP.x + 1.5 * radius * Math.cos(angle), TOP.y + radius * Math.sin(angle)];
    }),
  ),
);

/** One path for each weight of line, since every screen draws them as it opens. */
const INDEX_RINGS = RINGS.filter((_, ring) => ring % INDEX_CONTOUR_EVERY === 0).join('');
const OTHER_RINGS = RINGS.filter((_, ring) => ring % INDEX_CONTOUR_EVERY !== 0).join('');

/** Faint contour lines behind the top right corner of its parent. */
export function Contours(): ReactElement {
  const { contour } = useTheme();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={WIDTH} height={HEIGHT} fill="none" stroke={contour} opacity={0.22}>
        <Path d={INDEX_RINGS} strokeWidth={1.5} />
        <Path d={OTHER_RINGS} strokeWidth={0.7} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
