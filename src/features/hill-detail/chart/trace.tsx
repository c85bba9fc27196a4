import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { formatWhole } from '@/core/units';
import { Label, type TimeAxis } from './frame';

export interface Reading {
  hour: number;
  value: number | null;
}

const LABEL_EVERY_HOURS = 3;
/** Room above and below a trace for its figures. */
const MARGIN = 19;

export const knownValues = (readings: readonly Reading[]): number[] =>
  readings.flatMap(({ value }) => value ?? []);

export const verticalScale =
  (min: number, max: number, height: number) =>
  (value: number): number =>
    height - MARGIN - ((value - min) / (max - min)) * (height - 2 * MARGIN);

interface Props {
  readings: readonly Reading[];
  axis: TimeAxis;
  y: (value: number) => number;
  colour: string;
  figures: 'above' | 'below';
}

/** A line with a figure every few hours and at its peak. An unknown hour leaves a gap. */
export function Trace({ readings, axis, y, colour, figures }: Props): ReactElement {
  const path = line<Reading>()
    .defined(({ value }) => value !== null)
    .x(({ hour }) => axis.x(hour))
    .y(({ value }) => y(value ?? NaN))(readings);
  const highest = Math.max(...knownValues(readings));
  const peakHour = readings.find(({ value }) => value === highest)?.hour ?? NaN;
  const hasFigure = (hour: number): boolean =>
    hour === peakHour || (hour % LABEL_EVERY_HOURS === 0 && Math.abs(hour - peakHour) > 1);
  return (
    <G>
      <Path d={path ?? ''} stroke={colour} strokeWidth={2} strokeLinejoin="round" fill="none" />
      {readings.map(
        ({ hour, value }) =>
          value !== null &&
          hasFigure(hour) && (
            <G key={hour}>
              <Circle cx={axis.x(hour)} cy={y(value)} r={2.5} fill={colour} />
              <Label
                x={axis.x(hour)}
                y={y(value) + (figures === 'above' ? -6 : 15)}
                colour={colour}
              >
                {formatWhole(value)}
              </Label>
            </G>
          ),
      )}
    </G>
  );
}
