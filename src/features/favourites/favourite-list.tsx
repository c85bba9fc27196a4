import {
  createContext,
  type ReactElement,
  useCallback,
  useContext,
  useMemo,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';
import type { Hill, HillId } from '@/core/hills/hill';
import { FavouriteRow, type FavouriteRowProps, useFavouriteRowLayout } from './favourite-row';

interface Props extends Omit<FavouriteRowProps, 'hill'> {
  hills: Hill[];
  onReorder: (hills: Hill[]) => void;
}

const SPARE_ROWS = 2;

const DrawnHills = createContext<readonly HillId[]>([]);

/** A sortable list mounts every item, so those out of sight are left as empty space. */
function RowIfNear(props: FavouriteRowProps): ReactElement {
  const { height } = useFavouriteRowLayout();
  const isNear = useContext(DrawnHills).includes(props.hill.id);
  return isNear ? <FavouriteRow {...props} /> : <View style={{ height }} />;
}

export function FavouriteList({ hills, onReorder, onRemove, onOptions }: Props): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const { height } = useFavouriteRowLayout();
  const rowsInView = Math.ceil(useWindowDimensions().height / height);
  const [topRow, setTopRow] = useState(0);
  // Its handle holds the gesture, so it stays drawn however far it is carried.
  const [draggedId, setDraggedId] = useState<HillId>('');
  const drawn = useMemo(() => {
    const near = hills.slice(Math.max(0, topRow - SPARE_ROWS), topRow + rowsInView + SPARE_ROWS);
    return [draggedId, ...near.map(({ id }) => id)];
  }, [hills, topRow, rowsInView, draggedId]);

  const renderRow = useCallback(
    ({ item }: SortableGridRenderItemInfo<Hill>) => (
      <RowIfNear hill={item} onRemove={onRemove} onOptions={onOptions} />
    ),
    [onRemove, onOptions],
  );
  return (
    <DrawnHills value={drawn}>
      <Animated.ScrollView
        ref={scroller}
        testID="favourites"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setTopRow(Math.floor(nativeEvent.contentOffset.y / height))}
      >
        <Sortable.Grid
          data={hills}
          renderItem={renderRow}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1}
          overDrag="vertical"
          scrollableRef={scroller}
          onDragStart={({ fromIndex }) => setDraggedId(hills[fromIndex]?.id ?? '')}
          onDragEnd={({ data }) => onReorder(data)}
        />
      </Animated.ScrollView>
    </DrawnHills>
  );
}
