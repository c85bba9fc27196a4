import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { takeBrowserBack } from '@/shared/platform/browser-back';
import { useTheme } from './appearance';
import { PINNED_MAX_SCALE, Text } from './text';
import { MAX_CONTENT_WIDTH, space } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /** The sheet takes its full height, and its content does its own scrolling. */
  full?: boolean;
  children: ReactNode;
}

// For a finger or a mouse alone. The web's modal gives focus to any button, and to anything with a
// tab index, even -1.
const BACKDROP: object = {
  role: 'none',
  'aria-hidden': true,
  ...(Platform.OS === 'web' ? { tabIndex: null } : { focusable: false }),
};

/** A modal panel at the foot of the screen, open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  closeLabel = 'Close',
  full,
  children,
}: Props): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const onBack = useEffectEvent(onClose);
  useEffect(() => takeBrowserBack(() => onBack()), []);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.overlay, { backgroundColor: theme.scrim, paddingTop: insets.top }]}>
        <Touchable {...BACKDROP} onPress={onClose} style={!full && styles.fill}>
          <View style={styles.margin} />
        </Touchable>
        <View
          style={[
            styles.sheet,
            full && styles.fill,
            { backgroundColor: theme.paper, paddingBottom: insets.bottom },
          ]}
        >
          <View style={[styles.header, { borderColor: theme.ink }]}>
            <Text role="heading" variant="lead" maxScale={PINNED_MAX_SCALE} style={styles.title}>
              {title}
            </Text>
            <Touchable onPress={onClose} style={styles.close}>
              <Text variant="strong" tone="action" maxScale={PINNED_MAX_SCALE}>
                {closeLabel}
              </Text>
            </Touchable>
          </View>
          {full ? (
            children
          ) : (
            <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
          )}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  fill: { flexGrow: 1 },
  margin: { height: 56 },
  sheet: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
  close: { paddingHorizontal: space.sm, marginRight: -space.sm },
  body: { padding: space.lg, gap: space.sm },
});
