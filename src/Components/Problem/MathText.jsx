import { parseMathText, toSpeech } from '@tenleaf/rules/text';
import { memo } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, fonts, fontSizes, mostFontScale, sizes } from '@/theme';
import { Stacked } from './Stacked';
import { FRACTION_SCALE, lineWidth, phrasesOf, sizeToFit, WORD_GAP } from './textFit';

// Sizes here already follow the phone's text size. Android would scale each by a different amount.
const Text = (text) => <NativeText allowFontScaling={false} {...text} />;

const scaled = (type, scale, leading) => ({
  ...type,
  fontSize: Math.round(type.fontSize * scale),
  lineHeight: Math.round(type.fontSize * scale * leading),
});

/** Set smaller, but never below body text. */
const smaller = (type, scale, leading) =>
  scaled(type, Math.min(Math.max(scale, fontSizes.body / type.fontSize), 1), leading);

function Fraction({ piece, type }) {
  const small = { ...smaller(type, FRACTION_SCALE, 1.15), paddingHorizontal: type.fontSize * 0.12 };
  const term = (text) => <Text style={[small, text === '?' && styles.unknown]}>{text}</Text>;
  return (
    <>
      {piece.whole && <Text style={type}>{piece.whole}</Text>}
      <Stacked
        top={term(piece.top)}
        bottom={term(piece.bottom)}
        size={type.fontSize}
        ink={type.color}
      />
    </>
  );
}

const PIECES = {
  fraction: Fraction,
  text: ({ piece, type }) => <Text style={[type, styles.shrinks]}>{piece.text}</Text>,
  power: ({ piece, type }) => (
    <Text style={[scaled(type, 0.62, 1.15), { marginBottom: type.fontSize * 0.55 }]}>
      {piece.text}
    </Text>
  ),
  blank: ({ type }) => (
    <View
      style={[styles.blank, { borderRadius: type.fontSize / 4, minWidth: type.fontSize * 1.1 }]}
    >
      <Text style={[smaller(type, 0.8, 1.25), styles.unknown]}>?</Text>
    </View>
  ),
};

const NO_BREAK_SPACE = '\u00a0';

const Word = ({ word, type }) => (
  <View style={styles.word}>
    {word.map((piece, index) => {
      const Piece = PIECES[piece.type];
      return <Piece key={index} piece={piece} type={type} />;
    })}
  </View>
);

function Line({ line, type, center, room }) {
  const phrases = phrasesOf(line);
  if (line.words.flat().every((piece) => piece.type === 'text')) {
    const texts = phrases.map((phrase) => phrase.map(([piece]) => piece.text).join(NO_BREAK_SPACE));
    return <Text style={[type, center && styles.centerText]}>{texts.join(' ')}</Text>;
  }

  const flowing = [
    styles.line,
    // On a phone a row that is only as wide as its words can wrap on a rounding error.
    lineWidth(line) * type.fontSize > room && styles.wraps,
    center && styles.centerLine,
    { columnGap: type.fontSize * WORD_GAP },
  ];
  const renderWord = (word, key) => <Word key={key} word={word} type={type} />;
  return (
    <View accessible role="math" aria-label={toSpeech(line.text)} style={flowing}>
      {phrases.map((phrase, index) =>
        phrase.length === 1 ? (
          renderWord(phrase[0], index)
        ) : (
          <View key={index} style={[flowing, styles.word]}>
            {phrase.map(renderWord)}
          </View>
        ),
      )}
    </View>
  );
}

/**
 * Sets a problem's plain text as a textbook would. `color` and `font` name the theme's. Given the
 * `width` at hand, a line of bare math grows toward `bareSize`. Text follows the phone's text size,
 * unless its `size` `isFitted` to a tile or a bar.
 */
export const MathText = memo(function MathText({
  text,
  size,
  bareSize = size,
  width = Infinity,
  color = 'text',
  font = 'heading',
  center,
  isFitted,
  style,
}) {
  const { fontScale } = useWindowDimensions();
  const leading = font === 'heading' ? 1.25 : 1.4;

  const grown = (points) =>
    isFitted ? points : points * Math.min(fontScale, mostFontScale(points));

  function typeFor(line) {
    const fontSize = line.isBare
      ? sizeToFit(lineWidth(line), width, grown(size), grown(bareSize))
      : grown(size);
    return scaled({ fontSize, fontFamily: fonts[font], color: colors[color] }, 1, leading);
  }

  return (
    <View style={[{ gap: bareSize / 5 }, style]}>
      {parseMathText(text).map((line, index) => (
        <Line
          key={index}
          line={line}
          type={typeFor(line)}
          room={isFitted ? width : 0}
          center={center}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  centerLine: { justifyContent: 'center' },
  centerText: { textAlign: 'center' },
  word: { flexDirection: 'row', flexWrap: 'nowrap', alignItems: 'center', maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
  blank: {
    alignItems: 'center',
    borderWidth: sizes.border,
    borderColor: colors.mintEdge,
    backgroundColor: colors.card,
  },
  unknown: { color: colors.mint },
});
