import { type ReactElement, useEffect } from 'react';
import { useChecking } from '@/hooks/use-checking';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { systemClock } from '@/shared/platform/clock';
import { rankingShown } from '@/shared/store/activity';
import { FarAreaNotice } from './far-area-notice';
import { InViewFooter } from './in-view-footer';
import { prepareMap } from './map/hill-map';
import { NoPicks } from './no-picks';
import { PickList } from './pick-list';
import { PickMap } from './pick-map';
import { usePicks } from './use-picks';

/** By then the first scores have had the network and the processor to themselves. */
const PREPARE_MAP_AFTER_MS = 1000;

/** Apart from the controls, so that arriving forecasts redraw none of them. */
export function Results(): ReactElement {
  const dispatch = useAppDispatch();
  const picks = usePicks();
  const mode = useAppSelector((state) => state.view.mode);
  const isSettled = useAppSelector((state) => state.forecasts.isRankingCurrent);
  const checking = useChecking(picks.candidates, picks.dates, isSettled);

  const hasRanking = checking.saved > 0;
  useEffect(() => {
    if (!hasRanking) return undefined;
    dispatch(rankingShown());
    return systemClock.after(PREPARE_MAP_AFTER_MS, prepareMap);
  }, [hasRanking, dispatch]);

  const PickView = mode === 'list' ? PickList : PickMap;
  return (
    <>
      <FarAreaNotice nearest={picks.candidates[0]} nearTo={picks.nearTo} />
      {picks.hills.length > 0 ? (
        <PickView picks={picks} checking={checking} />
      ) : (
        <>
          <NoPicks checking={checking} />
          <InViewFooter picks={picks} checking={checking} inView={[]} />
        </>
      )}
    </>
  );
}
