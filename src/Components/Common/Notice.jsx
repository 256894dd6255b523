import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { radii, sizes, space, tones } from '@/theme';
import { TextLink } from './Flat';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { mint: 'checkmark-circle', error: 'alert-circle-outline' };

/** News that appears in place. `plain` drops the box, as under a field. */
export function Notice({ message, title, tone = 'muted', icon, action, plain, style }) {
  // A browser announces by role; a phone has to be asked.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  const box = !plain && [styles.box, { backgroundColor: tones[tone].wash }];
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, box, style]}>
      <Icon
        name={icon ?? ICONS[tone] ?? 'information-circle-outline'}
        size={sizes.smallIcon}
        color={tone}
        style={styles.icon}
      />
      <View style={styles.words}>
        {title && <Text variant="strong">{title}</Text>}
        <Text variant="small" color={tone}>
          {message}
        </Text>
        {action && <TextLink color="text" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm },
  box: { paddingVertical: space.md, paddingHorizontal: space.lg, borderRadius: radii.button },
  icon: { marginTop: space.xxs },
  words: { flex: 1, gap: space.xxs },
  action: { alignSelf: 'flex-start', marginTop: -space.sm, marginBottom: -space.md },
});
