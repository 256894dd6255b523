import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Notice, Tactile, Text } from '@/Components/Common';
import { sizes, space } from '@/theme';

/** One of a few tiles, laid out in `rows` of values. `children` draws a value's face. */
export function ChoiceField({ control, name, label, hint, rows, describe, children }) {
  const { field, fieldState } = useController({ control, name });
  const { value: chosen, onChange } = field;

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.field}>
        {rows.map((values) => (
          <View key={values[0]} style={styles.row}>
            {values.map((value) => (
              <Tactile
                key={value}
                role="radio"
                label={describe(value)}
                aria-checked={value === chosen}
                tone={value === chosen ? 'selected' : 'raised'}
                onPress={() => onChange(value)}
                style={styles.tile}
              >
                {children(value, value === chosen)}
              </Tactile>
            ))}
          </View>
        ))}
      </View>
      {fieldState.error && <Notice plain tone="error" message={fieldState.error.message} />}
      {hint && !fieldState.error && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  tile: { flex: 1, minHeight: sizes.field },
});
