import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { Hill, Position } from '@/core/hills/hill';
import { counted } from '@/core/units';
import { useTheme } from '@/shared/ui/appearance';
import { space } from '@/shared/ui/theme';
import { contains, dragged, extentInView, projector, type Size } from './camera';
import { Legend } from './legend';
import { pinAt, selectionDiscs, stackPins } from './pins';
import type { HillMapProps, SurfaceProps } from './types';
import { useCamera } from './use-camera';
import { useSameHills } from './use-same-hills';
import { ZoomButtons } from './zoom-buttons';

interface Props extends HillMapProps {
  surface: ComponentType<SurfaceProps>;
}

/** All that the three surfaces share: the legend, the camera, zooming, and what a tap means. */
export function MapFrame(props: Props): ReactElement {
  const backgroundColor = useTheme().map.sea;
  const [size, setSize] = useState<Size | null>(null);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // On the web a screen measures nothing while another is pushed over it.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View style={styles.frame}>
      <Legend />
      <View
        testID="hill-map"
        role="group"
        aria-label={`Map of ${counted(props.pins.length, 'hill')}`}
        onLayout={measure}
        style={[styles.map, { backgroundColor }]}
      >
        {size && <SizedMap {...props} size={size} />}
      </View>
    </View>
  );
}

function SizedMap({
  surface: Surface,
  size,
  pins,
  fitTo,
  selectedId,
  cardHeight,
  onSelect,
  onVisibleHills,
}: Props & { size: Size }): ReactElement {
  const theme = useTheme();
  const cardClearance = cardHeight + space.xxl;
  const hills = useSameHills(useMemo(() => pins.map(({ hill }) => hill), [pins]));
  const { camera, goal, moveTo, onSettle } = useCamera(useSameHills(fitTo ?? hills), size);

  const stacked = useMemo(() => stackPins(pins, theme), [pins, theme]);
  const discs = useMemo(() => {
    const selected = pins.find(({ hill }) => hill.id === selectedId);
    return selected ? [...stacked, ...selectionDiscs(selected, theme)] : stacked;
  }, [stacked, pins, selectedId, theme]);

  const report = useEffectEvent((shown: Hill[]) => onVisibleHills(shown));
  useEffect(() => {
    const view = extentInView(camera, size);
    report(hills.filter((hill) => contains(view, hill)));
  }, [hills, camera, size]);

  function onTap(position: Position): void {
    const hill = pinAt(pins, position, camera.zoom)?.hill;
    onSelect(hill?.id ?? null);
    if (!hill) return;
    const covered = projector(camera)(hill).y - Math.max(size.height / 2 - cardClearance, 0);
    if (covered > 0) moveTo(dragged(camera, { x: 0, y: -covered }));
  }

  return (
    <>
      <Surface {...{ size, camera, goal, hills, discs, onSettle, onTap }} />
      <ZoomButtons camera={camera} onMove={moveTo} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  map: { flex: 1, overflow: 'hidden' },
});
