import { padKeysFor } from '@tenleaf/rules';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, Tactile } from '@/Components/Common';
import { colors, fonts, fontSizes, opacity, sizes, space } from '@/theme';
import { Stacked } from './Stacked';

const FLAT_COLUMNS = 6;

const Glyph = ({ children }) => (
  <Text maxFontSizeMultiplier={1.2} style={styles.glyph}>
    {children}
  </Text>
);

function FractionGlyph({ mixed }) {
  const box = <View style={styles.box} />;
  return (
    <View style={styles.fraction}>
      {mixed && <View style={[styles.box, styles.wholeBox]} />}
      <Stacked top={box} bottom={box} size={fontSizes.key} ink={colors.text} gap={space.xxs} />
    </View>
  );
}

const KEYS = {
  point: { label: 'Point', Face: () => <Glyph>.</Glyph> },
  minus: { label: 'Negative', Face: () => <Glyph>−</Glyph> },
  fraction: { label: 'Fraction', Face: FractionGlyph },
  mixed: { label: 'Mixed number', Face: () => <FractionGlyph mixed /> },
  erase: { label: 'Erase', Face: () => <Icon name="backspace-outline" size={fontSizes.key} /> },
};

/** A phone's pad. Extra keys share the bottom row, so the digits above never move. */
const tallRows = ([corner, ...others]) => [
  [...'123'],
  [...'456'],
  [...'789'],
  [corner, ...others, '0', 'erase'],
];

/** A short screen's pad, which leaves height to the problem. The digits never move here either. */
function flatRows(extras) {
  const top = [...'12345', 'erase'];
  return extras.length > 1 ? [extras, top, [...'67890', null]] : [top, [...'67890', extras[0]]];
}

export const NumberPad = memo(function NumberPad({ problem, layout, disabled, onKey }) {
  const extras = padKeysFor(problem).filter((key) => key in KEYS && key !== 'erase');
  const flatWidth = FLAT_COLUMNS * (sizes.target + layout.gap) - layout.gap;
  const isFlat = layout.isShort && layout.width >= flatWidth;
  const spaced = { gap: layout.gap };

  function renderKey(key, column) {
    if (!key) return <View key={`gap${column}`} style={styles.key} />;
    const { label = key, Face = Glyph } = KEYS[key] ?? {};
    return (
      <Tactile
        key={key}
        label={label}
        disabled={disabled}
        onPress={() => onKey(key)}
        style={[styles.key, { height: layout.key }]}
      >
        <Face>{key}</Face>
      </Tactile>
    );
  }

  return (
    <View style={[spaced, disabled && styles.resting]}>
      {(isFlat ? flatRows : tallRows)(extras).map((row, index) => (
        <View key={index} style={[styles.row, spaced, row.length === FLAT_COLUMNS && styles.tight]}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tight: { gap: space.tight },
  // A phone shares out only what is left after each minimum, so a gap needs a key's minimum too.
  key: { flex: 1, minWidth: sizes.target },
  resting: { opacity: opacity.disabled },
  glyph: {
    fontFamily: fonts.heading,
    fontSize: fontSizes.key,
    lineHeight: fontSizes.display,
    color: colors.text,
  },
  fraction: { flexDirection: 'row', alignItems: 'center' },
  box: {
    width: space.md,
    height: space.md,
    marginHorizontal: space.xxs,
    borderWidth: sizes.border,
    borderColor: colors.text,
    borderRadius: space.xs,
  },
  wholeBox: { width: space.lg, height: space.xl },
});
