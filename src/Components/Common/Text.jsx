import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fonts, fontSizes, mostFontScale } from '@/theme';

/** `color` names a theme color. */
export function Text({ variant = 'body', color, center, style, ...text }) {
  return (
    <NativeText
      maxFontSizeMultiplier={mostFontScale(styles[variant].fontSize)}
      style={[styles[variant], color && { color: colors[color] }, center && styles.center, style]}
      {...text}
    />
  );
}

const setIn = (fontFamily, fontSize, leading, color = colors.text) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * leading),
  color,
});

const styles = StyleSheet.create({
  display: setIn(fonts.heading, fontSizes.display, 1.25),
  heading: setIn(fonts.heading, fontSizes.heading, 1.3),
  button: setIn(fonts.heading, fontSizes.button, 1.3),
  title: setIn(fonts.title, fontSizes.title, 1.35),
  body: setIn(fonts.body, fontSizes.body, 1.45),
  strong: setIn(fonts.strong, fontSizes.body, 1.4),
  small: setIn(fonts.body, fontSizes.small, 1.45, colors.muted),
  label: setIn(fonts.strong, fontSizes.caption, 1.4, colors.muted),
  caption: setIn(fonts.body, fontSizes.caption, 1.4, colors.muted),
  center: { textAlign: 'center' },
});
