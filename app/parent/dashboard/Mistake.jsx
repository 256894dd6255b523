import { Card, EmptyState, ListRow, Notice, QueryState, Text } from '@/Components/Common';
import { AnswerList } from '@/Components/Dashboard/AnswerList';
import { ReportScreen } from '@/Components/Dashboard/ReportScreen';
import { useReport } from '@/hooks/useReports';

export function Mistake({ route }) {
  const { child, mistakeKey } = route.params;
  const query = useReport(child.id, 'mistakes');

  function report({ mistakes }) {
    const mistake = mistakes.find(({ key }) => key === mistakeKey);
    if (!mistake) {
      return (
        <EmptyState
          title="This one has faded"
          message={`${child.nickname} has been getting these right.`}
        />
      );
    }
    // The explanation stands once, at the top, and not again under every answer.
    const answers = mistake.answers.map((answer) => ({ ...answer, mistake: null }));
    return (
      <>
        <Card>
          <ListRow icon="bulb-outline" tone="amber" title={mistake.title} />
          <Text color="muted">{mistake.explanation}</Text>
          <Notice tone="mint" icon="home-outline" title="Try at home" message={mistake.tryAtHome} />
        </Card>
        <AnswerList title={`${mistake.count} answers that look like this`} answers={answers} />
      </>
    );
  }
  return (
    <ReportScreen title="How you can help">
      <QueryState query={query}>{report}</QueryState>
    </ReportScreen>
  );
}
