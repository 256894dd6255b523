import { StyleSheet, View } from 'react-native';

/** A CSS transition runs off the main thread, and spares the first screen Reanimated's 760 kB. */
export function SinkingFace({ depth, style, children }) {
  return (
    <View style={[style, styles.springy, { transform: [{ translateY: depth }] }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  springy: {
    transitionProperty: 'transform',
    transitionDuration: '90ms',
    transitionTimingFunction: 'cubic-bezier(0.2, 0.9, 0.3, 1)',
  },
});
