import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Progress } from '@/core/picks/checking-words';
import { useTheme } from './appearance';
import { Icon } from './icon';
import { Notice } from './notice';
import { Box } from './plain/plain';
import { PINNED_MAX_SCALE, Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

export interface ForecastFooterProps {
  /** "Updated 07:10", once there is a forecast. */
  updated?: string;
  stale: boolean;
  progress?: Progress;
  problem?: string;
  onRefresh: () => void;
  onOpenCredit: () => void;
}

function ProgressBar({ label, share = 0, advice }: Progress): ReactElement {
  const { action, actionWash } = useTheme();
  return (
    <Box style={[styles.progress, { backgroundColor: actionWash }]}>
      <Box style={styles.progressWords}>
        <Text variant="tag" maxScale={PINNED_MAX_SCALE}>
          {label}
        </Text>
        {advice !== undefined && (
          <Text variant="tag" tone="muted" maxScale={PINNED_MAX_SCALE}>
            {advice}
          </Text>
        )}
      </Box>
      <Box style={[styles.bar, { width: `${share * 100}%`, backgroundColor: action }]} />
    </Box>
  );
}

/**
 * How far to trust the scores above, and the credit that Open-Meteo's licence asks for. It lies at
 * the foot of the screen so that a message coming or going moves no row.
 */
export function ForecastFooter(props: ForecastFooterProps): ReactElement {
  const { updated, stale, progress, problem, onRefresh, onOpenCredit } = props;
  const theme = useTheme();
  return (
    <Box style={[styles.footer, { borderColor: theme.hairline }]}>
      {problem !== undefined && (
        <Notice pinned announce kind={stale ? 'danger' : 'info'} text={problem} />
      )}
      {progress && <ProgressBar {...progress} />}
      <Box style={styles.line}>
        <Touchable
          accessibilityHint="Checks for a newer forecast"
          onPress={onRefresh}
          style={styles.updated}
        >
          <Icon name={stale ? 'hazard' : 'refresh'} tone={stale ? 'danger' : 'action'} size={14} />
          <Text
            variant="tag"
            tone={stale ? 'danger' : 'muted'}
            maxScale={PINNED_MAX_SCALE}
            style={styles.shrink}
          >
            {stale ? `${updated} · stale` : (updated ?? 'No forecast yet')}
          </Text>
        </Touchable>
        <Touchable role="link" onPress={onOpenCredit} style={styles.shrink}>
          <Text variant="tag" tone="action" maxScale={PINNED_MAX_SCALE} style={styles.credit}>
            Weather data by Open-Meteo.com
          </Text>
        </Touchable>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  progress: { paddingTop: space.xs, gap: space.xxs },
  progressWords: { paddingHorizontal: space.lg },
  bar: { height: 2 },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  updated: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  credit: { textAlign: 'right' },
});
