import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Heading } from '@/core/picks/picks';
import { useFontScale, useTheme } from '@/shared/ui/appearance';
import { Box } from '@/shared/ui/plain/plain';
import { PINNED_MAX_SCALE, Text } from '@/shared/ui/text';
import { space, TYPE } from '@/shared/ui/theme';

/** Each line fits the narrowest phone at the largest size, so that the height is known. */
const WORDS = {
  dangerous: {
    title: 'Not picks: a serious hazard',
    reason: 'Dangerous, whatever the score.',
    tone: 'danger',
    wash: 'dangerWash',
  },
  outOfDate: {
    title: 'Not picks: out of date',
    reason: 'Newer forecasts suggest worse.',
    tone: 'caution',
    wash: 'cautionWash',
  },
  unscored: {
    title: 'Not picks: no score',
    reason: 'Too little is known of their weather.',
    tone: 'ink',
    wash: 'panel',
  },
} as const satisfies Record<Heading, object>;

export function useHeadingHeight(): number {
  const scale = Math.min(useFontScale(), PINNED_MAX_SCALE);
  return Math.ceil((TYPE.control.lineHeight + TYPE.small.lineHeight) * scale) + 2 * space.xs + 2;
}

export function ListHeading({ heading }: { heading: Heading }): ReactElement {
  const theme = useTheme();
  const height = useHeadingHeight();
  const { title, reason, tone, wash } = WORDS[heading];
  const oneLine = { maxScale: PINNED_MAX_SCALE, numberOfLines: 1 };
  return (
    <Box style={[styles.band, { height, backgroundColor: theme[wash], borderColor: theme[tone] }]}>
      <Text role="heading" aria-level={2} variant="control" tone={tone} {...oneLine}>
        {title}
      </Text>
      <Text variant="small" {...oneLine}>
        {reason}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  band: { justifyContent: 'center', paddingHorizontal: space.lg, borderBottomWidth: 1 },
});
