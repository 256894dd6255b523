import { StyleSheet, View } from 'react-native';
import { useSettled } from '@/hooks/useSettled';

/** Ignores taps for a moment, which were meant for the button that was here before. */
export function TapGuard({ style, children }) {
  return <View style={[style, !useSettled() && styles.ignoring]}>{children}</View>;
}

const styles = StyleSheet.create({ ignoring: { pointerEvents: 'none' } });
