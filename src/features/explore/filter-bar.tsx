import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/use-store';
import {
  areaChosen,
  filtersCleared,
  heightChosen,
  heightFilterOf,
  minScoreChosen,
} from '@/shared/store/view-slice';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { Box } from '@/shared/ui/plain/plain';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';
import { FilterChip, FILTERS, type SheetName } from './filter-chip';
import { AreaSheet, HeightSheet, MinScoreSheet } from './filter-sheets';
import { NearMeChip } from './near-me-chip';

/** Saved filters lead, to be in sight at launch. After that no chip moves under a finger. */
function Chips({ onOpen }: { onOpen: (sheet: SheetName) => void }): ReactElement {
  const store = useAppStore();
  const [inOrder] = useState(() => {
    const { view } = store.getState();
    return [...FILTERS.filter((it) => it.isOn(view)), ...FILTERS.filter((it) => !it.isOn(view))];
  });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <NearMeChip />
      {inOrder.map((filter, place) => (
        <FilterChip key={place} filter={filter} onOpen={onOpen} />
      ))}
    </ScrollView>
  );
}

export function FilterBar(): ReactElement {
  const dispatch = useAppDispatch();
  const borderColor = useTheme().hairline;
  const activeCount = useAppSelector(({ view }) => FILTERS.filter((it) => it.isOn(view)).length);
  const area = useAppSelector(({ view }) => view.area);
  const height = useAppSelector(({ view }) => heightFilterOf(view));
  const minScore = useAppSelector(({ view }) => view.minScore);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Box style={[styles.bar, { borderColor }]}>
      <Chips onOpen={setSheet} />
      {/* A chip that is on may be scrolled out of sight, so the count stays pinned. */}
      {activeCount > 0 && (
        <Touchable
          aria-label={`Clear filters, ${activeCount} on`}
          onPress={() => dispatch(filtersCleared())}
          style={[styles.clear, { borderColor }]}
        >
          <Icon name="close" tone="action" size={16} />
          <Text variant="control" tone="action" maxScale={1.5}>
            {activeCount}
          </Text>
        </Touchable>
      )}
      {sheet === 'height' && (
        <HeightSheet
          chosen={height}
          onClose={closeSheet}
          onChoose={(chosen) => dispatch(heightChosen(chosen))}
        />
      )}
      {sheet === 'area' && (
        <AreaSheet
          chosen={area}
          onClose={closeSheet}
          onChoose={(chosen) => dispatch(areaChosen(chosen))}
        />
      )}
      {sheet === 'minScore' && (
        <MinScoreSheet
          chosen={minScore}
          onClose={closeSheet}
          onChoose={(chosen) => dispatch(minScoreChosen(chosen))}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xxs },
  clear: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
  },
});
