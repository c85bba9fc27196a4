import { usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { redeemDismissed, redeemSeen } from '@/shared/store/redeem-slice';
import { Notice } from '@/shared/ui/notice';
import { FAILURE_MESSAGES, receivedMessage } from './wording';

/** Says what became of a code, above whichever screen the user left for while it was checked. */
export function RedeemNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { result, isSeen } = useAppSelector((state) => state.redeem);
  const status = useAppSelector((state) => state.entitlement.status);
  const isOnEnterScreen = usePathname() === '/sync/enter';
  useEffect(() => {
    if (result && isOnEnterScreen) dispatch(redeemSeen());
  }, [dispatch, result, isOnEnterScreen]);

  if (!result || isSeen || isOnEnterScreen) return null;
  const isAccepted = result.outcome === 'ok';
  return (
    <Notice
      pinned
      announce
      kind={isAccepted ? 'info' : 'danger'}
      title={isAccepted ? 'Code accepted' : 'Sync did not finish'}
      text={isAccepted ? receivedMessage(result.value, status) : FAILURE_MESSAGES[result.outcome]}
      action={{ label: 'OK', onPress: () => dispatch(redeemDismissed()) }}
    />
  );
}
