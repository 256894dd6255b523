import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Header, IconBadge, Screen, Text } from '@/Components/Common';
import { space } from '@/theme';

/** A page to read: an opening line, then a card for each of `sections`. */
export function Guide({ title, opening, sections }) {
  const navigation = useNavigation();
  return (
    <Screen width="reading" header={<Header title={title} onBack={navigation.goBack} />}>
      <Text color="muted">{opening}</Text>
      {sections.map(({ icon, tone, heading, paragraphs }) => (
        <Card key={heading}>
          <View style={styles.top}>
            <IconBadge name={icon} tone={tone} />
            <Text variant="title" role="heading" aria-level={2} style={styles.heading}>
              {heading}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="muted">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <Button title="Done" variant="secondary" onPress={() => navigation.goBack()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  heading: { flex: 1 },
});
