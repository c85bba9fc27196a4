import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { hourName } from '@/core/calendar/date-names';
import type { ChartHour } from '@/core/forecast/hill-forecast';
import { WINDOW_NAME } from '@/core/score/words/timing';
import { formatTemp, formatWind, type WindUnit } from '@/core/units';
import { useTheme } from '@/shared/ui/appearance';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Label, type TimeAxis } from './frame';
import { CloudPanel, PrecipPanel, TempPanel, WindPanel } from './panels';

interface Props {
  hours: readonly ChartHour[];
  sunriseHour: number;
  sunsetHour: number;
  windUnit: WindUnit;
}

const TICK_EVERY_HOURS = 3;
const WIDTH_BEFORE_LAYOUT = 288;

function spoken(chartHour: ChartHour, unit: WindUnit): string {
  const { hour, windKmh, gustKmh, tempC, precipMm, inCloud } = chartHour;
  const say = <Value,>(value: Value | null, words: (known: Value) => string): string =>
    value === null ? 'unknown' : words(value);
  return [
    `${hourName(hour)} wind ${say(windKmh, (kmh) => formatWind(kmh, unit))}`,
    `gusts ${say(gustKmh, (kmh) => formatWind(kmh, unit))}`,
    `temperature ${say(tempC, formatTemp)}`,
    `rain or snow ${say(precipMm, (mm) => `${mm.toFixed(1)} mm`)}`,
    `summit ${say(inCloud, (is) => (is ? 'in cloud' : 'clear'))}`,
  ].join(', ');
}

export function HourlyChart({ hours, windUnit, ...sun }: Props): ReactElement {
  const { muted } = useTheme();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const hourWidth = width / hours.length;
  const firstHour = hours[0]?.hour ?? 0;
  const axis: TimeAxis = {
    width,
    hourWidth,
    x: (hour) => (hour - firstHour + 0.5) * hourWidth,
    ...sun,
  };
  const ticks = hours.filter(({ hour }) => hour % TICK_EVERY_HOURS === 0);
  const hourLabels = (
    <Svg width={width} height={14}>
      {ticks.map(({ hour }) => (
        <Label key={hour} x={axis.x(hour)} y={11} colour={muted}>
          {hourName(hour).slice(0, 2)}
        </Label>
      ))}
    </Svg>
  );
  return (
    <>
      <View
        accessible
        role="img"
        testID="hourly-chart"
        aria-label={ticks.map((tick) => spoken(tick, windUnit)).join('. ')}
        onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
        style={styles.chart}
      >
        <WindPanel hours={hours} axis={axis} unit={windUnit} />
        {hourLabels}
        <TempPanel hours={hours} axis={axis} />
        <PrecipPanel hours={hours} axis={axis} />
        <CloudPanel hours={hours} axis={axis} />
        {hourLabels}
      </View>
      <Text variant="small" tone="muted">
        {`Dotted lines mark the scored hours, ${WINDOW_NAME}. In the shaded hours the sun is down.`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.xs } });
