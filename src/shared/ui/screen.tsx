import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/shared/navigation';
import { useTheme } from './appearance';
import { IconButton } from './button';
import { Contours } from './contours';
import { Box } from './plain/plain';
import { PINNED_MAX_SCALE, Text } from './text';
import { space } from './theme';

interface ScreenProps {
  title: string;
  /** For screens pushed on top of the tabs. */
  back?: boolean;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A title over content. The root layout has already kept clear of the status bar. */
export function Screen({ title, back = false, actions, children }: ScreenProps): ReactElement {
  const theme = useTheme();
  return (
    <Box style={[styles.screen, { backgroundColor: theme.paper }]}>
      <Box style={[styles.header, back && styles.headerWithBack, { borderColor: theme.ink }]}>
        <Contours />
        {back && <IconButton icon="back" label="Back" onPress={goBack} />}
        <Text
          role="heading"
          variant={back ? 'lead' : 'title'}
          maxScale={PINNED_MAX_SCALE}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </Box>
      {children}
    </Box>
  );
}

/** Padded content that scrolls clear of the home bar and the keyboard. */
export function ScrollingBody({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
  },
  headerWithBack: { paddingLeft: space.xs },
  title: { flex: 1 },
  body: { padding: space.lg, gap: space.xl },
});
