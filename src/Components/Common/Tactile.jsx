import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { colors, radii, sizes } from '@/theme';

const TRAVEL = sizes.lip - sizes.border;
const SPRING = { mass: 0.4, damping: 18, stiffness: 700, overshootClamping: true };

const PAINTS = {
  raised: { face: colors.raised, edge: colors.line },
  card: { face: colors.card, edge: colors.raised },
  mint: { face: colors.mint, edge: colors.mintEdge },
  selected: { face: colors.mintWash, edge: colors.mint },
  amber: { face: colors.amberWash, edge: colors.amber },
  error: { face: colors.errorWash, edge: colors.error },
};

/**
 * Every button, key and tile: a face that sinks onto its base. Only a transform moves, so a press
 * lays nothing out again. `style` places and sizes it; `faceStyle` arranges what is on it.
 */
export function Tactile({
  tone = 'raised',
  radius = radii.button,
  role = 'button',
  label,
  style,
  faceStyle,
  children,
  ...pressable
}) {
  const depth = useSharedValue(0);
  const sunk = useAnimatedStyle(() => ({ transform: [{ translateY: depth.get() }] }));
  const { face, edge } = PAINTS[tone];
  const paint = { backgroundColor: face, borderColor: edge, borderRadius: radius };

  const sink = () => {
    depth.set(withSpring(TRAVEL, SPRING));
    if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light);
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPressIn={sink}
      onPressOut={() => depth.set(withSpring(0, SPRING))}
      style={[{ borderRadius: radius }, styles.target, style]}
      {...pressable}
    >
      <View style={[styles.base, { backgroundColor: edge, borderRadius: radius }]} />
      <Animated.View style={[styles.face, paint, faceStyle, sunk]}>{children}</Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target, userSelect: 'none' },
  base: { position: 'absolute', top: TRAVEL, right: 0, bottom: 0, left: 0 },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    marginBottom: TRAVEL,
    borderWidth: sizes.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
