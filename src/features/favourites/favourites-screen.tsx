import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { hillById } from '@/core/hills/catalogue';
import type { Hill } from '@/core/hills/hill';
import { useChosenDates, useDaySelector } from '@/hooks/use-chosen-day';
import { useForecastFooter } from '@/hooks/use-forecast-footer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  favouriteAdded,
  favouriteRemoved,
  favouritesReordered,
} from '@/shared/store/favourites-slice';
import { Button } from '@/shared/ui/button';
import { DaySelector } from '@/shared/ui/day-selector';
import { EmptyState } from '@/shared/ui/empty-state';
import { ForecastFooter } from '@/shared/ui/forecast-footer';
import { Notice } from '@/shared/ui/notice';
import { Screen } from '@/shared/ui/screen';
import { FavouriteRow } from './favourite-row';
import { OptionsSheet } from './options-sheet';

export function FavouritesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => state.favourites.items);
  // A sync code from a newer release may bring hills that this catalogue lacks.
  const hills = useMemo(() => items.flatMap(({ hillId }) => hillById(hillId) ?? []), [items]);
  const [optionsFor, setOptionsFor] = useState<Hill>();
  const [removed, setRemoved] = useState<{ hill: Hill; from: Hill[] }>();

  const reorder = (order: Hill[]): void =>
    void dispatch(favouritesReordered(order.map(({ id }) => id)));
  const remove = useCallback(
    (hill: Hill) => {
      setOptionsFor(undefined);
      setRemoved({ hill, from: hills });
      dispatch(favouriteRemoved(hill.id));
    },
    [hills, dispatch],
  );

  return (
    <Screen title="Favourites">
      {hills.length > 0 ? (
        <FavouriteList
          hills={hills}
          onReorder={reorder}
          onRemove={remove}
          onOptions={setOptionsFor}
        />
      ) : (
        <EmptyState icon="star" title="Star a hill to keep it here.">
          <Button label="Find a hill" onPress={() => router.navigate('/search')} />
        </EmptyState>
      )}
      {removed && !hills.includes(removed.hill) && (
        <Notice
          pinned
          announce
          text={`Removed ${removed.hill.name}.`}
          action={{
            label: 'Undo',
            onPress: () => {
              dispatch(favouriteAdded(removed.hill.id));
              reorder(removed.from);
              setRemoved(undefined);
            },
          }}
        />
      )}
      {optionsFor && (
        <OptionsSheet
          hill={optionsFor}
          hills={hills}
          onReorder={reorder}
          onRemove={remove}
          onClose={() => setOptionsFor(undefined)}
        />
      )}
    </Screen>
  );
}

interface ListProps {
  hills: Hill[];
  onReorder: (hills: Hill[]) => void;
  onRemove: (hill: Hill) => void;
  onOptions: (hill: Hill) => void;
}

function FavouriteList({ hills, onReorder, onRemove, onOptions }: ListProps): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const renderRow = useCallback(
    ({ item }: { item: Hill }) => (
      <FavouriteRow hill={item} onRemove={onRemove} onOptions={onOptions} />
    ),
    [onRemove, onOptions],
  );
  return (
    <>
      <DaySelector {...useDaySelector()} />
      <Animated.ScrollView ref={scroller}>
        <Sortable.Grid
          data={hills}
          renderItem={renderRow}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1}
          overDrag="vertical"
          scrollableRef={scroller}
          onDragEnd={({ data }) => onReorder(data)}
        />
      </Animated.ScrollView>
      <ForecastFooter {...useForecastFooter(hills, useChosenDates())} />
    </>
  );
}
