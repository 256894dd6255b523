import { entryToText } from '@tenleaf/rules';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { Flat } from '@/Components/Common';
import { colors, FITTED_FONT_SCALE, fonts, fontSizes, radii, sizes, space, tones } from '@/theme';
import { leadsNumber, withTrueMinus } from './answerText';
import { Stacked } from './Stacked';

const TYPING = { ink: colors.mint, wash: 'transparent' };
const BOX_NAMES = { whole: 'Whole number', top: 'Top number', bottom: 'Bottom number' };
const FRAME_WIDTH = 3;

// Digits are large and sized to their box: any larger, a number would break over two lines.
const Digits = ({ style, ...text }) => (
  <Text allowFontScaling={false} style={[styles.digits, style]} {...text} />
);

function OneBox({ entry, paint, height }) {
  const text = withTrueMinus(entryToText(entry));
  const fontSize = Math.round(height * (text.length > 6 ? 0.45 : 0.62));
  const frame = {
    minHeight: height,
    minWidth: height * 2.2,
    borderColor: paint.ink,
    backgroundColor: paint.wash,
  };
  return (
    <View
      accessible
      role="status"
      aria-label={`Your answer: ${text || 'empty'}`}
      style={[styles.box, frame]}
    >
      <Digits style={{ fontSize, lineHeight: Math.round(fontSize * 1.25), color: paint.ink }}>
        {text}
      </Digits>
    </View>
  );
}

function StackedBoxes({ entry, paint, isAnswered, onChoose }) {
  function renderBox(box) {
    const isLit = isAnswered || entry.box === box;
    return (
      <Flat
        label={`${BOX_NAMES[box]}: ${entry[box] || 'empty'}`}
        aria-current={isLit}
        onPress={() => onChoose(box)}
        style={[
          styles.box,
          styles.part,
          { borderColor: isLit ? paint.ink : colors.line, backgroundColor: paint.wash },
        ]}
      >
        <Digits style={{ color: paint.ink }}>{entry[box]}</Digits>
      </Flat>
    );
  }

  return (
    <>
      {entry.negative && <Digits style={{ color: paint.ink }}>−</Digits>}
      {(entry.whole !== '' || entry.box === 'whole') && renderBox('whole')}
      <Stacked
        top={renderBox('top')}
        bottom={renderBox('bottom')}
        size={fontSizes.brand}
        ink={colors.muted}
        gap={space.xs}
      />
    </>
  );
}

/** What has been typed, with its unit. A key press draws nothing again but this. */
export function AnswerBox({ entryStore, unit, verdict, height }) {
  const entry = useStore(entryStore);
  const paint = verdict ? tones[verdict.tone] : TYPING;
  const unitText = unit ? (
    <Text maxFontSizeMultiplier={FITTED_FONT_SCALE} style={styles.unit}>
      {unit}
    </Text>
  ) : null;

  return (
    <View style={styles.row}>
      {leadsNumber(unit) && unitText}
      {entry.top === null ? (
        <OneBox entry={entry} paint={paint} height={height} />
      ) : (
        <StackedBoxes
          entry={entry}
          paint={paint}
          isAnswered={Boolean(verdict)}
          onChoose={(box) => entryStore.setState({ box })}
        />
      )}
      {!leadsNumber(unit) && unitText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderWidth: FRAME_WIDTH,
    borderRadius: radii.button,
  },
  part: { minWidth: sizes.header, paddingHorizontal: space.sm, borderRadius: radii.chip },
  digits: { fontFamily: fonts.heading, fontSize: fontSizes.key },
  unit: { flexShrink: 1, fontFamily: fonts.title, fontSize: fontSizes.heading, color: colors.text },
});
