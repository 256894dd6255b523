import { entryToText } from '@tenleaf/rules';
import { parseMathText } from '@tenleaf/rules/text';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { holdsAnswer } from '@/Components/Figures/Figure';
import { useSize } from '@/hooks/useSize';
import { fontSizes, space } from '@/theme';
import { AnswerBox } from './AnswerBox';
import { MathText } from './MathText';
import { SafeFigure } from './SafeFigure';
import { ScrollArea } from './ScrollArea';
import { RIGHT } from './verdicts';

const LEAST_FIGURE_HEIGHT = 120;
const LONG_PROMPT = 70;

// A figure, a short screen and a long prompt each draw the parts one step closer.
const GAPS = [space.xxl, space.lg, space.md, space.tight];

function FigureWithAnswer({ entryStore, verdict, ...figure }) {
  const text = useStore(entryStore, entryToText);
  const marked = verdict === RIGHT ? 'correct' : 'wrong';
  return <SafeFigure {...figure} answer={{ text, tone: verdict ? marked : 'typing' }} />;
}

/** The prompt, the figure and the answer box. The figure gets the height that the other two leave. */
export function Stage({ problem, layout, entryStore, verdict, onFigureFail }) {
  const { prompt, figure, type, unit } = problem;
  const [stage, onStageLayout, stageRef] = useSize();
  const [words, onWordsLayout, wordsRef] = useSize();
  const [box, onBoxLayout, boxRef] = useSize();

  const isTypedInFigure = type === 'numeric' && holdsAnswer(figure);
  // A sum that is set in columns is not written out a second time above them.
  const showsPrompt = !(isTypedInFigure && parseMathText(prompt).every((line) => line.isBare));
  const isWordy = prompt.length > LONG_PROMPT;
  const isCrowded = figure && (layout.isShort || isWordy);
  const gap = GAPS[[figure, layout.isShort, isWordy].filter(Boolean).length];

  const isMeasured = stage && words && box;
  const drawing = figure &&
    isMeasured && {
      figure,
      maxWidth: layout.width,
      maxHeight: Math.max(
        LEAST_FIGURE_HEIGHT,
        Math.floor(stage.height - words.height - box.height - 3 * gap),
      ),
      onFail: onFigureFail,
    };

  return (
    <ScrollArea
      label="Problem"
      testID={problem.id}
      ref={stageRef}
      onLayout={onStageLayout}
      contentStyle={[styles.stage, { gap }, figure && !isMeasured && styles.unseen]}
    >
      <View ref={wordsRef} onLayout={onWordsLayout}>
        {showsPrompt && (
          <MathText
            text={prompt}
            size={isCrowded ? Math.max(fontSizes.heading, layout.prompt - 2) : layout.prompt}
            bareSize={isCrowded ? fontSizes.display : layout.prompt * 2.2}
            width={layout.width}
            center
          />
        )}
      </View>
      {drawing && isTypedInFigure && (
        <FigureWithAnswer {...drawing} entryStore={entryStore} verdict={verdict} />
      )}
      {drawing && !isTypedInFigure && <SafeFigure {...drawing} />}
      <View ref={boxRef} onLayout={onBoxLayout}>
        {type === 'numeric' && !isTypedInFigure && (
          <AnswerBox entryStore={entryStore} unit={unit} verdict={verdict} height={layout.box} />
        )}
      </View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center' },
  unseen: { opacity: 0 },
});
