import { type ReactElement, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewToken,
} from 'react-native';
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

/** The title, days, filters, footer and tabs take at least this much of the window. */
const SURROUND_HEIGHT = 250;

interface Props {
  picks: Picks;
  onInView: (hills: readonly Hill[]) => void;
}

export function PickList({ picks, onInView }: Props): ReactElement {
  const { hills, basis, dates, nearTo, question } = picks;
  const latest = nearTo ? hills : rankedList(hills, basis);
  const { items, outdated, listKey, keyOf, listeners } = useSteadyOrder(latest, question);
  const layout = useHillRowLayout(dates.length);
  const headingHeight = useHeadingHeight();
  const viewHeight = useWindowDimensions().height - SURROUND_HEIGHT;
  const isNewQuestion = useDeferredValue(question) !== question;
  const refresh = useRefreshForecasts();

  const layoutAt = itemLayoutOf(items, { row: layout.height, heading: headingHeight });
  // A new question's first frame draws only the rows that can be seen.
  const firstUnseen = items.findIndex((_, index) => layoutAt(index).offset >= viewHeight);
  const screenful = firstUnseen < 0 ? items.length : Math.max(firstUnseen, 1);

  const [viewable, setViewable] = useState<{ viewableItems: ViewToken[] }>();
  // Before the frame is shown, so that the footer gives the age of the rows that are in it.
  useLayoutEffect(() => {
    const shown = viewable?.viewableItems.flatMap(({ index }) => items[index ?? -1] ?? []);
    if (shown) onInView(shown.flatMap((item) => (isHeading(item) ? [] : item)));
  }, [viewable, items, onInView]);

  const list = useRef<FlatList<ListItem>>(null);
  const scrollToTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <View style={styles.area}>
      <FlatList
        key={listKey}
        ref={list}
        testID="picks"
        data={isNewQuestion ? items.slice(0, screenful) : items}
        keyExtractor={keyOf}
        renderItem={({ item }) =>
          isHeading(item) ? (
            <ListHeading heading={item} />
          ) : (
            <PickRow hill={item} dates={dates} layout={layout} nearTo={nearTo} />
          )
        }
        getItemLayout={(_, index) => layoutAt(index)}
        initialNumToRender={screenful}
        windowSize={3}
        onLayout={resendScroll}
        onViewableItemsChanged={setViewable}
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
