import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ChosenDates } from '@/core/calendar/day-choice';
import type { HillId } from '@/core/hills/hill';
import { useBriefing } from '@/hooks/use-briefing';
import { useFontScale } from '@/shared/ui/appearance';
import { HazardBadge } from '@/shared/ui/badges';
import { Box } from '@/shared/ui/plain/plain';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { ScoreRing } from './score-ring';

/** The score, never without its worst hazard and the sentence that says what it means. */
export function Headline({ hillId, dates }: { hillId: HillId; dates: ChosenDates }): ReactElement {
  const { briefing, look, caveats } = useBriefing(hillId, dates);
  const { summary, betterDay } = briefing;
  const sentences = betterDay ? [summary, betterDay.summarise()] : [summary];
  const [worst] = briefing.hazards;
  const flexBasis = 150 * useFontScale();
  return (
    <Box style={styles.headline}>
      <ScoreRing look={look} />
      <Box style={[styles.words, { flexBasis }]}>
        {worst && <HazardBadge {...worst} />}
        {sentences.map((sentence) => (
          <Text key={sentence} variant={sentences.length > 1 ? 'body' : 'lead'}>
            {sentence}
          </Text>
        ))}
        {caveats.length > 0 && (
          <Text variant="control" tone="danger">
            {caveats.join(' · ')}
          </Text>
        )}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: space.xs,
  },
});
