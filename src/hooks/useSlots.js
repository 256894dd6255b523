import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

export const isFreeSlot = ({ childId, status }) => !childId && status !== 'expired';

const rankOf = (slot) => (slot.childId ? 2 : Number(isFreeSlot(slot)));
const usedThenFree = (first, second) => rankOf(second) - rankOf(first);

/** The family's slots, each with its `child` or null, as the server has them now. */
export function useSlots() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['slots'],
    async queryFn() {
      const [{ slots, supportEmail }, children] = await Promise.all([
        api.listSlots(),
        api.listChildren(),
      ]);
      const childIn = (slot) => children.find(({ id }) => id === slot.childId) ?? null;
      return {
        slots: slots.map((slot) => ({ ...slot, child: childIn(slot) })).sort(usedThenFree),
        freeSlots: slots.filter(isFreeSlot),
        children,
        supportEmail,
      };
    },
  });
}
