import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './appearance';
import { Box } from './plain/plain';
import { Text } from './text';
import { space } from './theme';

/** A ruled heading, as in a map's legend, over spaced content. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const borderColor = useTheme().keyline;
  return (
    <Box style={styles.section}>
      <Box style={[styles.heading, { borderColor }]}>
        <Text role="heading" aria-level={2} variant="legend" tone="muted">
          {title}
        </Text>
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { paddingBottom: space.xs, borderBottomWidth: 1 },
});
