import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { sendReceipts } from '@/services/sendReceipts';
import { useServices } from './useServices';
import { useSync } from './useSync';

/** Each change to a child or a slot: made on the server, then on this device and every screen. */
export function useFamilyChanges() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const sync = useSync();

  return useMemo(() => {
    async function keep(child) {
      await sync.saveChild(child);
      await queryClient.invalidateQueries();
    }

    return {
      addChild: (profile) => api.addChild(profile).then(keep),
      updateChild: (childId, changes) => api.updateChild(childId, changes).then(keep),
      giveSlot: (childId, slotId) => api.giveSlot(childId, slotId).then(keep),

      async deleteChild(childId) {
        await api.deleteChild(childId).catch((error) => {
          // Another device, or a try whose reply was lost, has already done it.
          if (error.code !== 'childNotFound') throw error;
        });
        await sync.forgetChild(childId);
        await queryClient.invalidateQueries();
      },

      async redeem(purchases) {
        const outcome = await sendReceipts(api, purchases);
        if (outcome.slots.length)
          await Promise.all([sync.refresh(), queryClient.invalidateQueries()]);
        return outcome;
      },
    };
  }, [api, queryClient, sync]);
}
