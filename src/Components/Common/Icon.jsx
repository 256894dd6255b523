import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones } from '@/theme';

/** Decoration beside words or inside a labeled button. Its box holds still while the font loads. */
export function Icon({ name, size = sizes.icon, color = 'text', style }) {
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }, style]}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

export function IconBadge({ name, tone = 'mint', size = sizes.badge }) {
  const borderRadius = size > sizes.target ? radii.round : radii.chip;
  const shape = { width: size, height: size, borderRadius, backgroundColor: tones[tone].wash };
  return (
    <View style={[styles.centered, shape]}>
      <Icon name={name} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
