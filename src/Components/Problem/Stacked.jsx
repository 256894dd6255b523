import { StyleSheet, View } from 'react-native';

/** `top` over `bottom`, with a fraction bar to suit text of this `size`. */
export function Stacked({ top, bottom, size, ink, gap = 0 }) {
  const thickness = Math.max(1.5, Math.round(size / 13));
  const bar = { height: thickness, borderRadius: thickness, backgroundColor: ink };
  return (
    <View style={[styles.stack, { gap, marginHorizontal: size * 0.08 }]}>
      {top}
      <View style={[styles.bar, bar]} />
      {bottom}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center' },
  bar: { alignSelf: 'stretch' },
});
