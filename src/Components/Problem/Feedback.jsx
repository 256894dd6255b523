import { StyleSheet, View } from 'react-native';
import { Icon, Tactile } from '@/Components/Common';
import { useSettled } from '@/hooks/useSettled';
import { fontSizes, radii, sizes, space, tones } from '@/theme';
import { feedbackText } from './answerText';
import { MathText } from './MathText';
import { sizeToFit, textWidth } from './textFit';
import { RIGHT } from './verdicts';

const NEXT_WIDTH = 72;

function NextButton({ onPress }) {
  return (
    <Tactile
      tone="mint"
      label="Next"
      disabled={!useSettled()}
      onPress={() => onPress()}
      style={styles.next}
    >
      <Icon name="arrow-forward" color="onMint" size={fontSizes.key} />
    </Tactile>
  );
}

/** Right or not quite, with the right answer, in the place of Check. With `onNext` it waits. */
export function Feedback({ problem, verdict, layout, onNext }) {
  const room =
    layout.width - 2 * space.md - sizes.icon - space.sm - (onNext ? NEXT_WIDTH + layout.gap : 0);
  const inFull = feedbackText(problem, verdict === RIGHT);
  // The words give way before the answer gets small.
  const inShort = (gap) => inFull.replace('The answer is', 'Answer:').replace(': ', `:${gap}`);
  const text =
    [inFull, inShort(' ')].find((words) => textWidth(words) * fontSizes.body <= room) ??
    inShort('\n');
  return (
    <View style={[styles.row, { gap: layout.gap, minHeight: layout.button }]}>
      <View role="alert" style={[styles.bar, { backgroundColor: tones[verdict.tone].wash }]}>
        <Icon name={verdict.icon} color={verdict.tone} />
        <MathText
          text={text}
          size={sizeToFit(textWidth(text), room, layout.leastText, fontSizes.heading)}
          width={room}
          isFitted
          color={verdict.tone}
          style={styles.words}
        />
      </View>
      {onNext && <NextButton onPress={onNext} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radii.button,
  },
  words: { flexShrink: 1 },
  next: { width: NEXT_WIDTH },
});
