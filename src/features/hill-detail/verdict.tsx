import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outlook } from '@/core/picks/outlook';
import type { ScoreLook } from '@/core/picks/score-look';
import { useFontScale } from '@/shared/ui/appearance';
import { HazardBadge } from '@/shared/ui/badges';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { ScoreRing } from './score-ring';

interface Props {
  heading: string;
  outlook: Outlook;
  look: ScoreLook;
  caveats: string[];
}

/** The score, never without its hazard and the sentence that says what it means. */
export function Verdict({ heading, outlook, look, caveats }: Props): ReactElement {
  const flexBasis = 150 * useFontScale();
  return (
    <View style={styles.verdict}>
      <ScoreRing look={look} />
      <View style={[styles.words, { flexBasis }]}>
        <Text role="heading" aria-level={2} variant="legend" tone="muted">
          {heading}
        </Text>
        {outlook.hazards.slice(0, 1).map((hazard) => (
          <HazardBadge key={hazard.label} {...hazard} />
        ))}
        {outlook.summaries.map((summary) => (
          <Text key={summary} variant={outlook.summaries.length > 1 ? 'body' : 'lead'}>
            {summary}
          </Text>
        ))}
        {caveats.length > 0 && (
          <Text variant="control" tone="danger">
            {caveats.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  words: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: space.xs },
});
