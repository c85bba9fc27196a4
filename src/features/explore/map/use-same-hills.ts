import { useMemo, useState } from 'react';
import type { Hill } from '@/core/hills/hill';

function sameMembers(a: readonly Hill[], b: readonly Hill[]): boolean {
  if (a.length !== b.length) return false;
  const members = new Set(a);
  return b.every((hill) => members.has(hill));
}

/** Gives the same array until a hill joins or leaves. New scores reorder hills, which is no change. */
export function useSameHills(hills: readonly Hill[]): readonly Hill[] {
  const [kept, setKept] = useState(hills);
  const same = useMemo(() => kept === hills || sameMembers(kept, hills), [kept, hills]);
  if (!same) setKept(hills);
  return same ? kept : hills;
}
