import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CLASSIFICATIONS } from '@/core/hills/hill';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  areaChosen,
  classificationToggled,
  filtersCleared,
  hideTechnicalToggled,
  minScoreChosen,
} from '@/shared/store/view-slice';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';
import { Chip } from './chip';
import { AreaSheet, MinScoreSheet } from './filter-sheets';
import { NearMeChip } from './near-me-chip';

export function FilterBar(): ReactElement {
  const dispatch = useAppDispatch();
  const borderColor = useTheme().hairline;
  const { classifications, area, minScore, hideTechnical } = useAppSelector((state) => state.view);
  const [sheet, setSheet] = useState<'area' | 'minScore' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const activeCount = [...classifications, area, minScore, hideTechnical].filter(Boolean).length;

  return (
    <View style={[styles.bar, { borderColor }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <NearMeChip />
        <Chip
          opensSheet
          label={area ?? 'Area'}
          on={area !== null}
          onPress={() => setSheet('area')}
        />
        {CLASSIFICATIONS.map((name) => (
          <Chip
            key={name}
            label={name}
            on={classifications.includes(name)}
            onPress={() => dispatch(classificationToggled(name))}
          />
        ))}
        <Chip
          opensSheet
          label={minScore > 0 ? `Score ${minScore}+` : 'Minimum score'}
          on={minScore > 0}
          onPress={() => setSheet('minScore')}
        />
        <Chip
          label="Hide technical"
          on={hideTechnical}
          onPress={() => dispatch(hideTechnicalToggled())}
        />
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
      {sheet === 'area' && (
        <AreaSheet
          chosen={area}
          onClose={closeSheet}
          onChoose={(chosen) => {
            dispatch(areaChosen(chosen));
            closeSheet();
          }}
        />
      )}
      {sheet === 'minScore' && (
        <MinScoreSheet
          chosen={minScore}
          onClose={closeSheet}
          onChoose={(chosen) => {
            dispatch(minScoreChosen(chosen));
            closeSheet();
          }}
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
