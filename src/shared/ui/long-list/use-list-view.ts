import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type Rows, rowsInView, type Viewport } from './rows';

const AT_TOP_PX = 4;

export interface ListView extends Viewport {
  question: string;
  isScrolled: boolean;
  /** Changes when a new question finds the list scrolled, so that it starts again at the top. */
  scrollerKey: number;
  moveTo(viewport: Viewport, rows: Rows): void;
}

const isScrolled = ({ scrollY }: Viewport): boolean => scrollY > AT_TOP_PX;
const sightFrom = (viewport: Viewport, rows: Rows): string =>
  [rowsInView(rows, viewport), isScrolled(viewport), viewport.viewHeight].join();

/**
 * Where a `LongList` is scrolled to. It redraws its caller only as a row comes or goes. Until the
 * list is measured, it is taken to fill the window but for `surroundHeight`.
 */
export function useListView(surroundHeight: number, question = ''): ListView {
  const viewHeight = Math.max(useWindowDimensions().height - surroundHeight, 1);
  const [view, setView] = useState({ question, scrollerKey: 0, scrollY: 0, viewHeight });
  if (view.question !== question) {
    const scrollerKey = view.scrollerKey + Number(isScrolled(view));
    setView({ ...view, question, scrollerKey, scrollY: 0 });
  }

  // Even an update that changes nothing runs the caller again, so most moves send none.
  const lastSent = useRef<Viewport>(view);
  function moveTo(next: Viewport, rows: Rows): void {
    const isSameSight = (known: Viewport): boolean =>
      sightFrom(known, rows) === sightFrom(next, rows);
    if (isSameSight(view) && isSameSight(lastSent.current)) return;
    lastSent.current = next;
    setView((last) => ({ ...last, ...next }));
  }
  return { ...view, isScrolled: isScrolled(view), moveTo };
}
