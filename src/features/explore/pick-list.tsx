import { type ReactElement, useCallback, useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type ViewToken } from 'react-native';
import type { Hill, HillId } from '@/core/hills/hill';
import { useRefreshForecasts, useWantForecasts } from '@/hooks/use-forecasts';
import { Button } from '@/shared/ui/button';
import { useHillRowLayout } from '@/shared/ui/hill-row-layout';
import { space } from '@/shared/ui/theme';
import { PickRow } from './pick-row';
import type { Picks } from './use-picks';
import { useSteadyOrder } from './use-steady-order';

const idOf = (hill: Hill): HillId => hill.id;

export function PickList({ picks }: { picks: Picks }): ReactElement {
  const { dates, nearTo } = picks;
  const { hills, outdated, listeners } = useSteadyOrder(picks.hills);
  const layout = useHillRowLayout(dates.length);
  const { height } = layout;
  const refresh = useRefreshForecasts();

  const [visibleIds, setVisibleIds] = useState<HillId[]>([]);
  useWantForecasts('visible', visibleIds);
  const noteVisible = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Hill>[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );

  const list = useRef<FlatList<Hill>>(null);
  const scrollToTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <View style={styles.area}>
      <FlatList
        ref={list}
        testID="picks"
        data={hills}
        keyExtractor={idOf}
        renderItem={({ item }) => <PickRow hill={item} {...{ dates, layout, nearTo }} />}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        initialNumToRender={7}
        windowSize={3}
        onViewableItemsChanged={noteVisible}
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
