import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './appearance';
import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  disabled?: boolean;
}

export function Button({ label, kind = 'secondary', icon, ...props }: ButtonProps): ReactElement {
  const theme = useTheme();
  const outline = kind === 'danger' ? 'danger' : 'action';
  const tone = kind === 'primary' ? 'onFill' : outline;
  const backgroundColor = kind === 'primary' ? theme.action : theme.panel;
  return (
    <Touchable style={[styles.button, { backgroundColor, borderColor: theme[outline] }]} {...props}>
      {icon && <Icon name={icon} tone={tone} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'action',
  filled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} tone={tone} filled={filled} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center' },
});
