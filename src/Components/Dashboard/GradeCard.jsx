import { StyleSheet, View } from 'react-native';
import { Card, Chip, ListRow, ProgressBar, Text } from '@/Components/Common';
import { space } from '@/theme';
import { schoolComparison, whatComesNext, whyThisGrade } from './wording/grade';

export function GradeCard({ dashboard, open }) {
  const { recommendedGrade, currentUnit, currentLesson, stage } = dashboard;
  const { number, of } = currentLesson;
  const isInLessons = stage === 'lessons';
  // The check is the unit's last step.
  const stepsDone = { lessons: number - 1, passed: of + 1 }[stage] ?? of;

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View>
          <Text variant="caption">Recommended grade</Text>
          <Text variant="display" color="mint">
            Grade {recommendedGrade}
          </Text>
        </View>
        <Chip {...schoolComparison(dashboard)} />
      </View>
      <Text variant="small">{whyThisGrade(dashboard)}</Text>
      <ListRow
        title={`Unit ${currentUnit.order} · ${currentUnit.title}`}
        subtitle={isInLessons ? `Lesson ${number} of ${of}` : 'All lessons done'}
        onPress={() => open('Course')}
      />
      <ProgressBar value={stepsDone / (of + 1)} />
      <Text variant="small">
        Next:{' '}
        <Text variant="small" color="text">
          {whatComesNext(dashboard)}
        </Text>
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
});
