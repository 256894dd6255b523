import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, Tactile } from '@/Components/Common';
import { colors, fonts, fontSizes, opacity, sizes, space } from '@/theme';
import { arrangePad } from './arrangePad';
import { Stacked } from './Stacked';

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

export function PadKey({ name, onKey, ...tactile }) {
  const { label = name, Face = Glyph } = KEYS[name] ?? {};
  return (
    <Tactile label={label} onPress={() => onKey(name)} {...tactile}>
      <Face>{name}</Face>
    </Tactile>
  );
}

export const NumberPad = memo(function NumberPad({ problem, layout, disabled, onKey }) {
  const spaced = { gap: layout.gap };
  const sized = [styles.key, { height: layout.key }];
  const renderKey = (name, column) =>
    name ? (
      <PadKey key={name} name={name} disabled={disabled} onKey={onKey} style={sized} />
    ) : (
      <View key={`gap${column}`} style={styles.key} />
    );

  return (
    <View style={[spaced, disabled && styles.resting]}>
      {arrangePad(problem, layout).rows.map((row, index) => (
        <View key={index} style={[styles.row, spaced]}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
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
