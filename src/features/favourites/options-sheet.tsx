import type { ReactElement } from 'react';
import type { Hill } from '@/core/hills/hill';
import { Button } from '@/shared/ui/button';
import { Sheet } from '@/shared/ui/sheet';
import { Text } from '@/shared/ui/text';

interface Props {
  hill: Hill;
  hills: readonly Hill[];
  onReorder: (hills: Hill[]) => void;
  onRemove: (hill: Hill) => void;
  onClose: () => void;
}

export function OptionsSheet({ hill, hills, onReorder, onRemove, onClose }: Props): ReactElement {
  const place = hills.indexOf(hill);
  const others = hills.filter((other) => other !== hill);
  const moveTo = (index: number): void =>
    onReorder([...others.slice(0, index), hill, ...others.slice(index)]);
  return (
    <Sheet title={hill.name} onClose={onClose}>
      <Text aria-live="polite" tone="muted">{`Number ${place + 1} of ${hills.length}`}</Text>
      <Button label="Move up" disabled={place === 0} onPress={() => moveTo(place - 1)} />
      <Button
        label="Move down"
        disabled={place === others.length}
        onPress={() => moveTo(place + 1)}
      />
      <Button label="Remove" kind="danger" onPress={() => onRemove(hill)} />
    </Sheet>
  );
}
