import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

const SPRING = { mass: 0.4, damping: 18, stiffness: 700, overshootClamping: true };

// Android only imitates an impact, with a buzz. Its own key tap follows the phone's settings.
const tick = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);

/** Springs down to `depth` with a light haptic, and back up when that is 0. */
export function SinkingFace({ depth, style, children }) {
  const sunk = useAnimatedStyle(() => ({ transform: [{ translateY: withSpring(depth, SPRING) }] }));
  useEffect(() => {
    if (depth > 0) tick();
  }, [depth]);

  return <Animated.View style={[style, sunk]}>{children}</Animated.View>;
}
