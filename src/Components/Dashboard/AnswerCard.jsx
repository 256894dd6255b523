import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Flat, Icon, Text } from '@/Components/Common';
import { MathText, ProblemView, Steps } from '@/Components/Problem';
import { NOT_QUITE, RIGHT } from '@/Components/Problem/verdicts';
import { fontSizes, sizes, space } from '@/theme';
import { AnswerChips } from './AnswerChips';
import { durationText } from './wording/figures';

function verdictOf({ isCorrect, skipped }) {
  if (skipped) return { tone: 'muted', icon: 'remove', word: 'Not scored' };
  return isCorrect ? { ...RIGHT, word: 'Right' } : { ...NOT_QUITE, word: 'Missed' };
}

function Working({ answer }) {
  const { problem, given, skipped, mistake } = answer;
  return (
    <>
      <ProblemView problem={problem} given={given} />
      {skipped ? (
        <Text variant="small">
          The device could not draw this figure, so the problem was skipped.
        </Text>
      ) : (
        <AnswerChips answer={answer} />
      )}
      {mistake && (
        <View>
          <Text variant="label" color="amber">
            Likely mistake: {mistake.title}
          </Text>
          <Text variant="small">{mistake.explanation}</Text>
        </View>
      )}
      <Steps steps={problem.steps} />
    </>
  );
}

/** One answer with its problem and steps. A right one starts folded, so that the misses stand out. */
export function AnswerCard({ answer, caption }) {
  const [isOpen, setIsOpen] = useState(!answer.isCorrect);
  const { tone, icon, word } = verdictOf(answer);
  const time = durationText(Math.max(Math.round(answer.ms / 1000), 1));
  return (
    <Card>
      <Flat
        label={`${caption}, ${word}, ${time}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.top}
      >
        <Icon name={icon} color={tone} />
        <Text variant="small" style={styles.caption}>
          {caption} · {word}
        </Text>
        <Text variant="small">{time}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" size={sizes.smallIcon} />
      </Flat>
      {isOpen ? (
        <Working answer={answer} />
      ) : (
        <MathText text={answer.problem.prompt} size={fontSizes.body} font="title" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.md },
  caption: { flex: 1 },
});
