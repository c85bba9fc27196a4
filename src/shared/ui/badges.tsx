import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Hill } from '@/core/hills/hill';
import type { NamedHazard } from '@/core/picks/briefing';
import { useTheme } from './appearance';
import { filled } from './filled';
import { Icon } from './icon';
import { Box } from './plain/plain';
import { Text } from './text';
import { space } from './theme';

export const BADGE_BORDER = 1;

interface Scaled {
  maxScale?: number;
}

export function HazardBadge({ label, level, maxScale }: NamedHazard & Scaled): ReactElement {
  const { fill, text: color } = useTheme().hazard[level];
  return (
    <Box style={[styles.box, styles.hazard, filled(fill)]}>
      {level !== 'underfoot' && <Icon name="hazard" color={color} size={12} />}
      <Text variant="tag" maxScale={maxScale} numberOfLines={1} color={color} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

export function TechnicalBadge({ maxScale }: Scaled): ReactElement {
  const { contour: borderColor, contourWash: backgroundColor } = useTheme();
  return (
    <Text
      variant="tag"
      tone="contour"
      maxScale={maxScale}
      style={[styles.box, { backgroundColor, borderColor }]}
    >
      Technical
    </Text>
  );
}

export function ClassificationBadges({ hill, maxScale }: { hill: Hill } & Scaled): ReactElement[] {
  const borderColor = useTheme().hairline;
  // Keyed by place, so that a row given another hill keeps its badges' views.
  return hill.classifications.map((name, place) => (
    <Text
      key={place}
      variant="tag"
      tone="muted"
      maxScale={maxScale}
      style={[styles.box, { borderColor }]}
    >
      {name}
    </Text>
  ));
}

/** What is always true of a hill: its hard ground first, then the lists that it is on. */
export function HillBadges({ hill }: { hill: Hill }): ReactElement {
  return (
    <>
      {hill.technical && <TechnicalBadge />}
      <ClassificationBadges hill={hill} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.xs + 1, borderWidth: BADGE_BORDER },
  hazard: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
