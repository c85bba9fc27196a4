import { useIsFocused } from 'expo-router';
import { memo, type ReactElement, useDeferredValue, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { movedTo } from '@/core/favourites';
import type { Hill } from '@/core/hills/hill';
import { useWantForecasts } from '@/hooks/use-forecasts';
import { type FavouriteActions, FavouriteRow, useFavouriteRowHeight } from './favourite-row';
import { type Carrier, useCarry } from './use-carry';

interface Props extends FavouriteActions {
  hills: readonly Hill[];
  onMove: (hill: Hill, index: number) => void;
}

/** Drawn beyond each end of the view, once the rows in it are on screen. */
const SPARE_ROWS = 3;
/** The list is redrawn once in this many points of scrolling. */
const SCROLL_STEP = 100;
/** The title, days, footer and tabs take at least this much of the window. */
const SURROUND_HEIGHT = 200;
const SHIFT = { duration: 150 };

/**
 * Every row is the same height, so only those near the view are drawn, each at its own place. A
 * FlatList would drop the row being dragged, and its gesture, once the list had scrolled past it.
 */
export function FavouriteList({ hills, onMove, onRemove, onOptions }: Props): ReactElement {
  const rowHeight = useFavouriteRowHeight();
  const scroller = useRef<ScrollView>(null);
  const view = useRef({ scrollY: 0, height: 0 });
  const { carried, carrier } = useCarry({ hills, rowHeight, scroller, view, onMove });

  const [roughScrollY, setRoughScrollY] = useState(0);
  const spareRows = useDeferredValue(useIsFocused() ? SPARE_ROWS : 0, 0);
  const rowsInView = Math.ceil((useWindowDimensions().height - SURROUND_HEIGHT) / rowHeight);
  const topRow = Math.min(Math.floor(roughScrollY / rowHeight), hills.length - rowsInView);
  const order = carried ? movedTo(hills, carried.hill, carried.index) : hills;
  const near = order.slice(Math.max(0, topRow - spareRows), topRow + rowsInView + spareRows);
  useWantForecasts(
    'visible',
    near.map(({ id }) => id),
  );

  function onScroll({ contentOffset: { y }, layoutMeasurement }: NativeScrollEvent): void {
    // The web sends a last event after scrolling ends. From a screen hidden by then, it says 0.
    if (layoutMeasurement.height === 0) return;
    view.current.scrollY = y;
    setRoughScrollY(Math.max(0, y - (y % SCROLL_STEP)));
  }

  return (
    <ScrollView
      ref={scroller}
      testID="favourites"
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
    >
      <View style={{ height: hills.length * rowHeight }}>
        {hills
          .filter((hill) => hill === carried?.hill || near.includes(hill))
          .map((hill) => (
            <PlacedRow
              key={hill.id}
              hill={hill}
              top={order.indexOf(hill) * rowHeight}
              isCarried={hill === carried?.hill}
              carrier={carrier}
              onRemove={onRemove}
              onOptions={onOptions}
            />
          ))}
      </View>
    </ScrollView>
  );
}

interface PlacedRowProps extends FavouriteActions {
  hill: Hill;
  top: number;
  isCarried: boolean;
  carrier: Carrier;
}

const PlacedRow = memo(function PlacedRow(props: PlacedRowProps): ReactElement {
  const { hill, top, isCarried, carrier, onRemove, onOptions } = props;
  const carriedTop = carrier.top;
  const place = useAnimatedStyle(() => ({
    transform: [{ translateY: isCarried ? carriedTop.get() : withTiming(top, SHIFT) }],
  }));
  const drag = Gesture.Pan()
    .withTestId(`drag-${hill.id}`)
    .runOnJS(true)
    .minDistance(1)
    .onStart(() => carrier.pickUp(hill))
    .onUpdate(({ translationY }) => carrier.move(translationY))
    .onEnd((_event, isCompleted) => carrier.putDown(isCompleted));
  return (
    <Animated.View style={[styles.placed, isCarried && styles.carried, place]}>
      <FavouriteRow hill={hill} drag={drag} onRemove={onRemove} onOptions={onOptions} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  placed: { position: 'absolute', top: 0, left: 0, right: 0 },
  carried: { zIndex: 1, opacity: 0.9 },
});
