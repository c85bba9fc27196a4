import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './appearance';
import { Icon } from './icon';
import { Box } from './plain/plain';
import { PINNED_MAX_SCALE, Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

const KINDS = {
  info: { icon: 'info', tone: 'action', wash: 'actionWash' },
  terrain: { icon: 'mountain', tone: 'contour', wash: 'contourWash' },
  caution: { icon: 'hazard', tone: 'caution', wash: 'cautionWash' },
  danger: { icon: 'hazard', tone: 'danger', wash: 'dangerWash' },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  title?: string;
  text: string;
  action?: { label: string; onPress: () => void };
  /** Screen readers speak it when it appears. */
  announce?: boolean;
  /** It sits outside anything that scrolls. */
  pinned?: boolean;
}

export function Notice(props: Props): ReactElement {
  const { kind = 'info', title, text, action, announce, pinned } = props;
  const maxScale = pinned ? PINNED_MAX_SCALE : undefined;
  const { icon, tone, wash } = KINDS[kind];
  const backgroundColor = useTheme()[wash];
  return (
    <View role={announce ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Box style={styles.message}>
        <Box style={styles.icon}>
          <Icon name={icon} tone={tone} size={18} />
        </Box>
        <Box style={styles.words}>
          {title !== undefined && (
            <Text maxScale={maxScale} variant="control" tone={tone}>
              {title}
            </Text>
          )}
          <Text maxScale={maxScale} variant="small">
            {text}
          </Text>
        </Box>
      </Box>
      {action && (
        <Touchable onPress={action.onPress}>
          <Text maxScale={maxScale} variant="control" tone="action">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: space.lg,
  },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 170,
    gap: space.sm,
    paddingVertical: space.sm + space.xxs,
  },
  icon: { paddingTop: 1 },
  words: { flex: 1, gap: space.xxs },
});
