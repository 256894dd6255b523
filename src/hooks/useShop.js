import { useMutation, useQueryClient } from '@tanstack/react-query';
import { countOf } from '@/utils/plural';
import { useFamilyChanges } from './useFamilyChanges';
import { useServices } from './useServices';

const SHOPPING = { mutationKey: ['shop'] };

const BOUGHT = { tone: 'mint', message: 'Thank you. Your new slot is ready.' };
const NOTHING_TO_RESTORE = { message: 'The store has no purchases to restore.' };
const NOT_DELIVERED = {
  tone: 'amber',
  message:
    'Your purchase went through, so don’t buy again. If the slot isn’t listed once you’re connected, choose Restore purchases.',
};

/** Buying and restoring. Each ends in `news` (a Notice's props) or an `error`. */
export function useShop(onSlots) {
  const { slotStore } = useServices();
  const queryClient = useQueryClient();
  const { redeem } = useFamilyChanges();

  async function buy() {
    const purchase = await slotStore.buySlot();
    const outcome = await redeem([purchase]).catch(() => null);
    if (!outcome) return { slots: [], news: NOT_DELIVERED };
    if (outcome.refusals.length) throw outcome.refusals[0];
    return { slots: outcome.slots, news: BOUGHT };
  }

  async function restore() {
    const { slots, refusals } = await redeem(await slotStore.restore());
    if (slots.length)
      return {
        slots,
        news: { tone: 'mint', message: `${countOf(slots.length, 'slot')} restored.` },
      };
    if (refusals.length) throw refusals[0];
    return { slots, news: NOTHING_TO_RESTORE };
  }

  const errand = useMutation({ ...SHOPPING, mutationFn: (name) => ({ buy, restore })[name]() });
  return {
    run(name) {
      // A double tap must not buy twice.
      if (queryClient.isMutating(SHOPPING)) return;
      errand.mutate(name, { onSuccess: ({ slots }) => onSlots(slots) });
    },
    running: errand.isPending ? errand.variables : null,
    news: errand.data?.news,
    error: errand.error,
    clear: errand.reset,
  };
}
