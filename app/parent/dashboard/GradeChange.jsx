import { Card, ListRow, Text } from '@/Components/Common';
import { MoveRow } from '@/Components/Dashboard/MoveRow';
import { ReportScreen } from '@/Components/Dashboard/ReportScreen';
import { SessionRow } from '@/Components/Dashboard/SessionRow';
import { moveStory } from '@/Components/Dashboard/wording/grade';
import { useOpenReport } from '@/hooks/useReports';

export function GradeChange({ route }) {
  const { child, adjustment } = route.params;
  const { sessions, unit } = adjustment;
  const open = useOpenReport(child);
  return (
    <ReportScreen title="Grade change">
      <Card>
        <MoveRow adjustment={adjustment} />
        <Text color="muted">{moveStory(adjustment, child.nickname)}</Text>
      </Card>
      <Card title="What caused it">
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} open={open} />
        ))}
      </Card>
      <Card title="Where it landed">
        <ListRow
          title={unit.title}
          subtitle={`Grade ${unit.grade} · Unit ${unit.order} · ${unit.chapter}`}
          onPress={() => open('SessionLog', { title: unit.title, filter: { unitId: unit.id } })}
        />
      </Card>
    </ReportScreen>
  );
}
