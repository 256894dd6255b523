import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, FITTED_FONT_SCALE, sizes, space } from '@/theme';
import { Icon } from './Icon';
import { Tactile } from './Tactile';
import { Text } from './Text';

const LOOKS = {
  primary: { tone: 'mint', ink: 'onMint' },
  secondary: { tone: 'raised', ink: 'text' },
  danger: { tone: 'error', ink: 'error' },
};
const MUTED = { tone: 'card', ink: 'muted' };

export function Button({ title, variant = 'primary', icon, busy, disabled, style, ...tactile }) {
  const { tone, ink } = disabled ? MUTED : LOOKS[variant];
  return (
    <Tactile
      tone={tone}
      label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, style]}
      faceStyle={styles.face}
      {...tactile}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <Text
        variant="button"
        color={ink}
        center
        maxFontSizeMultiplier={FITTED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
    </Tactile>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.button },
  face: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  title: { flexShrink: 1 },
});
