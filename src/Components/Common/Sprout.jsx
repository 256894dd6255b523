import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors, sizes } from '@/theme';
import sprout from '@assets/sprout.json';

export function Sprout({ size = sizes.target, style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill="none" stroke={colors.mintEdge} strokeLinecap="round">
          <Path d={sprout.stem} strokeWidth={5} />
          <Path d={sprout.leaves} fill={colors.mint} stroke="none" />
          <Path d={sprout.veins} strokeWidth={2.4} />
        </G>
      </Svg>
    </View>
  );
}
