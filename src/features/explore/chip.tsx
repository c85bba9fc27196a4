import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/shared/ui/appearance';
import { Icon, type IconName } from '@/shared/ui/icon';
import { Box } from '@/shared/ui/plain/plain';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';

interface ChipProps {
  label: string;
  on: boolean;
  onPress: () => void;
  icon?: IconName;
  /** It opens a list to choose from, and is not itself a toggle. */
  opensSheet?: boolean;
}

export function Chip({ label, on, onPress, icon, opensSheet = false }: ChipProps): ReactElement {
  const { action, keyline, panel } = useTheme();
  const tone = on ? 'onFill' : 'ink';
  const colours = { backgroundColor: on ? action : panel, borderColor: on ? action : keyline };
  return (
    <Touchable
      role={opensSheet ? 'button' : 'checkbox'}
      aria-checked={opensSheet ? undefined : on}
      onPress={onPress}
    >
      <Box style={[styles.chip, colours]}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="control" tone={tone} maxScale={1.5}>
          {label}
        </Text>
        {opensSheet && <Icon name="down" tone={tone} size={16} />}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs + 1,
    borderWidth: 1,
  },
});
