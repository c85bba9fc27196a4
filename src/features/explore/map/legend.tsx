import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BAND_NAMES, BANDS } from '@/core/score/rules/bands';
import { useTheme } from '@/shared/ui/appearance';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { discsOf, type PinKind } from './pins';

const KEYS: readonly (PinKind & { name: string })[] = [
  ...BANDS.map(({ band }) => ({ band, hazard: false, name: BAND_NAMES[band] })),
  { band: 'none', hazard: false, name: 'Unknown' },
  { band: 'none', hazard: true, name: 'Hazard' },
];
const DOT_RADIUS = 4;

function Key({ name, ...kind }: (typeof KEYS)[number]): ReactElement {
  const discs = discsOf(kind, useTheme());
  const half = Math.ceil(DOT_RADIUS + (discs[0]?.grow ?? 0));
  return (
    <View style={styles.key}>
      <Svg width={2 * half} height={2 * half}>
        {discs.map(({ colour, grow }) => (
          <Circle key={grow} cx={half} cy={half} r={DOT_RADIUS + grow} fill={colour} />
        ))}
      </Svg>
      <Text variant="tag" maxScale={1.4}>
        {name}
      </Text>
    </View>
  );
}

export const Legend = memo(function Legend(): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.legend, { backgroundColor: theme.paper, borderColor: theme.keyline }]}>
      {KEYS.map((key) => (
        <Key key={key.name} {...key} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: space.xs,
    paddingVertical: space.xs + space.xxs,
    borderBottomWidth: 1,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
