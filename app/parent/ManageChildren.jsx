import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Header,
  ListRow,
  QueryState,
  Screen,
} from '@/Components/Common';
import { EmptySlot } from '@/Components/Subscription/EmptySlot';
import { SlotStatusChip } from '@/Components/Subscription/SlotStatusChip';
import { useSlots } from '@/hooks/useSlots';
import { countOf } from '@/utils/plural';

export function ManageChildren({ navigation }) {
  const query = useSlots();

  const listFamily = ({ children, freeSlots }) => (
    <>
      {children.length === 0 && (
        <EmptyState
          title="Add your first child"
          message="A nickname, a grade and a shape are all it takes."
        />
      )}
      {children.map((child) => (
        <Card key={child.id}>
          <ListRow
            left={<Avatar avatarKey={child.avatarKey} />}
            title={child.nickname}
            subtitle={`School grade ${child.schoolGrade}`}
            right={child.slot.status !== 'active' && <SlotStatusChip status={child.slot.status} />}
            onPress={() => navigation.navigate('EditChild', { child })}
          />
        </Card>
      ))}
      <Card>
        <ListRow
          left={<EmptySlot />}
          title={freeSlots.length ? countOf(freeSlots.length, 'free slot') : 'No free slots'}
          subtitle={freeSlots.length ? 'Ready for a child' : 'Each child needs one'}
          onPress={() => navigation.navigate('Subscription')}
        />
      </Card>
    </>
  );

  return (
    <Screen
      snug
      width="reading"
      header={<Header title="Children" onBack={navigation.goBack} />}
      footer={
        query.data && (
          <Button title="Add a child" icon="add" onPress={() => navigation.navigate('AddChild')} />
        )
      }
    >
      <QueryState query={query}>{listFamily}</QueryState>
    </Screen>
  );
}
