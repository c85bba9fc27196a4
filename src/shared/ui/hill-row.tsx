import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Hill } from '@/core/hills/hill';
import type { Outlook } from '@/core/picks/outlook';
import type { ScoreLook } from '@/core/picks/score-look';
import { formatKm, formatMetres } from '@/core/units';
import { openHill } from '@/shared/navigation';
import { useFontScale, useTheme } from './appearance';
import { BADGE_BORDER, HazardBadge, HillBadges } from './badges';
import { HillPlace } from './hill-place';
import { PILL_MAX_SCALE, ScorePill } from './score-pill';
import { Text } from './text';
import { space, TYPE } from './theme';
import { Touchable } from './touchable';

interface HillRowProps {
  hill: Hill;
  outlook: Outlook;
  look: ScoreLook;
  /** Reasons to trust the score less, in a word or two each. */
  caveats: string[];
  distanceKm?: number;
  disabled?: boolean;
}

const PILL_WIDTH = 52;
const PADDING = space.sm + space.xxs;
const GAP = space.xxs;
/** Below this width at normal text size, most summaries need a third line. */
const ROOMY_WIDTH = 360;

interface RowLayout {
  height: number;
  badgesHeight: number;
  pillWidth: number;
  summaryLines: number;
}

/** Every row is the same height, so that a long list need measure none of them. */
export function useHillRowLayout(): RowLayout {
  const scale = useFontScale();
  const summaryLines = useWindowDimensions().width / scale < ROOMY_WIDTH ? 3 : 2;
  const badgesHeight = TYPE.tag.lineHeight * scale + 2 * BADGE_BORDER;
  const textHeight = (TYPE.strong.lineHeight + (1 + summaryLines) * TYPE.small.lineHeight) * scale;
  return {
    height: Math.ceil(textHeight + badgesHeight + 4 * GAP + 2 * PADDING),
    badgesHeight,
    pillWidth: PILL_WIDTH * Math.min(scale, PILL_MAX_SCALE),
    summaryLines,
  };
}

const spoken = ({ hill, outlook, look, caveats, distanceKm }: HillRowProps): string =>
  [
    hill.name,
    look.spoken,
    ...outlook.hazards.map(({ label }) => label),
    ...caveats,
    ...outlook.summaries,
    hill.technical && 'Technical',
    distanceKm !== undefined && `${formatKm(distanceKm)} away`,
    formatMetres(hill.heightM),
    hill.area,
    ...hill.classifications,
  ]
    .filter(Boolean)
    .join('; ');

export function HillRow(props: HillRowProps): ReactElement {
  const { hill, outlook, look, caveats, distanceKm, disabled } = props;
  const { hairline, paper } = useTheme();
  const { height, badgesHeight, pillWidth, summaryLines } = useHillRowLayout();
  const linesEach = Math.floor(summaryLines / outlook.summaries.length);
  return (
    <Touchable
      testID={`hill-row-${hill.id}`}
      aria-label={spoken(props)}
      disabled={disabled}
      onPress={() => openHill(hill.id)}
      style={[styles.row, { height, borderColor: hairline, backgroundColor: paper }]}
    >
      <View style={[styles.score, { width: pillWidth }]}>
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
      </View>
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {hill.name}
          </Text>
          {distanceKm !== undefined && <Text variant="control">{formatKm(distanceKm)}</Text>}
        </View>
        <HillPlace hill={hill} />
        <View style={[styles.badges, { height: badgesHeight }]}>
          {outlook.hazards.slice(0, 1).map((hazard) => (
            <HazardBadge key={hazard.label} {...hazard} />
          ))}
          <HillBadges hill={hill} />
        </View>
        {outlook.summaries.map((summary) => (
          <Text key={summary} variant="small" numberOfLines={linesEach}>
            {summary}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: PADDING,
    borderBottomWidth: 1,
  },
  score: { alignItems: 'center', paddingTop: space.xxs },
  words: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flex: 1 },
  // Badges that do not fit wrap out of sight, which is why hazards lead.
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginVertical: 2 * GAP,
    overflow: 'hidden',
  },
});
