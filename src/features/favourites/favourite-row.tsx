import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import type { Hill } from '@/core/hills/hill';
import { useChosenDates } from '@/hooks/use-chosen-day';
import { useOutlook } from '@/hooks/use-outlook';
import { useTheme } from '@/shared/ui/appearance';
import { IconButton } from '@/shared/ui/button';
import { HillRow } from '@/shared/ui/hill-row';
import { type HillRowLayout, useHillRowLayout } from '@/shared/ui/hill-row-layout';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { space, TOUCH_TARGET } from '@/shared/ui/theme';

export interface FavouriteRowProps {
  hill: Hill;
  onRemove: (hill: Hill) => void;
  /** Opens the same actions as buttons, for anyone who cannot swipe or drag. */
  onOptions: (hill: Hill) => void;
}

export const useFavouriteRowLayout = (): HillRowLayout =>
  useHillRowLayout(useChosenDates().length, TOUCH_TARGET - space.md);

export const FavouriteRow = memo(function FavouriteRow({
  hill,
  onRemove,
  onOptions,
}: FavouriteRowProps): ReactElement {
  const { danger, hairline, paper } = useTheme();
  const outlook = useOutlook(hill.id, useChosenDates());
  const layout = useFavouriteRowLayout();
  // On the web, the mouse button coming up after a swipe would also click the row.
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      rightThreshold={80}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={() => onRemove(hill)}
      renderRightActions={() => (
        <View aria-hidden style={[styles.remove, { backgroundColor: danger }]}>
          <Text variant="strong" tone="onFill">
            Remove
          </Text>
        </View>
      )}
    >
      <View style={[styles.row, { backgroundColor: paper }]}>
        <View style={styles.hill}>
          <HillRow hill={hill} layout={layout} disabled={swiping} {...outlook} />
        </View>
        <View style={[styles.controls, { borderColor: hairline }]}>
          <Sortable.Handle>
            <View testID={`drag-${hill.id}`} style={styles.handle}>
              <Icon name="drag" tone="muted" />
            </View>
          </Sortable.Handle>
          <IconButton
            icon="more"
            label={`Move or remove ${hill.name}`}
            onPress={() => onOptions(hill)}
          />
        </View>
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  hill: { flex: 1, marginRight: -space.md },
  controls: { justifyContent: 'space-evenly', borderBottomWidth: 1 },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  remove: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', padding: space.xl },
});
