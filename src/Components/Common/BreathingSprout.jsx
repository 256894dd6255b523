import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { Sprout } from './Sprout';

const HALF_BREATH_MS = 800;
const DIMMEST = 0.25;

/** The mark, slowly brightening and dimming. It starts dim, so that a short wait doesn't flash. */
export function BreathingSprout({ size }) {
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(DIMMEST));

  useEffect(() => {
    if (isStill) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: HALF_BREATH_MS,
        useNativeDriver: Platform.OS !== 'web',
        isInteraction: false,
      });
    const breathing = Animated.loop(Animated.sequence([fadeTo(1), fadeTo(DIMMEST)]));
    breathing.start();
    return () => breathing.stop();
  }, [opacity, isStill]);

  return (
    <Animated.View style={!isStill && { opacity }}>
      <Sprout size={size} />
    </Animated.View>
  );
}
