import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { colors } from '@/theme';

// The sprig is drawn 100 high. A leaf is 100 long, and grows to the right from the origin.
const WIDTH = 72;
const LEAF = 'M0 0C20 -31 66 -30 100 0C66 30 20 31 0 0Z';
const VEIN = 'M12 0H62';
const GROWING_MS = 1400;

/** Leaves come in pairs from the bottom up, each pair shorter and more upright than the last. */
function leafAt(index, total) {
  const pairs = Math.ceil(total / 2);
  const climb = pairs > 1 ? Math.floor(index / 2) / (pairs - 1) : 0;
  const length = (33 - 11 * climb) * Math.min(1, 5 / pairs);
  const lift = 20 + 20 * climb;
  const rise = Math.min(pairs > 5 ? 76 : 70, (pairs - 1) * 19);
  return { y: 88 - rise * climb, length, angle: index % 2 ? -lift : 180 + lift };
}

function Leaf({ leaf: { y, length, angle }, unit, scale }) {
  const reach = length * unit * 1.05;
  const place = { left: (WIDTH / 2) * unit - reach, top: y * unit - reach };
  const turn = `rotate(${angle})`;
  return (
    <Animated.View style={[styles.layer, place, scale && { transform: [{ scale }] }]}>
      <Svg width={2 * reach} height={2 * reach} viewBox="-105 -105 210 210">
        <Path
          d={LEAF}
          transform={turn}
          fill={scale ? colors.mint : 'none'}
          stroke={scale ? colors.mint : colors.line}
          strokeWidth={scale ? 5 : 4}
          strokeLinejoin="round"
        />
        {scale && (
          <Path
            d={VEIN}
            transform={turn}
            stroke={colors.mintEdge}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </Animated.View>
  );
}

/** One leaf for each problem, filled in for each right answer. With `grows` they open one by one. */
export function Sprig({ correct, total, height, grows }) {
  const isStill = useReducedMotion() || !grows;
  const [growth] = useState(() => new Animated.Value(isStill ? 1 : 0));

  useEffect(() => {
    if (isStill) return growth.setValue(1);
    const growing = Animated.timing(growth, {
      toValue: 1,
      duration: GROWING_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    growing.start();
    return () => growing.stop();
  }, [growth, isStill]);

  const unit = height / 100;
  const leaves = Array.from({ length: total }, (_, index) => leafAt(index, total));
  const stemUpTo = (leaf) => `M${WIDTH / 2} 98.5V${leaf?.y ?? 88}`;
  const scaleOf = (index) =>
    growth.interpolate({
      inputRange: [index / (correct + 2), (index + 3) / (correct + 2)],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    });

  return (
    <View aria-hidden style={[styles.sprig, { width: WIDTH * unit, height }]}>
      {leaves.map(
        (leaf, index) =>
          (grows || index >= correct) && <Leaf key={index} leaf={leaf} unit={unit} />,
      )}
      <View style={styles.layer}>
        <Svg width={WIDTH * unit} height={height} viewBox={`0 0 ${WIDTH} 100`}>
          <Path d={stemUpTo(leaves[total - 1])} stroke={colors.line} strokeWidth={1.4} />
          <Path
            d={stemUpTo(leaves[correct - 1])}
            stroke={colors.mintEdge}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {leaves.slice(0, correct).map((leaf, index) => (
        <Leaf key={index} leaf={leaf} unit={unit} scale={scaleOf(index)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sprig: { overflow: 'hidden' },
  layer: { position: 'absolute' },
});
