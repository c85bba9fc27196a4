import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/shared/ui/appearance';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';

/** For the bundled coastline. Mapbox draws a credit of its own. */
export function Credit({ note }: { note?: string }): ReactElement {
  const backgroundColor = useTheme().paper;
  return (
    <Text variant="tag" tone="muted" maxScale={1.2} style={[styles.credit, { backgroundColor }]}>
      {note && `${note}\n`}
      Coast: Natural Earth · Not for navigation
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.xs,
    textAlign: 'right',
    pointerEvents: 'none',
  },
});
