import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { hourName } from '@/core/calendar/date-names';
import { clamp } from '@/core/score/arithmetic';
import { WATCH } from '@/core/score/rules/limits';
import type { HourReading } from '@/core/score/rules/readings';
import { WATCHED_HOURS } from '@/core/score/rules/summit';
import { spokenHours } from '@/core/score/words/spoken-hours';
import { WINDOW_NAME } from '@/core/score/words/timing';
import type { WindUnit } from '@/core/units';
import { useTheme } from '@/shared/ui/appearance';
import { Text } from '@/shared/ui/text';
import { MAX_CONTENT_WIDTH, space } from '@/shared/ui/theme';
import { CloudPanel, FallPanel } from './bar-panels';
import { ChartText, type TimeAxis } from './frame';
import { TempPanel, WindPanel } from './line-panels';

interface Props {
  hours: readonly HourReading[];
  sunriseHour: number;
  sunsetHour: number;
  nowHour: number;
  windUnit: WindUnit;
}

/** The first hour's rain falls in the hour before it. */
const SPAN = { fromHour: WATCH.firstHour - 1, toHour: WATCH.lastHour + 0.5 };
const TICKS = WATCHED_HOURS.filter((hour) => hour % 3 === 0);
/** Half the width of "Now", and how near it a tick's figure can stand. */
const NOW_ROOM = { toEdge: 14, toTick: 22 };

function HourAxis({ axis }: { axis: TimeAxis }): ReactElement {
  const { muted, ink } = useTheme();
  const { width, x, nowHour } = axis;
  const nowX =
    nowHour === undefined ? undefined : clamp(x(nowHour), NOW_ROOM.toEdge, width - NOW_ROOM.toEdge);
  const ticks = TICKS.filter((hour) => Math.abs(x(hour) - (nowX ?? Infinity)) > NOW_ROOM.toTick);
  return (
    <Svg width={width} height={14}>
      {ticks.map((hour) => (
        <ChartText key={hour} x={x(hour)} y={11} colour={muted}>
          {hourName(hour).slice(0, 2)}
        </ChartText>
      ))}
      {nowX !== undefined && (
        <ChartText x={nowX} y={11} colour={ink}>
          Now
        </ChartText>
      )}
    </Svg>
  );
}

export function HourlyChart(props: Props): ReactElement {
  const { hours, windUnit, sunriseHour, sunsetHour, nowHour } = props;
  // The likely width, so that layout seldom has the chart drawn a second time.
  const screenWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [width, setWidth] = useState(screenWidth - 2 * space.lg);
  const hourWidth = width / (SPAN.toHour - SPAN.fromHour);
  const axis: TimeAxis = {
    width,
    hourWidth,
    x: (hour) => (hour - SPAN.fromHour) * hourWidth,
    sunriseHour,
    sunsetHour,
    nowHour: nowHour >= SPAN.fromHour && nowHour <= SPAN.toHour ? nowHour : undefined,
  };
  const arrows = hours.some(({ windFrom }) => windFrom) ? ' Arrows fly with the wind.' : '';
  return (
    <>
      <View
        accessible
        role="img"
        testID="hourly-chart"
        aria-label={spokenHours(hours, windUnit)}
        onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
        style={styles.chart}
      >
        <WindPanel hours={hours} axis={axis} unit={windUnit} />
        <HourAxis axis={axis} />
        <TempPanel hours={hours} axis={axis} />
        <FallPanel hours={hours} axis={axis} />
        <CloudPanel hours={hours} axis={axis} />
        <HourAxis axis={axis} />
      </View>
      <Text variant="small" tone="muted">
        {`Dotted lines mark the scored hours, ${WINDOW_NAME}. In the shaded hours the sun is down.${arrows}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.xs } });
