import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { modeChosen, VIEW_MODES, type ViewMode } from '@/shared/store/view-slice';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';

const LABELS: Record<ViewMode, string> = { list: 'List', map: 'Map' };

export function ModeToggle(): ReactElement {
  const { action, panel } = useTheme();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.view.mode);
  return (
    <View role="radiogroup" aria-label="View" style={styles.toggle}>
      {VIEW_MODES.map((mode) => {
        const on = mode === chosen;
        const tone = on ? 'onFill' : 'action';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={on}
            onPress={() => dispatch(modeChosen(mode))}
          >
            <View
              style={[styles.mode, { borderColor: action, backgroundColor: on ? action : panel }]}
            >
              <Icon name={mode} tone={tone} size={16} />
              <Text variant="control" tone={tone} maxScale={1.2}>
                {LABELS[mode]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', marginRight: space.sm },
  mode: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs + space.xxs,
    borderWidth: 1,
  },
});
