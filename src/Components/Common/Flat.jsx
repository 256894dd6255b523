import { Pressable, StyleSheet } from 'react-native';
import { opacity, radii, sizes, space } from '@/theme';
import { Icon } from './Icon';
import { pressOnSpace } from './pressOnSpace';
import { Text } from './Text';

/** A target with no face of its own, such as an icon, a link or a row. It dims while pressed. */
export function Flat({ role = 'button', label, style, ...pressable }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={pressOnSpace(role, pressable)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
      {...pressable}
    />
  );
}

export function IconButton({ icon, color = 'muted', size, style, ...flat }) {
  return (
    <Flat style={[styles.centered, style]} {...flat}>
      <Icon name={icon} color={color} size={size} />
    </Flat>
  );
}

export function TextLink({ title, icon, color = 'mint', style, ...flat }) {
  return (
    <Flat label={title} style={[styles.centered, styles.link, style]} {...flat}>
      {icon && <Icon name={icon} color={color} size={sizes.smallIcon} />}
      <Text variant="strong" color={color} style={styles.linkTitle}>
        {title}
      </Text>
    </Flat>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target, borderRadius: radii.chip },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
  centered: { alignItems: 'center', justifyContent: 'center' },
  link: { flexDirection: 'row', gap: space.sm },
  linkTitle: { flexShrink: 1 },
});
