import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, dragged, positionAt, projector, zoomed } from './camera';
import { Credit } from './credit';
import { SvgPicture } from './svg-picture';
import type { SurfaceProps } from './types';

const OVERHANG = 120;
const TAP_SLOP = 10;

interface SlideProps {
  drawnFrom: Camera;
  seenFrom: SharedValue<Camera>;
  children: ReactNode;
}

/** Slides and scales the picture on the UI thread, so that a gesture redraws nothing until it ends. */
function Slide({ drawnFrom, seenFrom, children }: SlideProps): ReactElement {
  const transform = useAnimatedStyle(() => {
    const { x, y } = projector(seenFrom.get())(drawnFrom);
    const scale = 2 ** (seenFrom.get().zoom - drawnFrom.zoom);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return <Animated.View style={[styles.canvas, transform]}>{children}</Animated.View>;
}

/** The map that needs nothing: no token, no network and no WebGL. */
export function SvgSurface(props: SurfaceProps & { note?: string }): ReactElement {
  const { size, camera, goal, hills, discs, onSettle, onTap } = props;
  const { width, height } = size;
  const canvas = useMemo(
    () => ({ width: width + 2 * OVERHANG, height: height + 2 * OVERHANG }),
    [width, height],
  );
  const live = useSharedValue(camera);
  useEffect(() => {
    if (goal) live.set(goal);
  }, [goal, live]);

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) => live.set(dragged(live.get(), { x, y })))
    .onEnd(() => scheduleOnRN(onSettle, live.get()));
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - width / 2, y: focalY - height / 2 };
      live.set(zoomed(live.get(), Math.log2(scaleChange), focus));
    })
    .onEnd(() => scheduleOnRN(onSettle, live.get()));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }) => {
      scheduleOnRN(onTap, positionAt(live.get(), { x: x - width / 2, y: y - height / 2 }));
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
          {/* A new picture gets a new view, so it never shows for a frame at the old one's offset. */}
          <Slide key={JSON.stringify(camera)} drawnFrom={camera} seenFrom={live}>
            <SvgPicture {...{ camera, size, canvas, hills, discs }} />
          </Slide>
        </View>
      </GestureDetector>
      <Credit note={props.note} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -OVERHANG, left: -OVERHANG, pointerEvents: 'none' },
});
