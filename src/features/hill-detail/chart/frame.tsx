import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { WINDOW } from '@/core/score/rules/limits';
import { useTheme } from '@/shared/ui/appearance';
import { Text } from '@/shared/ui/text';
import { FONTS, space } from '@/shared/ui/theme';

/** The time axis that every panel of the chart shares. Hours may be fractions. */
export interface TimeAxis {
  width: number;
  hourWidth: number;
  x: (hour: number) => number;
  sunriseHour: number;
  sunsetHour: number;
  /** Undefined when now is off the chart. */
  nowHour: number | undefined;
}

interface ChartTextProps {
  x: number;
  y: number;
  colour: string;
  children: string;
}

export function ChartText({ x, y, colour, children }: ChartTextProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={y}
      fill={colour}
      fontFamily={FONTS.semibold}
      fontSize={12}
      textAnchor="middle"
    >
      {children}
    </SvgText>
  );
}

interface PanelProps {
  title: ReactNode;
  axis: TimeAxis;
  height: number;
  children: ReactNode;
}

/** One measure through the day, over shading for darkness and rules for the scored hours and now. */
export function Panel({ title, axis, height, children }: PanelProps): ReactElement {
  const theme = useTheme();
  const { width, x, nowHour } = axis;
  const dawnX = Math.max(0, x(axis.sunriseHour));
  const duskX = Math.min(width, x(axis.sunsetHour));
  return (
    <View style={styles.panel}>
      <Text variant="tag" tone="muted">
        {title}
      </Text>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={theme.chart.night} />
        <Rect x={dawnX} width={duskX - dawnX} height={height} fill={theme.chart.day} />
        <Path
          d={`M${x(WINDOW.firstHour)} 0V${height}M${x(WINDOW.lastHour)} 0V${height}`}
          stroke={theme.keyline}
          strokeDasharray="2 3"
        />
        {children}
        {nowHour !== undefined && (
          <Line x1={x(nowHour)} x2={x(nowHour)} y2={height} stroke={theme.ink} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xxs } });
