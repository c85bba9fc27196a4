import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import type { Hill } from '@/core/hills/hill';
import { useBriefing } from '@/hooks/use-briefing';
import { useChosenDates } from '@/hooks/use-chosen-day';
import { useTheme } from '@/shared/ui/appearance';
import { IconButton } from '@/shared/ui/button';
import { HillRow } from '@/shared/ui/hill-row';
import { type HillRowLayout, useHillRowLayout } from '@/shared/ui/hill-row-layout';
import { Icon } from '@/shared/ui/icon';
import { space, TOUCH_TARGET } from '@/shared/ui/theme';
import { SwipeToRemove } from './swipe-to-remove';
import { WEEK_HEIGHT, WeekScores } from './week-scores';

export interface FavouriteActions {
  onRemove: (hill: Hill) => void;
  /** Opens the same actions as buttons, for anyone who cannot swipe or drag. */
  onOptions: (hill: Hill) => void;
}

interface Props extends FavouriteActions {
  hill: Hill;
  drag: PanGesture;
}

const useHeadLayout = (): HillRowLayout =>
  useHillRowLayout(useChosenDates().length, TOUCH_TARGET - space.md);

/** Cut from the foot of the hill's own row, with the hairline that would part it from its week. */
const TRIM = space.xxs;

export const useFavouriteRowHeight = (): number => useHeadLayout().height - TRIM + WEEK_HEIGHT + 1;

export function FavouriteRow({ hill, drag, onRemove, onOptions }: Props): ReactElement {
  const { hairline, paper } = useTheme();
  const briefing = useBriefing(hill.id, useChosenDates());
  const layout = useHeadLayout();
  // On the web, the mouse button coming up after a swipe would also click the row.
  const [swiping, setSwiping] = useState(false);
  return (
    <SwipeToRemove
      testID={`swipe-${hill.id}`}
      isSwiping={swiping}
      onSwiping={setSwiping}
      onRemove={() => onRemove(hill)}
    >
      <View style={[styles.row, { backgroundColor: paper, borderColor: hairline }]}>
        <View style={[styles.head, { height: layout.height - TRIM }]}>
          <View style={styles.hill}>
            <HillRow hill={hill} layout={layout} disabled={swiping} {...briefing} />
          </View>
          <View style={styles.controls}>
            <GestureDetector gesture={drag}>
              <View testID={`drag-${hill.id}`} collapsable={false} style={styles.handle}>
                <Icon name="drag" tone="muted" />
              </View>
            </GestureDetector>
            <IconButton
              icon="more"
              label={`Move or remove ${hill.name}`}
              onPress={() => onOptions(hill)}
            />
          </View>
        </View>
        <WeekScores hillId={hill.id} disabled={swiping} />
      </View>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  head: { flexDirection: 'row', overflow: 'hidden' },
  hill: { flex: 1, marginRight: -space.md },
  controls: { justifyContent: 'space-evenly' },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
