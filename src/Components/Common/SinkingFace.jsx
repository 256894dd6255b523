import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useEffect } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

const SPRING = { mass: 0.4, damping: 18, stiffness: 700, overshootClamping: true };

/** Springs down to `depth` with a light haptic, and back up when that is 0. */
export function SinkingFace({ depth, style, children }) {
  const sunk = useAnimatedStyle(() => ({ transform: [{ translateY: withSpring(depth, SPRING) }] }));
  useEffect(() => {
    if (depth > 0) impactAsync(ImpactFeedbackStyle.Light);
  }, [depth]);

  return <Animated.View style={[style, sunk]}>{children}</Animated.View>;
}
