import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/Components/Common';
import { fontSizes, radii, space, tones } from '@/theme';
import { Answer } from './Answer';
import { ProblemView } from './ProblemView';
import { Steps } from './Steps';
import { NOT_QUITE, RIGHT } from './verdicts';

function Outcome({ verdict, ...answer }) {
  return (
    <View style={[styles.outcome, { backgroundColor: tones[verdict.tone].wash }]}>
      <Icon name={verdict.icon} color={verdict.tone} />
      <Answer {...answer} size={fontSizes.title} color={verdict.tone} style={styles.words} />
    </View>
  );
}

/** A problem worked through to its answer, after what the child gave if that is known. */
export function Solution({ problem, given, caption }) {
  return (
    <Card style={styles.card}>
      {caption && (
        <Text variant="label" color="mint">
          {caption}
        </Text>
      )}
      <ProblemView
        problem={problem}
        given={given ?? problem.answer}
        size={fontSizes.button}
        figureHeight={170}
      />
      {given && <Outcome verdict={NOT_QUITE} problem={problem} prefix="You said" value={given} />}
      <Steps steps={problem.steps} size={fontSizes.title} />
      <Outcome verdict={RIGHT} problem={problem} prefix="The answer is" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.chip,
  },
  words: { flex: 1 },
});
