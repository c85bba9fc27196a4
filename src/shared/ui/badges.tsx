import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hill } from '@/core/hills/hill';
import { useTheme } from './appearance';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './theme';

export function HazardBadge({ label }: { label: string }): ReactElement {
  const { danger } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: danger, borderColor: danger }]}>
      <Icon name="hazard" tone="onFill" size={12} />
      <Text variant="tag" tone="onFill" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** What is always true of a hill: its hard ground first, then the lists that it is on. */
export function HillBadges({ hill }: { hill: Hill }): ReactElement {
  const { contour, contourWash, hairline } = useTheme();
  return (
    <>
      {hill.technical && (
        <View style={[styles.badge, { backgroundColor: contourWash, borderColor: contour }]}>
          <Text variant="tag" tone="contour">
            Technical
          </Text>
        </View>
      )}
      {hill.classifications.map((name) => (
        <View key={name} style={[styles.badge, { borderColor: hairline }]}>
          <Text variant="tag" tone="muted">
            {name}
          </Text>
        </View>
      ))}
    </>
  );
}

export const BADGE_BORDER = 1;

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.xs + 1,
    borderWidth: BADGE_BORDER,
  },
  label: { flexShrink: 1 },
});
