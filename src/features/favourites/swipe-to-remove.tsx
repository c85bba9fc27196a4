import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '@/shared/ui/appearance';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';

const STARTS_AFTER_PX = 10;
const REMOVES_AFTER_PX = 80;
/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.05;
const SETTLE = { duration: 150 };

interface Props {
  testID: string;
  /** From the start of a swipe until the row has come to rest. */
  isSwiping: boolean;
  onSwiping: (isSwiping: boolean) => void;
  onRemove: () => void;
  children: ReactNode;
}

/** Gesture Handler's own Swipeable would mount six animated views and two gestures for each row. */
export function SwipeToRemove(props: Props): ReactElement {
  const { testID, isSwiping, onSwiping, onRemove, children } = props;
  const backgroundColor = useTheme().danger;
  const { width } = useWindowDimensions();
  const x = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  const swipe = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-STARTS_AFTER_PX)
    .onStart(() => scheduleOnRN(onSwiping, true))
    .onUpdate(({ translationX }) => x.set(Math.min(translationX, 0)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && translationX + velocityX * FLICK_SECONDS < -REMOVES_AFTER_PX)
        x.set(withTiming(-width, SETTLE, () => scheduleOnRN(onRemove)));
      else x.set(withTiming(0, SETTLE, (rests) => rests && scheduleOnRN(onSwiping, false)));
    });
  return (
    <>
      {isSwiping && (
        <View aria-hidden style={[styles.behind, { backgroundColor }]}>
          <Text variant="strong" tone="onFill">
            Remove
          </Text>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.xl,
  },
});
