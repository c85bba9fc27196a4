import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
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
}

interface LabelProps {
  x: number;
  y: number;
  colour: string;
  children: string;
}

export function Label({ x, y, colour, children }: LabelProps): ReactElement {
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

/** One measure through the day, over shading for darkness and rules round the scored hours. */
export function Panel({ title, axis, height, children }: PanelProps): ReactElement {
  const theme = useTheme();
  const { width, x } = axis;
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
        {[WINDOW.firstHour, WINDOW.lastHour].map((hour) => (
          <Line
            key={hour}
            x1={x(hour)}
            x2={x(hour)}
            y2={height}
            stroke={theme.keyline}
            strokeDasharray="2 3"
          />
        ))}
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.xxs } });
