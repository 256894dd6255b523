import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFamilyChanges } from './useFamilyChanges';
import { useServices } from './useServices';

/**
 * Tells the server of each renewal or expiry that the store reports. A receipt can be sent any number
 * of times, so one that was missed or not delivered goes at launch, on reconnecting and on returning.
 */
export function useStoreReceipts() {
  const { slotStore } = useServices();
  const { redeem } = useFamilyChanges();

  useEffect(() => {
    if (!slotStore) return undefined;

    async function report(purchases) {
      try {
        await redeem(await purchases);
      } catch {
        // The store still holds the receipts for the next catch-up.
      }
    }
    const catchUp = (isPossible) => isPossible && report(slotStore.listSlots());

    catchUp(true);
    const stops = [
      slotStore.onChange((purchase) => report([purchase])),
      onlineManager.subscribe(catchUp),
      focusManager.subscribe(catchUp),
    ];
    return () => stops.forEach((stop) => stop());
  }, [slotStore, redeem]);
}
