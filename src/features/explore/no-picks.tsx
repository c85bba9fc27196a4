import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { missingScoreMessage } from '@/core/forecast/wording';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersCleared } from '@/shared/store/view-slice';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';

interface Props {
  /** Hills that pass every filter but the minimum score. */
  candidates: number;
  hasForecasts: boolean;
  stillChecking: boolean;
}

export function NoPicks({ candidates, hasForecasts, stillChecking }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const minScore = useAppSelector((state) => state.view.minScore);
  const problem = useAppSelector((state) => state.forecasts.problem);
  let words = {
    title: `No hill ${stillChecking ? 'checked so far' : 'here'} scores ${minScore} or more`,
    text: 'Try another day, or a lower minimum.',
  };
  if (candidates === 0) {
    words = { title: 'No hills match these filters', text: 'Try another area, or more lists.' };
  } else if (!hasForecasts) {
    words = {
      title: missingScoreMessage(problem),
      text: 'A minimum score hides hills with no forecast.',
    };
  }
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState icon="mountain" {...words}>
        <Button label="Clear filters" onPress={() => dispatch(filtersCleared())} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
