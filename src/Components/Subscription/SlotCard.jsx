import { useMutation } from '@tanstack/react-query';
import { Avatar, Button, Card, ErrorNotice, ListRow } from '@/Components/Common';
import { useFamilyChanges } from '@/hooks/useFamilyChanges';
import { describeSlot } from './describeSlot';
import { EmptySlot } from './EmptySlot';
import { SlotStatusChip } from './SlotStatusChip';

/** One slot. A child whose own has expired is offered `freeSlot`, when there is one. */
export function SlotCard({ slot, freeSlot, onGiveTried }) {
  const { child, status } = slot;
  const { giveSlot } = useFamilyChanges();
  const giving = useMutation({
    mutationFn: () => giveSlot(child.id, freeSlot.id),
    onSettled: onGiveTried,
  });

  return (
    <Card role="listitem">
      <ListRow
        left={child ? <Avatar avatarKey={child.avatarKey} /> : <EmptySlot />}
        title={child?.nickname ?? (status === 'expired' ? 'Unused slot' : 'Free slot')}
        subtitle={describeSlot(slot)}
        right={<SlotStatusChip status={status} />}
      />
      {child && status === 'expired' && freeSlot && (
        <Button
          title="Use a free slot"
          variant="secondary"
          icon="swap-horizontal"
          label={`Use a free slot for ${child.nickname}`}
          busy={giving.isPending}
          onPress={() => giving.mutate()}
        />
      )}
      <ErrorNotice plain error={giving.error} />
    </Card>
  );
}
