import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';
import { type Camera, MAX_ZOOM, MIN_ZOOM, zoomed } from './camera';

const BUTTONS = [
  { label: 'Zoom in', icon: 'plus', levels: 1, limit: MAX_ZOOM },
  { label: 'Zoom out', icon: 'minus', levels: -1, limit: MIN_ZOOM },
] as const;

interface Props {
  camera: Camera;
  onMove(camera: Camera): void;
}

export function ZoomButtons({ camera, onMove }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.buttons, { backgroundColor: theme.keyline }]}>
      {BUTTONS.map(({ label, icon, levels, limit }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={camera.zoom === limit}
          onPress={() => onMove(zoomed(camera, levels, { x: 0, y: 0 }))}
          style={[styles.button, { backgroundColor: theme.panel }]}
        >
          <Icon name={icon} tone="action" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: space.sm, right: space.sm, padding: 1, gap: 1 },
  button: { alignItems: 'center' },
});
