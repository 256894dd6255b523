import { StyleSheet, View } from 'react-native';
import { fontSizes, radii, space, tones } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ title, tone = 'mint', icon, style }) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].wash }, style]}>
      {icon && <Icon name={icon} size={fontSizes.small} color={tone} />}
      <Text variant="label" color={tone} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.button,
  },
  title: { flexShrink: 1 },
});
