import { useState } from 'react';
import { EmptyState, Header, IconButton, Notice, QueryState, Screen } from '@/Components/Common';
import { ChildTabs } from '@/Components/Dashboard/ChildTabs';
import { Overview } from '@/Components/Dashboard/Overview';
import { SyncNotices } from '@/Components/Dashboard/SyncNotices';
import { useChildren } from '@/hooks/useChildren';
import { useDashboard } from '@/hooks/useDashboard';
import { useOpenReport } from '@/hooks/useReports';

const PLACES = [
  { screen: 'ManageChildren', icon: 'people-outline', label: 'Manage children' },
  { screen: 'Subscription', icon: 'card-outline', label: 'Subscription' },
  { screen: 'Settings', icon: 'settings-outline', label: 'Settings' },
];

function ChildTab({ child, query }) {
  const open = useOpenReport(child);
  return (
    <>
      <SyncNotices child={child} open={open} />
      {query.isRefetchError && (
        <Notice
          tone="sky"
          icon="cloud-offline-outline"
          message="Tenleaf can’t be reached, so these figures may be out of date."
          action={{ title: 'Try again', onPress: () => query.refetch() }}
        />
      )}
      <QueryState query={query}>
        {(dashboard) => <Overview key={child.id} child={child} dashboard={dashboard} open={open} />}
      </QueryState>
    </>
  );
}

export function Dashboard({ navigation }) {
  const { children, error, refresh } = useChildren();
  const [selectedId, setSelectedId] = useState(null);
  const [isPulled, setIsPulled] = useState(false);
  const child = children?.find(({ id }) => id === selectedId) ?? children?.[0];
  const query = useDashboard(child?.id);
  const addChild = () => navigation.navigate('AddChild');

  async function pullToRefresh() {
    setIsPulled(true);
    await Promise.all([refresh(), child && query.refetch()]);
    setIsPulled(false);
  }

  const header = (
    <>
      <Header title="Progress" onBack={navigation.goBack}>
        {PLACES.map(({ screen, ...button }) => (
          <IconButton key={screen} {...button} onPress={() => navigation.navigate(screen)} />
        ))}
      </Header>
      {child && (
        <ChildTabs
          profiles={children}
          selectedId={child.id}
          onSelect={setSelectedId}
          onAdd={addChild}
        />
      )}
    </>
  );
  const noChildren = (
    <EmptyState
      title="Add your first child"
      message="Their progress will show here as they practice."
      action={{ title: 'Add a child', icon: 'add', onPress: addChild }}
    />
  );

  return (
    <Screen width="wide" header={header} refreshing={isPulled} onRefresh={pullToRefresh}>
      <QueryState query={{ data: children ?? undefined, error, refetch: refresh }}>
        {() => (child ? <ChildTab child={child} query={query} /> : noChildren)}
      </QueryState>
    </Screen>
  );
}
