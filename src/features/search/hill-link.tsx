import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Hill } from '@/core/hills/hill';
import { openHill } from '@/shared/navigation';
import { useFontScale, useTheme } from '@/shared/ui/appearance';
import { HillPlace } from '@/shared/ui/hill-place';
import { Text } from '@/shared/ui/text';
import { space, TYPE } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';

/** Every line of the Search list is this high, so that the list need measure none of them. */
export const useLineHeight = (): number =>
  Math.ceil((TYPE.strong.lineHeight + TYPE.small.lineHeight) * useFontScale()) + 2 * space.sm;

interface Props {
  hill: Hill;
  /** The name to show: the hill's own, or the other name that matched a search. */
  name: string;
}

export function HillLink({ hill, name }: Props): ReactElement {
  const style = { height: useLineHeight(), borderColor: useTheme().hairline };
  return (
    <Touchable
      testID={`search-row-${hill.id}`}
      onPress={() => openHill(hill.id)}
      style={[styles.row, style]}
    >
      <Text variant="strong" numberOfLines={1}>
        {name}
        {name !== hill.name && <Text tone="muted">{` (${hill.name})`}</Text>}
      </Text>
      <HillPlace hill={hill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, borderBottomWidth: 1 } });
