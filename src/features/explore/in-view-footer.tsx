import type { ReactElement } from 'react';
import type { Hill } from '@/core/hills/hill';
import type { Checking } from '@/core/picks/checking-words';
import { useFooterOfView } from '@/hooks/use-forecast-footer';
import { useWantForecasts } from '@/hooks/use-forecasts';
import { ForecastFooter } from '@/shared/ui/forecast-footer';
import type { Picks } from './use-picks';

interface Props {
  picks: Picks;
  checking: Checking;
  inView: readonly Hill[];
}

/** Has the hills in view fetched first, and gives their age. With none, it speaks for every hill. */
export function InViewFooter({ picks, checking, inView }: Props): ReactElement {
  const { candidates, dates } = picks;
  useWantForecasts(
    'visible',
    inView.map(({ id }) => id),
  );
  const footer = useFooterOfView(inView.length > 0 ? inView : candidates, dates, checking);
  return <ForecastFooter {...footer} />;
}
