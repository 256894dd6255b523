import { slotEndsAt } from '@tenleaf/rules';
import { format } from 'date-fns/format';

const dayOf = (time) => format(time, 'MMM d, yyyy');

export function describeSlot(slot) {
  if (slot.status === 'active') {
    // A slot from support has no subscription behind it to renew.
    return `${slot.productId === 'granted' ? 'Runs until' : 'Renews'} ${dayOf(slot.expiresAt)}`;
  }
  const lastDay = dayOf(slotEndsAt(slot));
  if (slot.status === 'grace') return `Renew by ${lastDay}`;
  return `Ended ${lastDay}${slot.childId ? '\nAll records kept' : ''}`;
}
