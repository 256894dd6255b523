import { StyleSheet, View } from 'react-native';
import { Answer } from '@/Components/Problem';
import { fontSizes, radii, space, tones } from '@/theme';

function AnswerChip({ tone, ...answer }) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].wash }]}>
      <Answer color={tone} font="strong" size={fontSizes.small} {...answer} />
    </View>
  );
}

/** What the child answered, and the right answer where that differs. */
export function AnswerChips({ answer: { problem, given, isCorrect } }) {
  return (
    <View style={styles.chips}>
      <AnswerChip
        tone={isCorrect ? 'mint' : 'amber'}
        prefix="Answered"
        problem={problem}
        value={given}
      />
      {!isCorrect && <AnswerChip tone="mint" prefix="Right answer" problem={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.button,
  },
});
