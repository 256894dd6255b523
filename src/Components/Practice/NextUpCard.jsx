import { StyleSheet, View } from 'react-native';
import { Card, IconBadge, Text } from '@/Components/Common';
import { space } from '@/theme';

export function NextUpCard({ icon, tone, title, message }) {
  return (
    <Card style={styles.card}>
      <IconBadge name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="button" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="small">{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xxs },
});
