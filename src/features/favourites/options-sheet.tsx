import type { ReactElement } from 'react';
import type { Hill } from '@/core/hills/hill';
import { Button } from '@/shared/ui/button';
import { Sheet } from '@/shared/ui/sheet';
import { Text } from '@/shared/ui/text';

interface Props {
  hill: Hill;
  hills: readonly Hill[];
  onMove: (hill: Hill, index: number) => void;
  onRemove: (hill: Hill) => void;
  onClose: () => void;
}

export function OptionsSheet({ hill, hills, onMove, onRemove, onClose }: Props): ReactElement {
  const place = hills.indexOf(hill);
  return (
    <Sheet title={hill.name} onClose={onClose}>
      <Text aria-live="polite" tone="muted">{`Number ${place + 1} of ${hills.length}`}</Text>
      <Button label="Move up" disabled={place === 0} onPress={() => onMove(hill, place - 1)} />
      <Button
        label="Move down"
        disabled={place === hills.length - 1}
        onPress={() => onMove(hill, place + 1)}
      />
      <Button label="Remove" kind="danger" onPress={() => onRemove(hill)} />
    </Sheet>
  );
}
