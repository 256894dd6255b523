import { StyleSheet, View } from 'react-native';
import { Text } from '@/Components/Common';
import { colors, fontSizes, radii, space } from '@/theme';
import { MathText } from './MathText';

const BADGE_SIZE = 28;

export function Steps({ steps, size = fontSizes.body }) {
  if (!steps?.length) return null;
  return (
    <View role="list" style={styles.steps}>
      {steps.map((step, index) => (
        <View key={index} role="listitem" style={styles.step}>
          <View style={styles.badge}>
            <Text variant="label" color="mint">
              {index + 1}
            </Text>
          </View>
          <MathText text={step} size={size} font="body" style={styles.words} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.mintWash,
  },
  words: { flex: 1, paddingTop: space.xxs },
});
