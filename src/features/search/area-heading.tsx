import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '@/core/hills/areas';
import { counted } from '@/core/units';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';
import { useLineHeight } from './hill-link';

interface Props {
  area: Area;
  expanded: boolean;
  onPress: () => void;
}

export function AreaHeading({ area, expanded, onPress }: Props): ReactElement {
  const { hairline, actionWash, panel } = useTheme();
  const style = {
    height: useLineHeight(),
    borderColor: hairline,
    backgroundColor: expanded ? actionWash : panel,
  };
  return (
    <Touchable aria-expanded={expanded} onPress={onPress} style={[styles.row, style]}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {area.name}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {`${area.country} · ${counted(area.hills.length, 'hill')}`}
        </Text>
      </View>
      <Icon name={expanded ? 'minus' : 'plus'} tone="action" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
});
