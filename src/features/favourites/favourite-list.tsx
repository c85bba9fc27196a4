import { useIsFocused } from 'expo-router';
import { memo, type ReactElement, useDeferredValue, useRef } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { movedTo } from '@/core/favourites';
import type { Hill } from '@/core/hills/hill';
import { useWantForecasts } from '@/hooks/use-forecasts';
import { LongList } from '@/shared/ui/long-list/long-list';
import { rowsInView } from '@/shared/ui/long-list/rows';
import { useListView } from '@/shared/ui/long-list/use-list-view';
import { type FavouriteActions, FavouriteRow, useFavouriteRowHeight } from './favourite-row';
import { type Carrier, useCarry } from './use-carry';

interface Props extends FavouriteActions {
  hills: readonly Hill[];
  onMove: (hill: Hill, index: number) => void;
}

const SPARE_ROWS = 3;
/** The title, days, footer and tabs take at least this much of the window. */
const SURROUND_HEIGHT = 200;
const SHIFT = { duration: 150 };

/** Each row is put at its own place, so that it can slide. The carried one stays, however far it goes. */
export function FavouriteList({ hills, onMove, onRemove, onOptions }: Props): ReactElement {
  const rowHeight = useFavouriteRowHeight();
  const scroller = useRef<ScrollView>(null);
  const viewport = useRef({ scrollY: 0, viewHeight: 0 });
  const { carried, carrier } = useCarry({ hills, rowHeight, scroller, viewport, onMove });

  const view = useListView(SURROUND_HEIGHT);
  const rows = { count: hills.length, height: rowHeight };
  const spareRows = useDeferredValue(useIsFocused() ? SPARE_ROWS : 0, 0);
  const order = carried ? movedTo(hills, carried.hill, carried.index) : hills;
  useWantForecasts(
    'visible',
    order.slice(...rowsInView(rows, view)).map(({ id }) => id),
  );

  return (
    <LongList
      ref={scroller}
      testID="favourites"
      rows={rows}
      view={view}
      spareRows={spareRows}
      onMove={(moved) => (viewport.current = moved)}
    >
      {(drawn) => {
        const near = order.slice(...drawn);
        return hills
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
          ));
      }}
    </LongList>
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
