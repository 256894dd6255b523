import { Card, ListRow, QueryState, Text } from '@/Components/Common';
import { AnswerList } from '@/Components/Dashboard/AnswerList';
import { ReportScreen } from '@/Components/Dashboard/ReportScreen';
import { ScoreRow } from '@/Components/Dashboard/ScoreRow';
import { countText, percentText } from '@/Components/Dashboard/wording/figures';
import { useOpenReport, useReport } from '@/hooks/useReports';

function UnitCard({ unit, open }) {
  const summary = <Text variant="caption">{`Grade ${unit.grade} · ${percentText(unit)}`}</Text>;
  return (
    <Card title={unit.title} action={summary}>
      {unit.lessons.map(({ id, title, ...score }) =>
        score.total ? (
          <ScoreRow
            key={id}
            title={title}
            score={score}
            onPress={() => open('SessionLog', { title, filter: { lessonId: id } })}
          />
        ) : (
          <ListRow key={id} title={title} subtitle="Not practiced" />
        ),
      )}
    </Card>
  );
}

export function Chapter({ route }) {
  const { child, chapter } = route.params;
  const query = useReport(child.id, 'chapter', { name: chapter });
  const open = useOpenReport(child);

  const report = ({ units, misses, ...score }) => (
    <>
      <Text color="muted">{`${child.nickname} has ${countText(score)} right (${percentText(score)}) in this chapter.`}</Text>
      {units.map((unit) => (
        <UnitCard key={unit.id} unit={unit} open={open} />
      ))}
      {misses.length > 0 && <AnswerList title="Latest misses" answers={misses} />}
    </>
  );
  return (
    <ReportScreen title={chapter}>
      <QueryState query={query}>{report}</QueryState>
    </ReportScreen>
  );
}
