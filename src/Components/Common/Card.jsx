import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@/hooks/useLargeText';
import { colors, radii, sizes, space } from '@/theme';
import { Text } from './Text';

export function Card({ title, action, style, children, ...view }) {
  const isStacked = useLargeText();
  return (
    <View style={[styles.card, style]} {...view}>
      {title && (
        <View style={isStacked ? styles.stackedTop : styles.top}>
          <Text variant="title" role="heading" aria-level={2} style={!isStacked && styles.title}>
            {title}
          </Text>
          {action && <View style={!isStacked && styles.action}>{action}</View>}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.card,
    borderColor: colors.raised,
    borderWidth: sizes.border,
    borderRadius: radii.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stackedTop: { alignItems: 'flex-start' },
  title: { flex: 1 },
  action: { marginVertical: -space.md },
});
