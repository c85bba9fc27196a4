import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch } from '@/hooks/use-store';
import { safetyAcknowledged } from '@/shared/store/settings-slice';
import { useTheme } from '@/shared/ui/appearance';
import { Button } from '@/shared/ui/button';
import { Contours } from '@/shared/ui/contours';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { SafetyAdvice } from './safety-advice';

export function FirstLaunchScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { ink, hairline } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.lg);
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <View style={[styles.masthead, { borderColor: ink }]}>
          <Contours />
          <Text variant="legend" tone="contour" maxScale={1.3}>
            Hill Weather · Safety notice
          </Text>
          <Text role="heading" variant="figure" maxScale={1.1}>
            Before you set off
          </Text>
        </View>
        <View style={styles.advice}>
          <SafetyAdvice />
          <Text variant="small" tone="muted">
            The app keeps an anonymous usage and crash log on this device. It is never sent, and you
            can turn it off in Settings.
          </Text>
        </View>
      </ScrollView>
      <View style={[styles.action, { paddingBottom, borderColor: hairline }]}>
        <Button kind="primary" label="Got it" onPress={() => dispatch(safetyAcknowledged())} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  masthead: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.xs,
    minHeight: 110,
    maxHeight: 260,
    padding: space.lg,
    borderBottomWidth: 1,
  },
  advice: { padding: space.lg, paddingTop: space.xl, gap: space.xl },
  action: { padding: space.lg, borderTopWidth: 1 },
});
