import { ScrollView, StyleSheet } from 'react-native';

/** The part of a screen that gives way and scrolls, by keyboard too, while the buttons stay. */
export function ScrollArea({ label, style, contentStyle, ...scrollView }) {
  return (
    <ScrollView
      role="region"
      aria-label={label}
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[styles.area, style]}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollView}
    />
  );
}

const styles = StyleSheet.create({ area: { flex: 1 }, content: { flexGrow: 1 } });
