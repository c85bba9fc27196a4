import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { lossAcknowledged } from '@/shared/store/storage-slice';
import { selectStorageProblem } from '@/shared/store/store';
import { Notice } from '@/shared/ui/notice';

/** A problem stays for as long as it lasts. Losses come one at a time, to leave room for the app. */
export function StorageNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStorageProblem);
  const [first] = useAppSelector((state) => state.storage.losses);
  return (
    <>
      {problem !== null && <Notice pinned announce kind="danger" text={problem} />}
      {first && (
        <Notice
          key={first.slice}
          pinned
          announce
          kind="danger"
          text={first.loss}
          action={{ label: 'OK', onPress: () => dispatch(lossAcknowledged(first.slice)) }}
        />
      )}
    </>
  );
}
