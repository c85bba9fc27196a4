import type { ReactElement } from 'react';
import type { HillId } from '@/core/hills/hill';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { favouriteAdded, favouriteRemoved } from '@/shared/store/favourites-slice';
import { IconButton } from '@/shared/ui/button';

export function FavouriteStar({ hillId }: { hillId: HillId }): ReactElement {
  const dispatch = useAppDispatch();
  const starred = useAppSelector((state) =>
    state.favourites.items.some((item) => item.hillId === hillId),
  );
  return (
    <IconButton
      icon="star"
      filled={starred}
      label={starred ? 'Remove from favourites' : 'Add to favourites'}
      onPress={() => dispatch(starred ? favouriteRemoved(hillId) : favouriteAdded(hillId))}
    />
  );
}
