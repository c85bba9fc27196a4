import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space } from './theme';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} tone="contour" size={40} />
      <Text variant="lead" style={styles.centred}>
        {title}
      </Text>
      {text !== undefined && (
        <Text tone="muted" style={styles.centred}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  centred: { textAlign: 'center' },
});
