import type { ReactElement } from 'react';
import { placeOf } from '@/core/hills/areas';
import type { Hill } from '@/core/hills/hill';
import { formatMetres } from '@/core/units';
import { Text } from './text';

/** Height and place, which between them tell apart the many hills that share a name. */
export function HillPlace({ hill, inRow = true }: { hill: Hill; inRow?: boolean }): ReactElement {
  const variant = inRow ? 'small' : 'body';
  return (
    <Text variant={variant} tone="muted" numberOfLines={inRow ? 1 : undefined}>
      <Text variant={variant} tone="contour">
        {formatMetres(hill.heightM)}
      </Text>
      {` · ${placeOf(hill)}`}
    </Text>
  );
}
