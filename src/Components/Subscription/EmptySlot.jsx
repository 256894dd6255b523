import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, sizes } from '@/theme';

/** The place where an avatar would be. */
export function EmptySlot() {
  return (
    <View aria-hidden>
      <Svg width={sizes.target} height={sizes.target} viewBox="0 0 48 48">
        <Circle
          cx={24}
          cy={24}
          r={22.3}
          fill="none"
          stroke={colors.mintEdge}
          strokeWidth={2}
          strokeDasharray="4 6"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
