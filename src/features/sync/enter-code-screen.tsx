import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { bareCode } from '@/core/sync/code';
import type { Transfer } from '@/core/sync/contract';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { enterScreenClosed, redeemDismissed } from '@/shared/store/redeem-slice';
import { redeemCode } from '@/shared/sync/sync-thunks';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { Screen, ScrollingBody } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { TextField } from '@/shared/ui/text-field';
import { FAILURE_MESSAGES, receivedMessage } from './wording';

function Received({ transfer }: { transfer: Transfer }): ReactElement {
  const status = useAppSelector((state) => state.entitlement.status);
  return (
    <>
      <Notice announce title="Code accepted" text={receivedMessage(transfer, status)} />
      <Button
        kind="primary"
        label="See favourites"
        onPress={() => router.dismissTo('/favourites')}
      />
    </>
  );
}

export function EnterCodeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const { isChecking, result } = useAppSelector((state) => state.redeem);
  useEffect(() => () => void dispatch(enterScreenClosed()), [dispatch]);

  const isBlank = bareCode(typed) === '';
  const submit = (): void => {
    if (!isBlank) void dispatch(redeemCode(typed));
  };
  const edit = (text: string): void => {
    setTyped(text);
    dispatch(redeemDismissed());
  };

  return (
    <Screen title="Enter sync code" back>
      <ScrollingBody>
        {result?.outcome === 'ok' ? (
          <Received transfer={result.value} />
        ) : (
          <>
            <Text>
              Enter the code from your other phone to bring its status and favourites here. This
              phone keeps its own as well.
            </Text>
            <TextField
              label="Sync code"
              placeholder="XXXX-XXXX-XX"
              autoCapitalize="characters"
              autoFocus
              returnKeyType="go"
              value={typed}
              error={result ? FAILURE_MESSAGES[result.outcome] : undefined}
              onChangeText={edit}
              onSubmitEditing={submit}
            />
            <Button
              kind="primary"
              label={isChecking ? 'Checking…' : 'Use code'}
              disabled={isChecking || isBlank}
              onPress={submit}
            />
          </>
        )}
      </ScrollingBody>
    </Screen>
  );
}
