import { shiftDay } from '@tenleaf/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, QueryState, Text } from '@/Components/Common';
import { useReport } from '@/hooks/useReports';
import { space } from '@/theme';
import { Segments } from '../Segments';
import { SessionExplorer } from './SessionExplorer';

const DAYS_IN_DASHBOARD = 30;
const RANGES = [
  { value: DAYS_IN_DASHBOARD, title: '30 days' },
  { value: 90, title: '90 days' },
  { value: null, title: 'All' },
];

function Chart(props) {
  if (props.sessions.length) return <SessionExplorer {...props} />;
  return (
    <Text variant="small" center style={styles.empty}>
      No finished sessions in these days. Try a longer view.
    </Text>
  );
}

function LongerChart({ childId, days, ...chart }) {
  const query = useReport(childId, 'chart', days ? { from: shiftDay(chart.today, 1 - days) } : {});
  return (
    <QueryState query={query}>
      {({ sessions }) => <Chart sessions={sessions} {...chart} />}
    </QueryState>
  );
}

export function ChartCard({ child, dashboard: { chart, today }, open }) {
  const [days, setDays] = useState(DAYS_IN_DASHBOARD);
  return (
    <Card title="Accuracy by session">
      <Segments options={RANGES} value={days} onChange={setDays} />
      {days === DAYS_IN_DASHBOARD ? (
        <Chart sessions={chart} today={today} open={open} />
      ) : (
        <LongerChart childId={child.id} days={days} today={today} open={open} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: space.xxl } });
