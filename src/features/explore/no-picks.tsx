import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { type Checking, noPicksWords } from '@/core/picks/checking-words';
import { useRefreshForecasts } from '@/hooks/use-forecasts';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersCleared } from '@/shared/store/view-slice';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';

export function NoPicks({ checking }: { checking: Checking }): ReactElement {
  const dispatch = useAppDispatch();
  const refresh = useRefreshForecasts();
  const minScore = useAppSelector((state) => state.view.minScore);
  const { title, text, offersCheck } = noPicksWords(checking, minScore);
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState icon="mountain" title={title} text={text}>
        {offersCheck && <Button kind="primary" label="Check them all" onPress={refresh} />}
        <Button label="Clear filters" onPress={() => dispatch(filtersCleared())} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
