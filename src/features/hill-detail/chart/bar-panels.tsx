import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { HourReading } from '@/core/score/rules/readings';
import { useTheme } from '@/shared/ui/appearance';
import { Text } from '@/shared/ui/text';
import { ChartText, Panel, type TimeAxis } from './frame';

interface Props {
  hours: readonly HourReading[];
  axis: TimeAxis;
}

const HEIGHTS = { fall: 52, figure: 18, thunder: 18, cloud: 20 };
/** The scale never shrinks below this, so that drizzle looks like drizzle. */
const LEAST_FALL_SCALE_MM = 3;
/** From its top left corner, 9 wide and 14 tall. */
const BOLT = 'm3 0h5l-3 5.5h4l-7.5 8.5 2-6.5h-3.5z';

/** What falls is drawn over the hour that ends at its stamp. */
export function FallPanel({ hours, axis }: Props): ReactElement {
  const theme = useTheme();
  const middleX = (hour: number): number => axis.x(hour - 0.5);
  const bolts = hours
    .filter(({ thunder }) => thunder === 'possible' || thunder === 'likely')
    .map(({ hour }) => `M${middleX(hour) - 4.5} 3${BOLT}`)
    .join('');
  const floor = HEIGHTS.fall + (bolts ? HEIGHTS.thunder : 0);
  const peakMm = Math.max(...hours.map(({ precipMm }) => precipMm ?? 0));
  const peak = hours.find(({ precipMm }) => precipMm === peakMm);
  const heightOf = (mm: number): number =>
    (mm / Math.max(LEAST_FALL_SCALE_MM, peakMm)) * (HEIGHTS.fall - HEIGHTS.figure);
  const bars = hours.map(({ hour, precipMm }) => ({
    x: middleX(hour),
    height: precipMm && heightOf(precipMm),
  }));
  const title = (
    <>
      Rain or snow, mm an hour
      {bolts !== '' && (
        <Text variant="tag" tone="danger">
          ; bolts mark thunder
        </Text>
      )}
    </>
  );
  return (
    <Panel title={title} axis={axis} height={floor}>
      <Bars bars={bars} axis={axis} floor={floor} fill={theme.action} />
      {peak && peakMm > 0 && (
        <ChartText x={middleX(peak.hour)} y={floor - heightOf(peakMm) - 4} colour={theme.action}>
          {peakMm.toFixed(1)}
        </ChartText>
      )}
      {bolts !== '' && <Path testID="thunder-bolts" d={bolts} fill={theme.danger} />}
    </Panel>
  );
}

export function CloudPanel({ hours, axis }: Props): ReactElement {
  const { muted } = useTheme();
  const floor = HEIGHTS.cloud;
  const bars = hours.map(({ hour, cloud }) => ({
    x: axis.x(hour),
    height: cloud && (cloud === 'none' ? 0 : floor),
  }));
  return (
    <Panel title="Summit in cloud" axis={axis} height={floor}>
      <Bars bars={bars} axis={axis} floor={floor} fill={muted} />
    </Panel>
  );
}

interface BarsProps {
  bars: readonly { x: number; height: number | null }[];
  axis: TimeAxis;
  floor: number;
  fill: string;
}

/** An unknown hour shows "?", since an empty space would read as a dry or clear one. */
function Bars({ bars, axis, floor, fill }: BarsProps): ReactElement {
  const { danger, muted } = useTheme();
  const width = axis.hourWidth - 2;
  if (bars.every(({ height }) => height === 0)) {
    return (
      <ChartText x={axis.width / 2} y={floor / 2 + 4} colour={muted}>
        None forecast
      </ChartText>
    );
  }
  const path = bars.map(({ x, height }) =>
    height ? `M${x - width / 2} ${floor}v${-height}h${width}v${height}z` : '',
  );
  return (
    <>
      <Path d={path.join('')} fill={fill} />
      {bars
        .filter(({ height }) => height === null)
        .map(({ x }) => (
          <ChartText key={x} x={x} y={floor - 5} colour={danger}>
            ?
          </ChartText>
        ))}
    </>
  );
}
