import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CLASSIFICATIONS } from '@/core/hills/hill';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  areaChosen,
  classificationToggled,
  filtersCleared,
  heightChosen,
  heightFilterOf,
  hideTechnicalToggled,
  minScoreChosen,
} from '@/shared/store/view-slice';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';
import { Chip, type ChipProps } from './chip';
import { AreaSheet, HEIGHT_NAMES, HeightSheet, MinScoreSheet } from './filter-sheets';
import { NearMeChip } from './near-me-chip';

type SheetName = 'height' | 'area' | 'minScore';
type Filter = ChipProps & { id: string };

export function FilterBar(): ReactElement {
  const dispatch = useAppDispatch();
  const borderColor = useTheme().hairline;
  // One by one, so that a change of day redraws no chip.
  const classifications = useAppSelector(({ view }) => view.classifications);
  const area = useAppSelector(({ view }) => view.area);
  const height = useAppSelector(({ view }) => heightFilterOf(view));
  const minScore = useAppSelector(({ view }) => view.minScore);
  const hideTechnical = useAppSelector(({ view }) => view.hideTechnical);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);

  const opening = (id: SheetName, label: string, on: boolean): Filter => ({
    id,
    label,
    on,
    opensSheet: true,
    onPress: () => setSheet(id),
  });
  const filters: Filter[] = [
    opening('height', HEIGHT_NAMES[height], height !== 'any'),
    opening('area', area ?? 'Area', area !== null),
    ...CLASSIFICATIONS.map((name) => ({
      id: name,
      label: name,
      on: classifications.includes(name),
      onPress: () => dispatch(classificationToggled(name)),
    })),
    opening('minScore', minScore > 0 ? `Score ${minScore}+` : 'Minimum score', minScore > 0),
    {
      id: 'hideTechnical',
      label: 'Hide technical',
      on: hideTechnical,
      onPress: () => dispatch(hideTechnicalToggled()),
    },
  ];
  const activeIds = filters.filter(({ on }) => on).map(({ id }) => id);
  const activeCount = activeIds.length;
  // Saved filters lead, to be in sight at launch. After that no chip moves under a finger.
  const [leadingIds] = useState(activeIds);
  const leads = ({ id }: Filter): boolean => leadingIds.includes(id);
  const inOrder = [...filters.filter(leads), ...filters.filter((filter) => !leads(filter))];

  return (
    <View style={[styles.bar, { borderColor }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <NearMeChip />
        {inOrder.map(({ id, ...chip }) => (
          <Chip key={id} {...chip} />
        ))}
      </ScrollView>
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
    </View>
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
