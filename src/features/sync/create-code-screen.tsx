import { type ReactElement, useState } from 'react';
import { STATUS_NAMES } from '@/core/entitlement/entitlement';
import type { SyncResult } from '@/core/sync/client';
import { CODE_LIFETIME_DAYS, type IssuedCode } from '@/core/sync/contract';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsRead } from '@/shared/store/store';
import { createCode } from '@/shared/sync/sync-thunks';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { Screen, ScrollingBody } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { IssuedCodeCard } from './issued-code-card';
import { FAILURE_MESSAGES, favouritesCount } from './wording';

export function CreateCodeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.entitlement.status);
  const favourites = useAppSelector((state) => state.favourites.items);
  // A code made before the favourites have been read would leave them behind.
  const isReady = useAppSelector((state) => selectIsRead(state, 'favourites'));
  const [call, setCall] = useState<SyncResult<IssuedCode> | { outcome: 'waiting' }>();
  const isWaiting = call?.outcome === 'waiting';
  const create = async (): Promise<void> => {
    setCall({ outcome: 'waiting' });
    setCall(await dispatch(createCode()));
  };

  return (
    <Screen title="Create sync code" back>
      <ScrollingBody>
        <Text>
          A code carries your {STATUS_NAMES[status]} status and {favouritesCount(favourites)} to
          another phone. This phone keeps them too.
        </Text>
        {call?.outcome === 'ok' ? (
          <>
            <IssuedCodeCard {...call.value} />
            <Text>
              On the other phone, open Settings and choose Enter sync code. Keep a copy of the code
              if you will use it later, as it is not shown again.
            </Text>
          </>
        ) : (
          <Button
            kind="primary"
            label={isWaiting ? 'Creating…' : 'Create code'}
            disabled={isWaiting || !isReady}
            onPress={create}
          />
        )}
        {call && call.outcome !== 'ok' && call.outcome !== 'waiting' && (
          <Notice announce kind="danger" text={FAILURE_MESSAGES[call.outcome]} />
        )}
        <Text variant="small" tone="muted">
          Only your status and favourites are sent. The server erases them once the other phone has
          saved them, or after {CODE_LIFETIME_DAYS} days.
        </Text>
      </ScrollingBody>
    </Screen>
  );
}
