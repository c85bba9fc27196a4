import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { STATUS_NAMES } from '@/core/entitlement/entitlement';
import { bareCode } from '@/core/sync/code';
import type { Transfer } from '@/core/sync/contract';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { redeemCode } from '@/shared/sync/sync-thunks';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { Screen, ScrollingBody } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { TextField } from '@/shared/ui/text-field';
import { useSyncCall } from './use-sync-call';
import { favouritesCount } from './wording';

function Received({ favourites }: Transfer): ReactElement {
  const status = useAppSelector((state) => state.entitlement.status);
  return (
    <>
      <Notice
        announce
        title="Code accepted"
        text={`It brought ${favouritesCount(favourites)}. Your status is ${STATUS_NAMES[status]}.`}
      />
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
  const { isWaiting, value: transfer, failureMessage, run } = useSyncCall<Transfer>();
  const [tried, setTried] = useState('');
  const isBlank = bareCode(typed) === '';
  const submit = (): void => {
    if (isBlank) return;
    setTried(typed);
    run(() => dispatch(redeemCode(typed)));
  };

  return (
    <Screen title="Enter sync code" back>
      <ScrollingBody>
        {transfer ? (
          <Received {...transfer} />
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
              error={typed === tried ? failureMessage : undefined}
              onChangeText={setTyped}
              onSubmitEditing={submit}
            />
            <Button
              kind="primary"
              label={isWaiting ? 'Checking…' : 'Use code'}
              disabled={isWaiting || isBlank}
              onPress={submit}
            />
          </>
        )}
      </ScrollingBody>
    </Screen>
  );
}
