import { line } from 'd3-shape';
import { Fragment, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { ChartText, type TimeAxis } from './frame';

interface Reading {
  hour: number;
  value: number | null;
}

const FIGURE_EVERY_HOURS = 3;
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
  format: (value: number) => string;
  /** Rings the lowest reading, with its figure beneath. */
  marksLowest?: boolean;
}

/** A line with a figure every few hours and at its peak. An unknown hour leaves a gap. */
export function Trace(props: Props): ReactElement {
  const { readings, axis, y, colour, figures, format, marksLowest } = props;
  const path = line<Reading>()
    .defined(({ value }) => value !== null)
    .x(({ hour }) => axis.x(hour))
    .y(({ value }) => y(value ?? NaN))(readings);
  const values = knownValues(readings);
  const hourOf = (wanted: number): number | undefined =>
    readings.find(({ value }) => value === wanted)?.hour;
  const lowestHour = marksLowest ? hourOf(Math.min(...values)) : undefined;
  const extremes = [hourOf(Math.max(...values)), lowestHour].flatMap((hour) => hour ?? []);
  const hasFigure = (hour: number): boolean =>
    extremes.includes(hour) ||
    (hour % FIGURE_EVERY_HOURS === 0 && extremes.every((other) => Math.abs(hour - other) > 1));
  return (
    <G>
      <Path d={path ?? ''} stroke={colour} strokeWidth={2} strokeLinejoin="round" fill="none" />
      {readings.map(({ hour, value }) => {
        if (value === null || !hasFigure(hour)) return null;
        const [cx, cy] = [axis.x(hour), y(value)];
        const isLowest = hour === lowestHour;
        return (
          <Fragment key={hour}>
            <Circle cx={cx} cy={cy} r={2.5} fill={colour} />
            {isLowest && <Circle cx={cx} cy={cy} r={5} stroke={colour} fill="none" />}
            <ChartText x={cx} y={cy + (figures === 'above' && !isLowest ? -6 : 16)} colour={colour}>
              {format(value)}
            </ChartText>
          </Fragment>
        );
      })}
    </G>
  );
}
