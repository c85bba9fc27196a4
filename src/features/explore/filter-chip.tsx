import type { Action } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { CLASSIFICATIONS } from '@/core/hills/hill';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  classificationToggled,
  heightFilterOf,
  hideTechnicalToggled,
  type ViewState,
} from '@/shared/store/view-slice';
import { Chip } from './chip';
import { HEIGHT_NAMES } from './filter-sheets';

export type SheetName = 'height' | 'area' | 'minScore';

interface Filter {
  label(view: ViewState): string;
  isOn(view: ViewState): boolean;
  /** The sheet that a tap opens, or the action that it sends. */
  onTap: SheetName | Action;
}

export const FILTERS: readonly Filter[] = [
  {
    label: (view) => HEIGHT_NAMES[heightFilterOf(view)],
    isOn: (view) => heightFilterOf(view) !== 'any',
    onTap: 'height',
  },
  { label: ({ area }) => area ?? 'Area', isOn: ({ area }) => area !== null, onTap: 'area' },
  ...CLASSIFICATIONS.map((name): Filter => ({
    label: () => name,
    isOn: ({ classifications }) => classifications.includes(name),
    onTap: classificationToggled(name),
  })),
  {
    label: ({ minScore }) => (minScore > 0 ? `Score ${minScore}+` : 'Minimum score'),
    isOn: ({ minScore }) => minScore > 0,
    onTap: 'minScore',
  },
  {
    label: () => 'Hide technical',
    isOn: ({ hideTechnical }) => hideTechnical,
    onTap: hideTechnicalToggled(),
  },
];

interface Props {
  filter: Filter;
  onOpen: (sheet: SheetName) => void;
}

/** Watches its own filter alone, so that a tap redraws no other chip. */
export function FilterChip({ filter, onOpen }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const label = useAppSelector(({ view }) => filter.label(view));
  const on = useAppSelector(({ view }) => filter.isOn(view));
  const { onTap } = filter;
  return typeof onTap === 'string' ? (
    <Chip opensSheet label={label} on={on} onPress={() => onOpen(onTap)} />
  ) : (
    <Chip label={label} on={on} onPress={() => dispatch(onTap)} />
  );
}
