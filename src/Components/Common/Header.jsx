import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';
import { IconButton } from './Flat';
import { Text } from './Text';

/** `children` are the icon buttons on the right. */
export function Header({ title, onBack, backLabel = 'Back', children }) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          color="text"
          label={backLabel}
          onPress={() => onBack()}
          style={styles.back}
        />
      )}
      <View style={styles.title}>
        {title && (
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    marginTop: space.sm,
  },
  // The icons, not their larger targets, line up with the column.
  back: { marginLeft: -space.md, marginRight: space.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1 },
});
