import { type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { Hill } from '@/core/hills/hill';
import type { Viewport } from '@/shared/ui/long-list/rows';
import { type Carry, carriedTo } from './carry';

interface Options {
  hills: readonly Hill[];
  rowHeight: number;
  scroller: RefObject<ScrollView | null>;
  viewport: RefObject<Viewport>;
  onMove: (hill: Hill, index: number) => void;
}

export interface Carrier {
  /** The carried row's top within the whole list. */
  top: SharedValue<number>;
  pickUp(hill: Hill): void;
  move(travelY: number): void;
  /** A drag that the system cancelled changes nothing. */
  putDown(isCompleted: boolean): void;
}

function onEachFrame(task: (elapsedMs: number) => void): () => void {
  let lastMs: number | undefined;
  let frame = requestAnimationFrame(step);
  function step(nowMs: number): void {
    frame = requestAnimationFrame(step);
    task(nowMs - (lastMs ?? nowMs));
    lastMs = nowMs;
  }
  return () => cancelAnimationFrame(frame);
}

/** Drag to reorder, for a list that draws only some of its rows. */
export function useCarry({ hills, rowHeight, scroller, viewport, onMove }: Options): {
  carried: { hill: Hill; index: number } | undefined;
  carrier: Carrier;
} {
  const [carried, setCarried] = useState<{ hill: Hill; index: number }>();
  const carry = useRef<Carry & { hill: Hill }>(undefined);
  const top = useSharedValue(0);
  const hill = carried?.hill;
  const rowCount = hills.length;

  // A finger held still at the edge sends no events, so the row is placed on every frame.
  useEffect(() => {
    if (!hill) return undefined;
    return onEachFrame((elapsedMs) => {
      const held = carry.current;
      if (!held) return;
      const shape = { rowCount, rowHeight, viewHeight: viewport.current.viewHeight };
      const next = carriedTo(held, shape, elapsedMs);
      if (next.scrollY !== held.scrollY)
        scroller.current?.scrollTo({ y: next.scrollY, animated: false });
      held.scrollY = next.scrollY;
      top.set(next.top);
      setCarried((now) => (now && now.index !== next.index ? { hill, index: next.index } : now));
    });
  }, [hill, rowCount, rowHeight, scroller, viewport, top]);

  const carrier: Carrier = {
    top,
    pickUp(picked) {
      const index = hills.indexOf(picked);
      const { scrollY } = viewport.current;
      carry.current = { hill: picked, startY: index * rowHeight - scrollY, travelY: 0, scrollY };
      top.set(index * rowHeight);
      setCarried({ hill: picked, index });
    },
    move(travelY) {
      if (carry.current) carry.current.travelY = travelY;
    },
    putDown(isCompleted) {
      const held = carry.current;
      carry.current = undefined;
      setCarried(undefined);
      if (!held || !isCompleted) return;
      const { index } = carriedTo(
        held,
        { rowCount, rowHeight, viewHeight: viewport.current.viewHeight },
        0,
      );
      if (index !== hills.indexOf(held.hill)) onMove(held.hill, index);
    },
  };
  return { carried, carrier };
}
