import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { movedTo } from '@/core/favourites';
import { hillById } from '@/core/hills/catalogue';
import type { Hill } from '@/core/hills/hill';
import { counted } from '@/core/units';
import { useChosenDates, useDaySelector } from '@/hooks/use-chosen-day';
import { useForecastFooter } from '@/hooks/use-forecast-footer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { favouritesReordered } from '@/shared/store/favourites-slice';
import { Button } from '@/shared/ui/button';
import { DaySelector } from '@/shared/ui/day-selector';
import { EmptyState } from '@/shared/ui/empty-state';
import { ForecastFooter } from '@/shared/ui/forecast-footer';
import { Notice } from '@/shared/ui/notice';
import { Screen } from '@/shared/ui/screen';
import { FavouriteList } from './favourite-list';
import { OptionsSheet } from './options-sheet';
import { useRemovals } from './use-removals';

export function FavouritesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => state.favourites.items);
  // A sync code from a newer release may bring hills that this catalogue lacks.
  const hills = items.flatMap(({ hillId }) => hillById(hillId) ?? []);
  const [optionsFor, setOptionsFor] = useState<Hill>();
  const { latest, remove, undo } = useRemovals();

  const move = (hill: Hill, index: number): void =>
    void dispatch(favouritesReordered(movedTo(hills, hill, index).map(({ id }) => id)));

  return (
    <Screen title="Favourites">
      {hills.length > 0 ? (
        <Favourites hills={hills} onMove={move} onRemove={remove} onOptions={setOptionsFor} />
      ) : (
        <EmptyState icon="star" title="Star a hill to keep it here.">
          <Button label="Find a hill" onPress={() => router.navigate('/search')} />
        </EmptyState>
      )}
      {hills.length < items.length && (
        <Notice
          pinned
          text={`Not shown: ${counted(items.length - hills.length, 'favourite')} that this version of the app doesn't know.`}
        />
      )}
      {latest && (
        <Notice
          pinned
          announce
          text={`Removed ${latest.name}.`}
          action={{ label: 'Undo', onPress: undo }}
        />
      )}
      {optionsFor && (
        <OptionsSheet
          hill={optionsFor}
          hills={hills}
          onMove={move}
          onRemove={(hill) => {
            setOptionsFor(undefined);
            remove(hill);
          }}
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
      <Footer hills={props.hills} />
    </>
  );
}

/** Apart from the list, since it changes with every batch and every minute. */
function Footer({ hills }: { hills: readonly Hill[] }): ReactElement {
  return <ForecastFooter {...useForecastFooter(hills, useChosenDates())} />;
}
