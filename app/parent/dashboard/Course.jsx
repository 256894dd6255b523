import { toDay } from '@tenleaf/rules';
import { useState } from 'react';
import { Card, ListRow, QueryState, Text } from '@/Components/Common';
import { ReportScreen } from '@/Components/Dashboard/ReportScreen';
import { Segments } from '@/Components/Dashboard/Segments';
import { countText, dateText } from '@/Components/Dashboard/wording/figures';
import { useOpenReport, useReport } from '@/hooks/useReports';

const STATUSES = {
  passed: { icon: 'checkmark', tone: 'mint' },
  current: { icon: 'play', tone: 'sky', subtitle: 'Current unit' },
  begun: { icon: 'ellipsis-horizontal', tone: 'lilac', subtitle: 'Begun' },
  notPracticed: { icon: 'remove', tone: 'muted', subtitle: 'Not practiced' },
};

function UnitRow({ unit: { id, order, title, status, pass }, open }) {
  const { subtitle, ...badge } = STATUSES[status];
  const openSessions = () => open('SessionLog', { title, filter: { unitId: id } });
  return (
    <ListRow
      {...badge}
      title={`${order}. ${title}`}
      subtitle={
        pass ? `Passed ${dateText(pass.day, toDay(new Date()))} · ${countText(pass)}` : subtitle
      }
      onPress={status === 'notPracticed' ? undefined : openSessions}
    />
  );
}

function Grades({ units, open }) {
  const [grade, setGrade] = useState(units.find(({ status }) => status === 'current').grade);
  const grades = [...new Set(units.map((unit) => unit.grade))];
  const ofGrade = units.filter((unit) => unit.grade === grade);
  const passed = ofGrade.filter(({ status }) => status === 'passed');
  return (
    <>
      <Segments
        options={grades.map((value) => ({ value, title: `${value}`, label: `Grade ${value}` }))}
        value={grade}
        onChange={setGrade}
      />
      <Card
        title={`Grade ${grade}`}
        action={<Text variant="caption">{`${passed.length} of ${ofGrade.length} passed`}</Text>}
      >
        {ofGrade.map((unit) => (
          <UnitRow key={unit.id} unit={unit} open={open} />
        ))}
      </Card>
    </>
  );
}

export function Course({ route }) {
  const { child } = route.params;
  const query = useReport(child.id, 'course');
  const open = useOpenReport(child);
  return (
    <ReportScreen title="The course">
      <QueryState query={query}>{({ units }) => <Grades units={units} open={open} />}</QueryState>
    </ReportScreen>
  );
}
