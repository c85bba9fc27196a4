import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { placeOf } from '@/core/hills/areas';
import type { Hill } from '@/core/hills/hill';
import type { Briefing } from '@/core/picks/briefing';
import type { ScoreLook } from '@/core/picks/score-look';
import { formatKm, formatMetres } from '@/core/units';
import { openHill } from '@/shared/navigation';
import { useTheme } from './appearance';
import { ClassificationBadges, HazardBadge, TechnicalBadge } from './badges';
import { HillPlace } from './hill-place';
import { type HillRowLayout, ROW_SPACING } from './hill-row-layout';
import { Box } from './plain/plain';
import { PILL_MAX_SCALE, ScorePill } from './score-pill';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

interface HillRowProps {
  hill: Hill;
  briefing: Briefing;
  look: ScoreLook;
  /** Reasons to trust the score less, in a word or two each. */
  caveats: string[];
  layout: HillRowLayout;
  distanceKm?: number;
  disabled?: boolean;
}

const spoken = ({ hill, briefing, look, caveats, distanceKm }: HillRowProps): string =>
  [
    hill.name,
    look.spoken,
    ...briefing.hazards.map(({ label }) => label),
    ...caveats,
    briefing.summary,
    briefing.betterDay?.inBrief,
    hill.technical && 'Technical',
    distanceKm !== undefined && `${formatKm(distanceKm)} away`,
    formatMetres(hill.heightM),
    placeOf(hill),
    ...hill.classifications,
  ]
    .filter(Boolean)
    .join('; ');

export function HillRow(props: HillRowProps): ReactElement {
  const { hill, briefing, look, caveats, layout, distanceKm, disabled } = props;
  const { hairline, paper } = useTheme();
  const [worstHazard, ...otherHazards] = briefing.hazards;
  return (
    <Touchable
      testID={`hill-row-${hill.id}`}
      aria-label={spoken(props)}
      disabled={disabled}
      onPress={() => openHill(hill.id)}
      style={[styles.row, { height: layout.height, borderColor: hairline, backgroundColor: paper }]}
    >
      <Box style={[styles.score, { width: layout.pillWidth }]}>
        <ScorePill look={look} testID={`score-${hill.id}`} />
        {caveats.map((caveat) => (
          <Text
            key={caveat}
            variant="tag"
            tone="danger"
            maxScale={PILL_MAX_SCALE}
            numberOfLines={1}
          >
            {caveat}
          </Text>
        ))}
      </Box>
      <Box style={styles.fill}>
        <Box style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.fill}>
            {hill.name}
          </Text>
          {distanceKm !== undefined && <Text variant="control">{formatKm(distanceKm)}</Text>}
        </Box>
        {hill.technical ? (
          <Box style={styles.line}>
            <Box style={styles.shrink}>
              <HillPlace hill={hill} />
            </Box>
            <TechnicalBadge maxScale={PILL_MAX_SCALE} />
          </Box>
        ) : (
          <HillPlace hill={hill} />
        )}
        <Box style={[styles.badges, { height: layout.badgesHeight }]}>
          {worstHazard && (
            <Box style={styles.hazards}>
              <HazardBadge {...worstHazard} maxScale={PILL_MAX_SCALE} />
              {otherHazards.length > 0 && (
                <Text variant="tag" maxScale={PILL_MAX_SCALE}>
                  {`+${otherHazards.length}`}
                </Text>
              )}
            </Box>
          )}
          <ClassificationBadges hill={hill} maxScale={PILL_MAX_SCALE} />
        </Box>
        <Box style={[styles.clipped, { height: layout.summaryHeight }]}>
          <Text testID="row-summary" variant="small" numberOfLines={layout.summaryLines}>
            {briefing.summary}
          </Text>
          {briefing.betterDay && (
            <Text variant="small" tone="muted">
              {briefing.betterDay.inBrief}
            </Text>
          )}
        </Box>
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: ROW_SPACING.afterPill,
    paddingHorizontal: ROW_SPACING.side,
    paddingTop: ROW_SPACING.top,
    borderBottomWidth: 1,
  },
  score: { alignItems: 'center', paddingTop: space.xxs },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // Only classifications can wrap out of sight: the hazard leads, and Technical is on another line.
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginVertical: ROW_SPACING.aroundBadges,
    overflow: 'hidden',
  },
  hazards: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  // The better day gives way, by whole lines, to a long summary of the worse.
  clipped: { overflow: 'hidden' },
});
