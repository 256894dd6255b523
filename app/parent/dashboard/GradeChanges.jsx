import { MoveRow } from '@/Components/Dashboard/MoveRow';
import { PagedList } from '@/Components/Dashboard/PagedList';
import { ReportScreen } from '@/Components/Dashboard/ReportScreen';
import { useOpenReport, usePagedReport } from '@/hooks/useReports';

export function GradeChanges({ route }) {
  const { child } = route.params;
  const query = usePagedReport(child.id, 'adjustments');
  const open = useOpenReport(child);
  return (
    <ReportScreen title="Grade changes">
      <PagedList
        query={query}
        renderRow={(adjustment) => (
          <MoveRow key={adjustment.id} adjustment={adjustment} open={open} />
        )}
        empty={{ title: 'No grade changes yet' }}
      />
    </ReportScreen>
  );
}
