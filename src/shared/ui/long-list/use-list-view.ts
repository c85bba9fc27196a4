import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Viewport } from './rows';

const AT_TOP_PX = 4;

/** All that can come into sight before the list has moved on by a row. */
export interface ListView extends Viewport {
  question: string;
  isScrolled: boolean;
  /** Changes when a new question finds the list scrolled, so that it starts again at the top. */
  scrollerKey: number;
  moveTo(viewport: Viewport, rowHeight: number): void;
}

interface Place extends Viewport {
  /** How much further the list may have scrolled. None at the top. */
  slack: number;
}

const placeOf = ({ scrollY, viewHeight }: Viewport, rowHeight: number): Place =>
  scrollY > AT_TOP_PX
    ? { scrollY: Math.floor(scrollY / rowHeight) * rowHeight, viewHeight, slack: rowHeight }
    : { scrollY: 0, viewHeight, slack: 0 };

/**
 * Where a `LongList` is scrolled to. It redraws its caller once for each row scrolled. Until the
 * list is measured, it is taken to fill the window but for `surroundHeight`.
 */
export function useListView(surroundHeight: number, question = ''): ListView {
  const guessedHeight = Math.max(useWindowDimensions().height - surroundHeight, 1);
  const [place, setPlace] = useState<Place>({ scrollY: 0, viewHeight: guessedHeight, slack: 0 });
  const { scrollY, viewHeight, slack } = place;
  const isScrolled = slack > 0;

  const [asked, setAsked] = useState({ question, scrollerKey: 0 });
  if (asked.question !== question) {
    setAsked({ question, scrollerKey: asked.scrollerKey + Number(isScrolled) });
    setPlace({ scrollY: 0, viewHeight, slack: 0 });
  }

  // Even an update that changes nothing runs the caller again, so most moves send none.
  const lastSent = useRef(place);
  function moveTo(viewport: Viewport, rowHeight: number): void {
    const next = placeOf(viewport, rowHeight);
    if (shallowEqual(next, place) && shallowEqual(next, lastSent.current)) return;
    lastSent.current = next;
    setPlace(next);
  }
  return { ...asked, scrollY, viewHeight: viewHeight + slack, isScrolled, moveTo };
}
