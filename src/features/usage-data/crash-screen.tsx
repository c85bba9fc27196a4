import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { telemetry } from '@/shared/telemetry/telemetry';
import { Appearance, useTheme } from '@/shared/ui/appearance';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { space } from '@/shared/ui/theme';

/** Takes the place of the whole app, so it can rely on none of its providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void telemetry.recordCrash(error, 'render'), [error]);
  return (
    <Appearance>
      <CrashMessage retry={retry} />
    </Appearance>
  );
}

function CrashMessage({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  const backgroundColor = useTheme().paper;
  return (
    <ScrollView role="alert" style={{ backgroundColor }} contentContainerStyle={styles.body}>
      <EmptyState
        icon="compass"
        title="Something went wrong"
        text="This screen couldn't be shown. Your favourites and saved forecasts are safe."
      >
        <Button kind="primary" label="Try again" onPress={retry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, paddingVertical: space.xxl } });
