import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useCallback, useMemo, useState } from 'react';
import { hillById } from '@/core/hills/catalogue';
import type { Hill, HillId } from '@/core/hills/hill';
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
import { FavouriteList } from './favourite-list';
import { OptionsSheet } from './options-sheet';

export function FavouritesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => state.favourites.items);
  // A sync code from a newer release may bring hills that this catalogue lacks.
  const hills = useMemo(() => items.flatMap(({ hillId }) => hillById(hillId) ?? []), [items]);
  const [optionsFor, setOptionsFor] = useState<Hill>();
  const [removed, setRemoved] = useState<{ hill: Hill; order: HillId[] }>();

  const reorder = (order: Hill[]): void =>
    void dispatch(favouritesReordered(order.map(({ id }) => id)));
  const remove = useCallback(
    (hill: Hill) => {
      setOptionsFor(undefined);
      // Read here and not from the last render, so that a change to the list redraws no row.
      const order = dispatch((_, getState) =>
        getState().favourites.items.map(({ hillId }) => hillId),
      );
      setRemoved({ hill, order });
      dispatch(favouriteRemoved(hill.id));
    },
    [dispatch],
  );

  return (
    <Screen title="Favourites">
      {hills.length > 0 ? (
        <Favourites hills={hills} onReorder={reorder} onRemove={remove} onOptions={setOptionsFor} />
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
              dispatch(favouritesReordered(removed.order));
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

function Favourites(props: ComponentProps<typeof FavouriteList>): ReactElement {
  return (
    <>
      <DaySelector {...useDaySelector()} />
      <FavouriteList {...props} />
      <ForecastFooter {...useForecastFooter(props.hills, useChosenDates())} />
    </>
  );
}
