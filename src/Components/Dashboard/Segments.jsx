import { StyleSheet, View } from 'react-native';
import { Flat, Text } from '@/Components/Common';
import { colors, radii } from '@/theme';

/** A choice of one view among a few: `options` is `[{ value, title, label? }]`. */
export function Segments({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.segments}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Flat
            key={option.title}
            role="tab"
            aria-selected={isSelected}
            label={option.label ?? option.title}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="strong" color={isSelected ? 'mint' : 'muted'}>
              {option.title}
            </Text>
          </Flat>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', borderRadius: radii.chip, backgroundColor: colors.background },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.mintWash },
});
