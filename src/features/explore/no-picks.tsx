import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersCleared } from '@/shared/store/view-slice';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';

interface Props {
  /** Some hills pass the other filters, so it is the minimum score that leaves none. */
  scoresTooLow: boolean;
  stillChecking: boolean;
}

export function NoPicks({ scoresTooLow, stillChecking }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const minScore = useAppSelector((state) => state.view.minScore);
  const words = scoresTooLow
    ? {
        title: `No hill ${stillChecking ? 'checked so far' : 'here'} scores ${minScore} or more`,
        text: 'Try another day, or a lower minimum.',
      }
    : { title: 'No hills match these filters', text: 'This area has none on the lists chosen.' };
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState icon="mountain" {...words}>
        <Button label="Clear filters" onPress={() => dispatch(filtersCleared())} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
