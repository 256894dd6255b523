import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/theme';

/** `value` runs from 0 to 1. With no `label` the bar only repeats a number that is beside it. */
export function ProgressBar({ value, color = 'mint', label, style }) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  const meaning = label
    ? { accessible: true, role: 'progressbar', 'aria-label': label, 'aria-valuenow': percent }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.track, style]} aria-valuemin={0} aria-valuemax={100} {...meaning}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radii.round, backgroundColor: colors.line },
});
