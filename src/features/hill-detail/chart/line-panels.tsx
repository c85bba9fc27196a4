import type { ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';
import type { HourReading } from '@/core/score/rules/readings';
import { bearingDeg, shownGust } from '@/core/score/words/wind-words';
import { formatWhole, WIND_UNIT_NAMES, windIn, type WindUnit } from '@/core/units';
import { useTheme } from '@/shared/ui/appearance';
import { Text } from '@/shared/ui/text';
import { Panel, type TimeAxis } from './frame';
import { knownValues, Trace, verticalScale } from './trace';

interface Props {
  hours: readonly HourReading[];
  axis: TimeAxis;
}

const HEIGHTS = { wind: 120, arrows: 18, temp: 76 };
// Scales never shrink below these, so that a quiet day looks quiet.
const LEAST_WIND_SCALE_KMH = 60;
const LEAST_TEMP_SPAN_C = 6;

/** A north wind's arrow, which points south: its shaft, then its head. */
const ARROW = [
  ['M', 0, -5.5],
  ['L', 0, 5.5],
  ['M', -3, 2],
  ['L', 0, 5.5],
  ['L', 3, 2],
] as const;

function arrowPath(x: number, y: number, fromDeg: number): string {
  const [sin, cos] = [Math.sin((fromDeg * Math.PI) / 180), Math.cos((fromDeg * Math.PI) / 180)];
  return ARROW.map(
    ([move, across, down]) =>
      `${move}${(x + across * cos - down * sin).toFixed(1)} ${(y + across * sin + down * cos).toFixed(1)}`,
  ).join('');
}

export function WindPanel({ hours, axis, unit }: Props & { unit: WindUnit }): ReactElement {
  const theme = useTheme();
  const wind = hours.map(({ hour, windKmh }) => ({ hour, value: windKmh }));
  const gusts = hours.map(({ hour, gustKmh }) => ({ hour, value: gustKmh }));
  const maxKmh = Math.max(LEAST_WIND_SCALE_KMH, ...knownValues([...wind, ...gusts]));
  const y = verticalScale(0, maxKmh, HEIGHTS.wind);
  const arrowY = HEIGHTS.wind + HEIGHTS.arrows / 2 - 1;
  const arrows = hours
    .map(({ hour, windFrom }) =>
      windFrom ? arrowPath(axis.x(hour), arrowY, bearingDeg(windFrom)) : '',
    )
    .join('');
  const title = (
    <>
      <Text variant="tag">Gusts</Text> (upper line) and{' '}
      <Text variant="tag" tone="action">
        mean wind
      </Text>
      , {WIND_UNIT_NAMES[unit]}
    </>
  );
  return (
    <Panel title={title} axis={axis} height={HEIGHTS.wind + (arrows ? HEIGHTS.arrows : 0)}>
      <Trace
        readings={wind}
        axis={axis}
        y={y}
        colour={theme.action}
        figures="below"
        format={(kmh) => formatWhole(windIn(unit, kmh))}
      />
      <Trace
        readings={gusts}
        axis={axis}
        y={y}
        colour={theme.ink}
        figures="above"
        format={(kmh) => formatWhole(shownGust(kmh, unit))}
      />
      {arrows !== '' && (
        <Path
          testID="wind-arrows"
          d={arrows}
          stroke={theme.action}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      )}
    </Panel>
  );
}

export function TempPanel({ hours, axis }: Props): ReactElement {
  const theme = useTheme();
  const readings = hours.map(({ hour, tempC }) => ({ hour, value: tempC }));
  const min = Math.min(...knownValues(readings));
  const max = Math.max(min + LEAST_TEMP_SPAN_C, ...knownValues(readings));
  const y = verticalScale(min, max, HEIGHTS.temp);
  return (
    <Panel
      title="Air temperature, °C; the coldest hour is ringed"
      axis={axis}
      height={HEIGHTS.temp}
    >
      {min <= 0 && max >= 0 && (
        <Line x2={axis.width} y1={y(0)} y2={y(0)} stroke={theme.keyline} strokeWidth={0.5} />
      )}
      <Trace
        readings={readings}
        axis={axis}
        y={y}
        colour={theme.contour}
        figures="above"
        format={formatWhole}
        marksLowest
      />
    </Panel>
  );
}
