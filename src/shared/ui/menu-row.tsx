import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './appearance';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

interface Words {
  label: string;
  detail?: string;
}

function RowWords({ label, detail }: Words): ReactElement {
  return (
    <View style={styles.words}>
      <Text variant="strong">{label}</Text>
      {detail !== undefined && (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Leads somewhere else. */
export function LinkRow({ onPress, ...words }: Words & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowWords {...words} />
      <Icon name="next" tone="action" />
    </Touchable>
  );
}

interface ChoiceRowProps extends Words {
  /** A switch stands alone; a radio is one of a set. */
  role: 'switch' | 'radio';
  checked: boolean;
  onPress: () => void;
}

/** The whole row is the control, so it can be hit with gloves on. */
export function ChoiceRow({ role, checked, onPress, ...words }: ChoiceRowProps): ReactElement {
  const theme = useTheme();
  const colours = checked
    ? { backgroundColor: theme.action, borderColor: theme.action }
    : { backgroundColor: theme.panel, borderColor: theme.keyline };
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={styles.row}>
      <RowWords {...words} />
      {role === 'switch' ? (
        <View style={[styles.track, colours, checked && styles.trackOn]}>
          <View
            style={[styles.thumb, { backgroundColor: checked ? theme.onFill : theme.keyline }]}
          />
        </View>
      ) : (
        <View style={[styles.radio, colours]}>
          {checked && <Icon name="check" tone="onFill" size={16} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
  radio: {
    borderRadius: 12,
    width: 24,
    height: 24,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 48, padding: 3, borderWidth: 1 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20 },
});
