import { type ReactElement, useState } from 'react';
import { Button } from '@/shared/ui/button';
import { Sheet } from '@/shared/ui/sheet';
import { Text } from '@/shared/ui/text';

interface Props {
  label: string;
  /** What will be lost, and what will not. */
  consequence: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before doing something that cannot be undone. */
export function ConfirmedButton(props: Props): ReactElement {
  const { label, consequence, confirmLabel, onConfirm } = props;
  const [isAsking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button kind="danger" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={`${label}?`} closeLabel="Cancel" onClose={() => setAsking(false)}>
          <Text>{consequence}</Text>
          <Button kind="danger" label={confirmLabel} onPress={confirm} />
        </Sheet>
      )}
    </>
  );
}
