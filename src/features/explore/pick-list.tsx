import { type ReactElement, useCallback, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type ViewToken } from 'react-native';
import type { Hill } from '@/core/hills/hill';
import { isHeading, type ListItem, rankedList } from '@/core/picks/picks';
import { useRefreshForecasts } from '@/hooks/use-forecasts';
import { Button } from '@/shared/ui/button';
import { useHillRowLayout } from '@/shared/ui/hill-row-layout';
import { resendScroll } from '@/shared/ui/resend-scroll';
import { space } from '@/shared/ui/theme';
import { itemLayoutOf } from './item-layout';
import { ListHeading, useHeadingHeight } from './list-heading';
import { PickRow } from './pick-row';
import type { Picks } from './use-picks';
import { useSteadyOrder } from './use-steady-order';

const keyOf = (item: ListItem): string => (isHeading(item) ? item : item.id);

interface Props {
  picks: Picks;
  /** FlatList refuses a new function here. */
  onInView: (hills: readonly Hill[]) => void;
}

export function PickList({ picks, onInView }: Props): ReactElement {
  const { hills, basis, dates, nearTo } = picks;
  const { items, outdated, listeners } = useSteadyOrder(nearTo ? hills : rankedList(hills, basis));
  const layout = useHillRowLayout(dates.length);
  const layoutAt = itemLayoutOf(items, { row: layout.height, heading: useHeadingHeight() });
  const refresh = useRefreshForecasts();

  const noteInView = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ListItem>[] }) =>
      onInView(viewableItems.flatMap(({ item }) => (isHeading(item) ? [] : item))),
    [onInView],
  );

  const list = useRef<FlatList<ListItem>>(null);
  const scrollToTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <View style={styles.area}>
      <FlatList
        ref={list}
        testID="picks"
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) =>
          isHeading(item) ? (
            <ListHeading heading={item} />
          ) : (
            <PickRow hill={item} dates={dates} layout={layout} nearTo={nearTo} />
          )
        }
        getItemLayout={(_, index) => layoutAt(index)}
        initialNumToRender={6}
        windowSize={3}
        onLayout={resendScroll}
        onViewableItemsChanged={noteInView}
        refreshControl={<RefreshControl refreshing={false} onRefresh={refresh} />}
        {...listeners}
      />
      {outdated && (
        <View style={styles.floating}>
          <Button kind="primary" label="Show new ranking" onPress={scrollToTop} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  floating: { position: 'absolute', top: space.sm, alignSelf: 'center' },
});
