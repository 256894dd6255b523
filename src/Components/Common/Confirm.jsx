import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** A question asked in place of the button that raised it. */
export function Confirm({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  confirmIcon,
  cancelIcon,
  onConfirm,
  onCancel,
  confirmVariant = 'primary',
  cancelVariant = 'secondary',
  busy,
  style,
  children,
}) {
  useEffect(() => {
    // A small phone has no room for both the question and the keyboard.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card style={[styles.card, style]}>
      <View role="alert" style={styles.words}>
        <Text variant="title">{title}</Text>
        {message && <Text variant="small">{message}</Text>}
      </View>
      {children}
      <View style={styles.answers}>
        <Button
          title={cancelTitle}
          icon={cancelIcon}
          variant={cancelVariant}
          disabled={busy}
          onPress={onCancel}
          style={cancelIcon ? styles.wideAnswer : styles.answer}
        />
        <Button
          title={confirmTitle}
          icon={confirmIcon}
          variant={confirmVariant}
          busy={busy}
          onPress={onConfirm}
          style={styles.answer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.line },
  words: { gap: space.xs },
  answers: { flexDirection: 'row', gap: space.sm },
  answer: { flex: 1 },
  wideAnswer: { flex: 1.6 },
});
