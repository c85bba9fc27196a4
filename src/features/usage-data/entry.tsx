import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';

interface Props {
  title: string;
  /** A time or a count, at the end of the title's line. */
  aside?: string;
  text?: string;
}

export function Entry({ title, aside, text }: Props): ReactElement {
  return (
    <View>
      <View style={styles.line}>
        <Text variant="control">{title}</Text>
        <Text variant="small" tone="muted">
          {aside}
        </Text>
      </View>
      {Boolean(text) && (
        <Text variant="small" tone="muted">
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
