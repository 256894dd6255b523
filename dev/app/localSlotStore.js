import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';
import { PurchaseError } from '@/services/slotStore';

const newTransactionId = customRandom(urlAlphabet, 21, getRandomBytes);

const toPurchase = ({ transactionId, expiresAt, state }) => ({
  transactionId,
  receipt: `dev:${transactionId}:${expiresAt}:${state}`,
});

const renewed = ({ expiresAt = 0 }) => ({
  expiresAt: addMonths(Math.max(expiresAt, Date.now()), 1).getTime(),
  state: 'live',
});

/**
 * A SlotStore that charges nobody and keeps its purchases on the device, apart for each `getBuyer()`.
 * `commands` decide how the next purchases go, and renew or expire the ones made.
 */
export function createLocalSlotStore(getBuyer) {
  const listeners = new Set();
  let outcome = 'succeeds';

  const storageKey = () => `tenleaf.dev.purchases.${getBuyer()}`;
  const load = async () => JSON.parse(await AsyncStorage.getItem(storageKey())) ?? [];
  const save = (sales) => AsyncStorage.setItem(storageKey(), JSON.stringify(sales));

  async function sell({ onThisDevice }) {
    const sale = { transactionId: newTransactionId(), onThisDevice, ...renewed({}) };
    await save([...(await load()), sale]);
    return toPurchase(sale);
  }

  async function changeAll(change) {
    await save((await load()).map((sale) => ({ ...sale, ...change(sale) })));
    return slotStore.listSlots();
  }

  async function announce(purchases) {
    for (const purchase of await purchases) {
      await Promise.all([...listeners].map((listener) => listener(purchase)));
    }
  }

  const slotStore = {
    listSlots: async () => (await load()).filter((sale) => sale.onThisDevice).map(toPurchase),
    async buySlot() {
      if (outcome !== 'succeeds') throw new PurchaseError(outcome);
      return sell({ onThisDevice: true });
    },
    restore: () => changeAll(() => ({ onThisDevice: true })),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const commands = {
    getOutcome: () => outcome,
    /** @param {'succeeds' | 'declined' | 'cancelled'} next */
    setOutcome(next) {
      outcome = next;
    },
    buyElsewhere: () => sell({ onThisDevice: false }),
    renew: () => announce(changeAll(renewed)),
    expire: () => announce(changeAll(() => ({ expiresAt: Date.now() - 60_000, state: 'ended' }))),
  };

  return { slotStore, commands };
}
