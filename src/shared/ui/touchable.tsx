import { type ReactElement, useId } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isStrayTap } from './stray-tap';
import { TOUCH_TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: big enough for a thumb, and visibly pressed. */
export function Touchable({ style, role = 'button', onPress, ...props }: Props): ReactElement {
  const id = useId();
  const press = (event?: GestureResponderEvent): void => {
    if (!isStrayTap(id, event)) onPress();
  };
  // react-native-web answers the space bar for buttons alone.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || (role !== 'radio' && role !== 'checkbox' && role !== 'switch')) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      {...(Platform.OS === 'web' && { onKeyDown })}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
