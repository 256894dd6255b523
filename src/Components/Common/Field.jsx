import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, fontSizes, mostFontScale, radii, sizes, space } from '@/theme';
import { IconButton } from './Flat';
import { Notice } from './Notice';
import { Text } from './Text';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

// What the keyboard and password managers need to know about each kind of field.
const KINDS = {
  text: {},
  email: { ...AS_TYPED, inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  password: { ...AS_TYPED, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...AS_TYPED, secureTextEntry: true, autoComplete: 'new-password' },
  code: { ...AS_TYPED, inputMode: 'numeric', autoComplete: 'one-time-code' },
  private: { ...AS_TYPED, autoComplete: 'off' },
};

/** A labeled text input of a react-hook-form form, with its hint or error beneath it. */
export function Field({ control, name, label, hint, aside, kind = 'text', ...input }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const { secureTextEntry: secret = false, ...traits } = KINDS[kind];
  const error = fieldState.error?.message;

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        {aside}
      </View>
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={secret && !revealed}
          submitBehavior={input.multiline ? 'newline' : 'submit'}
          blurOnSubmit={false}
          maxFontSizeMultiplier={mostFontScale(fontSizes.body)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={colors.mintEdge}
          style={[styles.input, input.multiline && styles.multiline]}
          {...traits}
          {...input}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what I typed' : 'Show what I typed'}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
      {error && <Notice plain tone="error" message={error} />}
      {hint && !error && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: sizes.border,
    borderRadius: radii.button,
  },
  focused: { borderColor: colors.mint, backgroundColor: colors.raised },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2 * sizes.border,
    paddingHorizontal: space.lg,
    borderRadius: radii.button - sizes.border,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: fontSizes.body,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 3 * sizes.field, paddingVertical: space.md, textAlignVertical: 'top' },
  reveal: { marginRight: space.xs },
});
