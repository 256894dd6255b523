import { Card, QueryState, Text } from '@/Components/Common';
import { AnswerList } from '@/Components/Dashboard/AnswerList';
import { ReportScreen } from '@/Components/Dashboard/ReportScreen';
import { ScoreRow } from '@/Components/Dashboard/ScoreRow';
import { countText, percentText } from '@/Components/Dashboard/wording/figures';
import { useOpenReport, useReport } from '@/hooks/useReports';

function UnitCard({ unit, open }) {
  const summary = <Text variant="caption">{`Grade ${unit.grade} · ${percentText(unit)}`}</Text>;
  const practiced = unit.lessons.filter(({ total }) => total > 0);
  const untouched = unit.lessons.filter(({ total }) => total === 0).map(({ title }) => title);
  return (
    <Card title={unit.title} action={summary}>
      {practiced.map(({ id, title, ...score }) => (
        <ScoreRow
          key={id}
          title={title}
          score={score}
          onPress={() => open('SessionLog', { title, filter: { lessonId: id } })}
        />
      ))}
      {untouched.length > 0 && (
        <Text variant="caption">Not practiced: {untouched.join(' · ')}</Text>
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
