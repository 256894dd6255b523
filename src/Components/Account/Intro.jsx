import { StyleSheet, View } from 'react-native';
import { Text } from '@/Components/Common';
import { space } from '@/theme';

/** The large opening words of a form. */
export function Intro({ title, children }) {
  return (
    <View style={styles.intro}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="muted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: space.sm, marginBottom: space.md } });
