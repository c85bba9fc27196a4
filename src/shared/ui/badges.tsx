import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hill } from '@/core/hills/hill';
import type { NamedHazard } from '@/core/picks/outlook';
import { useTheme } from './appearance';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './theme';

export function HazardBadge({ label, level }: NamedHazard): ReactElement {
  const { fill, text: color } = useTheme().hazard[level];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: fill }]}>
      {level !== 'underfoot' && <Icon name="hazard" color={color} size={12} />}
      <Text variant="tag" numberOfLines={1} style={[styles.label, { color }]}>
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
