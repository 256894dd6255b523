import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, sizes } from '@/theme';

const SHAPES = {
  hexagon: { color: 'mint', outline: 'M50 23 73.4 36.5v27L50 77 26.6 63.5v-27Z' },
  triangle: { color: 'amber', outline: 'M50 24 75 68H25Z' },
  diamond: { color: 'sky', outline: 'M50 21 79 50 50 79 21 50Z' },
  circle: { color: 'lilac', outline: 'M50 26a24 24 0 1 0 0 48 24 24 0 1 0 0-48Z' },
  square: { color: 'sky', outline: 'M30 30h40v40H30Z' },
  star: { color: 'amber', outline: 'M50 22 58 40l20 2-15 13 4 19-17-10-17 10 4-19-15-13 20-2Z' },
  pentagon: { color: 'lilac', outline: 'M50 23 76 42 66 72H34L24 42Z' },
  drop: { color: 'mint', outline: 'M50 22c9 12 20 22 20 34a20 20 0 0 1-40 0c0-12 11-22 20-34Z' },
};

export function Avatar({ avatarKey, size = sizes.target, style }) {
  // A newer version of the app may have given the child a shape that this one lacks.
  const { color, outline } = SHAPES[avatarKey] ?? SHAPES.circle;
  const ink = colors[color];
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={ink} fillOpacity={0.16} />
        <Path d={outline} fill={ink} stroke={ink} strokeWidth={7} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
