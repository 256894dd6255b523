import { Chip } from '@/Components/Common';

const CHIPS = {
  active: { title: 'Active', tone: 'mint' },
  grace: { title: 'Grace', tone: 'amber' },
  expired: { title: 'Expired', tone: 'error' },
};

export function SlotStatusChip({ status }) {
  return <Chip {...CHIPS[status]} />;
}
