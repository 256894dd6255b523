import { Card, Header, ListRow, Screen, Text } from '@/Components/Common';
import { answerText } from '@/Components/Problem/answerText';

export function ProblemList({ lesson, onOpen, onBack }) {
  return (
    <Screen header={<Header title={lesson.title} onBack={onBack} />}>
      <Text variant="small">Open a problem, then step with ← and →, or answer it.</Text>
      <Card>
        {lesson.problems.map((problem, index) => (
          <ListRow
            key={problem.id}
            title={problem.prompt}
            subtitle={`${problem.kind} · difficulty ${problem.difficulty} · ${answerText(problem)}`}
            onPress={() => onOpen(index)}
          />
        ))}
      </Card>
    </Screen>
  );
}
