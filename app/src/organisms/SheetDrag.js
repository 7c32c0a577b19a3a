import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSING_DISTANCE = 100;
const CLOSING_SPEED = 900;

/** A modal is a window of its own on Android, and needs its own gesture root. */
export const SheetRoot = GestureHandlerRootView;

/** Slides in, and closes when its head is dragged down. */
export function SheetPanel({ head, onClose, style, children }) {
  const pulled = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => pulled.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSING_DISTANCE || event.velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      pulled.set(withTiming(0));
    });
  return (
    <Animated.View entering={SlideInDown} style={styles.slider}>
      <Animated.View style={[style, following]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{head}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slider: { width: '100%', flexShrink: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
