import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/Components/Common';
import { ResultScreen } from '@/Components/Practice/ResultScreen';
import { OtherSessions, WeekDots, weekText } from '@/Components/Practice/WeekDots';
import { resultOf } from '@/services/sync/practiceState';
import { space } from '@/theme';

function praiseFor({ correct, total }) {
  if (correct === total) return 'Every leaf grew';
  if (correct >= total * 0.7) return 'Good, steady work';
  return correct >= total * 0.4 ? 'You’re growing' : 'You stuck with it';
}

export function Summary({ child, session, week, navigation }) {
  const praise = praiseFor(resultOf(session));
  return (
    <ResultScreen
      child={child}
      session={session}
      message={`${praise}, ${child.nickname}.`}
      spoken={praise}
      action={{ title: 'Done', icon: 'home', onPress: () => navigation.goBack() }}
    >
      <Card>
        <View style={styles.week}>
          <Text variant="strong" style={styles.words}>
            {weekText(week)}
          </Text>
          <WeekDots week={week} size={30} />
        </View>
        <OtherSessions week={week} style={styles.others} />
      </Card>
    </ResultScreen>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  others: { justifyContent: 'flex-start' },
});
