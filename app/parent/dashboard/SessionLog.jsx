import { Notice } from '@/Components/Common';
import { PagedList } from '@/Components/Dashboard/PagedList';
import { ReportScreen } from '@/Components/Dashboard/ReportScreen';
import { SessionRow } from '@/Components/Dashboard/SessionRow';
import { useOpenReport, usePagedReport } from '@/hooks/useReports';

export function SessionLog({ route }) {
  const { child, filter, advice, title = 'Sessions' } = route.params;
  const query = usePagedReport(child.id, 'log', filter);
  const open = useOpenReport(child);
  return (
    <ReportScreen title={title}>
      {advice && <Notice icon="bulb-outline" {...advice} />}
      <PagedList
        query={query}
        renderRow={(session) => <SessionRow key={session.id} session={session} open={open} />}
        empty={{
          title: 'No sessions here',
          message: `${child.nickname}’s next one will show up when it ends.`,
        }}
      />
    </ReportScreen>
  );
}
