import { markAnswer } from '@tenleaf/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen, Text, TextLink } from '@/Components/Common';
import { canDrawFigure } from '@/Components/Figures/Figure';
import { useKeyboard } from '@/hooks/useKeyboard';
import { fontSizes, sizes, space } from '@/theme';
import { questionText, solutionText } from './answerText';
import { CheckRow, HELP } from './CheckRow';
import { ChoiceTiles } from './ChoiceTiles';
import { Feedback } from './Feedback';
import { MathText } from './MathText';
import { NumberPad } from './NumberPad';
import { PlayerBar } from './PlayerBar';
import { ScrollArea } from './ScrollArea';
import { Solution } from './Solution';
import { Stage } from './Stage';
import { useAnswering } from './useAnswering';
import { usePlayerLayout } from './usePlayerLayout';
import { NOT_QUITE, RIGHT } from './verdicts';

const NO_PICTURE = { title: 'This picture didn’t load', message: 'Skip this one. It won’t count.' };

const isDrawable = ({ figure, choiceFigures }) =>
  [figure, ...(choiceFigures ?? [])].filter(Boolean).every(canDrawFigure);

/**
 * Shows one problem, so key it by the problem. `given` is the answer once there is one.
 * `onNext` adds a Next button to the feedback, and `question` takes the place of the pad.
 * `onSpeak(text)` is the speaker button, and `onShow(text)` hears of help and nudges as they appear.
 */
export function Player({
  problem,
  index = 0,
  total = 1,
  given = null,
  question,
  onAnswer,
  onSkip,
  onNext,
  onLeave,
  onSpeak,
  onShow,
}) {
  const layout = usePlayerLayout();
  const [view, setView] = useState(isDrawable(problem) ? 'problem' : 'noPicture');
  const { entryStore, nudge, pressKey, check, actionFor } = useAnswering(problem, {
    onAnswer,
    onNudge: onShow,
  });

  const isTyped = problem.type === 'numeric';
  const verdict = given !== null && (markAnswer(problem, given) === 'correct' ? RIGHT : NOT_QUITE);
  const buttonHeight = { minHeight: layout.button };
  const textOf = {
    problem: () => questionText(problem),
    help: () => `Here is one like it.\n${solutionText(problem.example)}`,
    noPicture: () => Object.values(NO_PICTURE).join('\n'),
  };
  const show = (next) => () => {
    setView(next);
    onShow?.(textOf[next]());
  };

  useKeyboard((keyName) => {
    if (keyName === 'Escape') return view === 'help' ? show('problem') : onLeave;
    if (question) return null;
    if (verdict) return keyName === 'Enter' && onNext;
    if (view !== 'problem')
      return keyName === 'Enter' && (view === 'help' ? show('problem') : onSkip);
    return keyName === '?' ? problem.example && show('help') : actionFor(keyName);
  });

  const helpLink = problem.example && (
    <TextLink title={HELP} icon="bulb-outline" onPress={show('help')} />
  );
  const nudgeText = nudge && (
    <Text variant="strong" color="sky" role="alert" center>
      {nudge}
    </Text>
  );

  function renderFooter() {
    if (verdict)
      return <Feedback problem={problem} verdict={verdict} layout={layout} onNext={onNext} />;
    if (!isTyped) return <View style={[styles.slot, buttonHeight]}>{helpLink}</View>;
    return (
      <CheckRow
        problem={problem}
        layout={layout}
        entryStore={entryStore}
        onKey={pressKey}
        onHelp={show('help')}
        onCheck={check}
      />
    );
  }

  function renderControls() {
    if (question) return question;
    if (view === 'help')
      return (
        <Button
          title="Back to my problem"
          icon="arrow-undo"
          onPress={show('problem')}
          style={buttonHeight}
        />
      );
    if (view === 'noPicture')
      return (
        <Button title="Skip" icon="arrow-forward" onPress={() => onSkip()} style={buttonHeight} />
      );
    return (
      <>
        {isTyped &&
          (layout.isShort ? (
            nudgeText
          ) : (
            <View style={styles.slot}>{nudgeText || (!verdict && helpLink)}</View>
          ))}
        {isTyped ? (
          <NumberPad
            problem={problem}
            layout={layout}
            disabled={Boolean(verdict)}
            onKey={pressKey}
          />
        ) : (
          <ChoiceTiles
            problem={problem}
            layout={layout}
            given={given}
            onChoose={onAnswer}
            onFigureFail={show('noPicture')}
          />
        )}
        {renderFooter()}
      </>
    );
  }

  return (
    <Screen
      scroll={false}
      contentStyle={{ gap: layout.gap + space.xxs, paddingBottom: layout.margin }}
      header={
        <PlayerBar
          index={index}
          total={total}
          height={layout.bar}
          onLeave={onLeave}
          onSpeak={onSpeak && (() => onSpeak(textOf[view]()))}
        />
      }
    >
      {view === 'problem' && (
        <Stage
          problem={problem}
          layout={layout}
          entryStore={entryStore}
          verdict={verdict}
          onFigureFail={show('noPicture')}
        />
      )}
      {view === 'noPicture' && <EmptyState icon="image-outline" tone="sky" {...NO_PICTURE} />}
      {view === 'help' && (
        <ScrollArea label="One like it" contentStyle={styles.help}>
          {!problem.figure && !layout.isShort && (
            <MathText
              text={problem.prompt}
              size={fontSizes.title}
              bareSize={fontSizes.brand}
              width={layout.width}
              center
            />
          )}
          <Solution problem={problem.example} caption="One like it" />
        </ScrollArea>
      )}
      {renderControls()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: sizes.target, alignItems: 'center', justifyContent: 'center' },
  help: { justifyContent: 'center', gap: space.lg },
});
