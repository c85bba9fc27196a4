import { type ReactElement, useEffect, useState } from 'react';
import type { Hill } from '@/core/hills/hill';
import type { Checking } from '@/core/picks/checking-words';
import { useChecking } from '@/hooks/use-checking';
import { useFooterOfView } from '@/hooks/use-forecast-footer';
import { useWantForecasts } from '@/hooks/use-forecasts';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { systemClock } from '@/shared/platform/clock';
import { rankingShown } from '@/shared/store/activity';
import { ForecastFooter } from '@/shared/ui/forecast-footer';
import { FarAreaNotice } from './far-area-notice';
import { prepareMap } from './map/hill-map';
import { NoPicks } from './no-picks';
import { PickList } from './pick-list';
import { PickMap } from './pick-map';
import { type Picks, usePicks } from './use-picks';

/** By then the first scores have had the network and the processor to themselves. */
const PREPARE_MAP_AFTER_MS = 1000;

/** Apart from the controls, so that arriving forecasts redraw none of them. */
export function Results(): ReactElement {
  const dispatch = useAppDispatch();
  const picks = usePicks();
  const isSettled = useAppSelector((state) => state.forecasts.isRankingCurrent);
  const checking = useChecking(picks.candidates, picks.dates, isSettled);

  const hasRanking = checking.saved > 0;
  useEffect(() => {
    if (!hasRanking) return undefined;
    dispatch(rankingShown());
    return systemClock.after(PREPARE_MAP_AFTER_MS, prepareMap);
  }, [hasRanking, dispatch]);

  return (
    <>
      <FarAreaNotice nearest={picks.candidates[0]} nearTo={picks.nearTo} />
      <Viewport picks={picks} checking={checking} />
    </>
  );
}

/** Knows which hills are in view: they are fetched first, and the footer gives their age. */
function Viewport({ picks, checking }: { picks: Picks; checking: Checking }): ReactElement {
  const mode = useAppSelector((state) => state.view.mode);
  const [inView, setInView] = useState<readonly Hill[]>([]);
  const isEmpty = picks.hills.length === 0;
  useWantForecasts('visible', isEmpty ? [] : inView.map(({ id }) => id));
  // Until a list or map says what it shows, the footer speaks for every hill that it might.
  const shown = isEmpty || inView.length === 0 ? picks.candidates : inView;
  const footer = useFooterOfView(shown, picks.dates, checking);

  const view =
    mode === 'list' ? (
      <PickList picks={picks} onInView={setInView} />
    ) : (
      <PickMap picks={picks} onInView={setInView} />
    );
  return (
    <>
      {isEmpty ? <NoPicks checking={checking} /> : view}
      <ForecastFooter {...footer} />
    </>
  );
}
