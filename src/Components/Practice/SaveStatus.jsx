import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/Components/Common';
import { useFamily } from '@/hooks/useSync';
import { sizes, space } from '@/theme';

function describe({ receipt, refusal }, { cannotSave, cannotSend }) {
  if (receipt) return { icon: 'cloud-done-outline', color: 'muted', words: 'Saved' };
  if (refusal)
    return {
      icon: 'alert-circle-outline',
      color: 'amber',
      words: 'This one didn’t count. Tell a parent.',
    };
  if (cannotSave)
    return {
      icon: 'alert-circle-outline',
      color: 'amber',
      words: 'Provisional. Not saved yet, so keep Tenleaf open.',
    };
  if (cannotSend)
    return {
      icon: 'cloud-offline-outline',
      color: 'sky',
      words: 'Provisional. Safe on this device.',
    };
  return { icon: 'cloud-upload-outline', color: 'sky', words: 'Provisional. Sending…' };
}

/** Whether a result is still the device's own, or the server has confirmed it. */
export function SaveStatus({ session }) {
  const { icon, color, words } = describe(session, useFamily());
  return (
    <View role="status" style={styles.status}>
      <Icon name={icon} color={color} size={sizes.smallIcon} />
      <Text variant="small" color={color} style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
  },
  words: { flexShrink: 1 },
});
