import type { ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import type { ChartHour } from '@/core/forecast/hill-forecast';
import { WIND_UNIT_NAMES, windIn, type WindUnit } from '@/core/units';
import { useTheme } from '@/shared/ui/appearance';
import { Text } from '@/shared/ui/text';
import { Label, Panel, type TimeAxis } from './frame';
import { knownValues, type Reading, Trace, verticalScale } from './trace';

interface Props {
  hours: readonly ChartHour[];
  axis: TimeAxis;
}

const HEIGHTS = { wind: 120, temp: 76, precip: 52, cloud: 20 };
// Scales never shrink below these, so that a quiet day looks quiet.
const LEAST_WIND_SCALE_KMH = 60;
const LEAST_TEMP_SPAN_C = 6;
const LEAST_PRECIP_SCALE_MM = 3;

export function WindPanel({ hours, axis, unit }: Props & { unit: WindUnit }): ReactElement {
  const theme = useTheme();
  const readings = (key: 'windKmh' | 'gustKmh'): Reading[] =>
    hours.map(({ hour, [key]: kmh }) => ({ hour, value: kmh === null ? null : windIn(unit, kmh) }));
  const [wind, gusts] = [readings('windKmh'), readings('gustKmh')];
  const max = Math.max(windIn(unit, LEAST_WIND_SCALE_KMH), ...knownValues([...wind, ...gusts]));
  const y = verticalScale(0, max, HEIGHTS.wind);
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
    <Panel title={title} axis={axis} height={HEIGHTS.wind}>
      <Trace readings={wind} axis={axis} y={y} colour={theme.action} figures="below" />
      <Trace readings={gusts} axis={axis} y={y} colour={theme.ink} figures="above" />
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
    <Panel title="Air temperature, °C" axis={axis} height={HEIGHTS.temp}>
      {min <= 0 && max >= 0 && (
        <Line x2={axis.width} y1={y(0)} y2={y(0)} stroke={theme.keyline} strokeWidth={0.5} />
      )}
      <Trace readings={readings} axis={axis} y={y} colour={theme.contour} figures="above" />
    </Panel>
  );
}

export function PrecipPanel({ hours, axis }: Props): ReactElement {
  const theme = useTheme();
  const floor = HEIGHTS.precip;
  const peakMm = Math.max(...hours.map(({ precipMm }) => precipMm ?? 0));
  const peakHour = hours.find(({ precipMm }) => precipMm === peakMm)?.hour;
  const heightOf = (mm: number): number =>
    (mm / Math.max(LEAST_PRECIP_SCALE_MM, peakMm)) * (floor - 18);
  const isDry = hours.every(({ precipMm }) => precipMm === 0);
  return (
    <Panel title="Rain or snow, mm an hour" axis={axis} height={floor}>
      {isDry && (
        <Label x={axis.width / 2} y={floor / 2 + 4} colour={theme.muted}>
          None forecast
        </Label>
      )}
      {hours.map(({ hour, precipMm }) => (
        <G key={hour}>
          <HourBar
            axis={axis}
            hour={hour}
            floor={floor}
            height={precipMm && heightOf(precipMm)}
            fill={theme.action}
          />
          {hour === peakHour && peakMm > 0 && (
            <Label x={axis.x(hour)} y={floor - heightOf(peakMm) - 4} colour={theme.action}>
              {peakMm.toFixed(1)}
            </Label>
          )}
        </G>
      ))}
    </Panel>
  );
}

export function CloudPanel({ hours, axis }: Props): ReactElement {
  const { muted } = useTheme();
  const floor = HEIGHTS.cloud;
  const isClear = hours.every(({ inCloud }) => inCloud === false);
  return (
    <Panel title="Summit in cloud" axis={axis} height={floor}>
      {isClear && (
        <Label x={axis.width / 2} y={floor / 2 + 4} colour={muted}>
          None forecast
        </Label>
      )}
      {hours.map(({ hour, inCloud }) => (
        <HourBar
          key={hour}
          axis={axis}
          hour={hour}
          floor={floor}
          height={inCloud === null ? null : Number(inCloud) * floor}
          fill={muted}
        />
      ))}
    </Panel>
  );
}

interface HourBarProps {
  axis: TimeAxis;
  hour: number;
  floor: number;
  height: number | null;
  fill: string;
}

/** An unknown hour shows "?", since an empty space would read as a dry or clear one. */
function HourBar({ axis, hour, floor, height, fill }: HourBarProps): ReactElement | null {
  const { danger } = useTheme();
  const width = axis.hourWidth - 2;
  if (height === 0) return null;
  return height === null ? (
    <Label x={axis.x(hour)} y={floor - 5} colour={danger}>
      ?
    </Label>
  ) : (
    <Rect
      x={axis.x(hour) - width / 2}
      y={floor - height}
      width={width}
      height={height}
      fill={fill}
    />
  );
}
