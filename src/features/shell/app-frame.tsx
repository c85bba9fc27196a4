import { Cabin_400Regular } from '@expo-google-fonts/cabin/400Regular';
import { Cabin_600SemiBold } from '@expo-google-fonts/cabin/600SemiBold';
import { Cabin_700Bold } from '@expo-google-fonts/cabin/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppSelector } from '@/hooks/use-store';
import { config } from '@/shared/platform/config';
import { selectStorageLoaded } from '@/shared/store/store';
import { useTheme } from '@/shared/ui/appearance';
import { PINNED_MAX_SCALE, Text } from '@/shared/ui/text';
import { MAX_CONTENT_WIDTH, space } from '@/shared/ui/theme';
import { StorageNotices } from './storage-notices';

/** What surrounds every screen. Nothing shows until the fonts and the user's saved data are in. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const [fontsLoaded, fontError] = useFonts({ Cabin_400Regular, Cabin_600SemiBold, Cabin_700Bold });
  const ready = useAppSelector(selectStorageLoaded) && (fontsLoaded || fontError !== null);
  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: theme.paper }]}>
      <StatusBar />
      {ready && (
        <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.column}>
          {config.demo && (
            <View style={[styles.banner, { backgroundColor: theme.ink }]}>
              <Text variant="tag" tone="onFill" maxScale={PINNED_MAX_SCALE}>
                Demo: this weather is invented. Do not plan a walk by it.
              </Text>
            </View>
          )}
          <StorageNotices />
          {children}
        </SafeAreaView>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  banner: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
