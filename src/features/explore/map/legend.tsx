import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BAND_NAMES, BANDS } from '@/core/score/rules/bands';
import { useTheme } from '@/shared/ui/appearance';
import { Box } from '@/shared/ui/plain/plain';
import { PINNED_MAX_SCALE, Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { discsOf } from './pins';
import type { PinKind } from './types';

type NamedKind = Partial<PinKind> & { name: string };

const PLAIN: PinKind = { style: 'none', flag: null, isStale: false, isPartial: false };

/** What a pin's colour says, and then how far to trust it. */
const KEYS: readonly NamedKind[] = [
  ...BANDS.map(({ band }) => ({ name: BAND_NAMES[band], style: band })),
  { name: 'Danger', style: 'danger', flag: 'serious' },
  { name: 'Caution', flag: 'caution' },
  { name: 'Stale', style: 'great', isStale: true },
  { name: 'Out of date', style: 'outOfDate' },
  { name: 'Partial', style: 'good', isPartial: true },
  { name: 'Unknown' },
];
const DOT_RADIUS = 4.5;

function Key({ name, ...kind }: NamedKind): ReactElement {
  const discs = discsOf({ ...PLAIN, ...kind }, useTheme());
  const half = Math.ceil(DOT_RADIUS + (discs[0]?.grow ?? 0));
  return (
    <Box style={styles.key}>
      <Svg width={2 * half} height={2 * half}>
        {discs.map(({ colour, share, grow }, level) => (
          <Circle key={level} cx={half} cy={half} r={DOT_RADIUS * share + grow} fill={colour} />
        ))}
      </Svg>
      <Text variant="tag" maxScale={PINNED_MAX_SCALE}>
        {name}
      </Text>
    </Box>
  );
}

export function Legend(): ReactElement {
  const theme = useTheme();
  return (
    <Box style={[styles.legend, { backgroundColor: theme.paper, borderColor: theme.keyline }]}>
      {KEYS.map((key) => (
        <Key key={key.name} {...key} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.xs,
    padding: space.xs,
    borderBottomWidth: 1,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
