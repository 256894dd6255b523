import { toDay } from '@tenleaf/rules';
import { oneAtATime } from '../../utils/oneAtATime.js';
import { isBegun, isWaiting } from './practiceState.js';

// These refusals of a plan mean that the list of children is out of date.
const CHILD_CHANGED = ['slotExpired', 'childNotFound'];

const isUnsent = (session) => isBegun(session) || isWaiting(session);

/** Keeps the device's copy of the children and of each one's plan. A failed call leaves it as it is. */
export function createFamilyCache({ store, api, clock, isRunning }) {
  const { setChildren, setPlan, removePractice } = store.getState();
  const knownChildren = () => store.getState().children ?? [];
  const stamped = (child) => ({ ...child, fetchedAt: clock.now().toISOString() });

  const fetchChildren = oneAtATime(async () => {
    if (!isRunning()) return;
    const before = store.getState().children;
    try {
      const children = await api.listChildren();
      // A child added or deleted meanwhile is newer than this list.
      if (isRunning() && store.getState().children === before)
        await setChildren(children.map(stamped));
    } catch (childrenError) {
      store.setState({ childrenError });
    }
  });

  // A plan made before the server has every session would offer the same work again.
  const wantsPlan = (childId) =>
    isRunning() &&
    knownChildren().some(({ id, slot }) => id === childId && slot.status !== 'expired') &&
    !store.getState().sessions.some((session) => session.childId === childId && isUnsent(session));

  async function requestPlan(childId) {
    if (!wantsPlan(childId)) return;
    try {
      const plan = await api.getPlan(childId, clock.timeZone());
      if (wantsPlan(childId)) await setPlan(childId, { ...plan, fetchedOn: toDay(clock.now()) });
    } catch (error) {
      if (CHILD_CHANGED.includes(error.code)) await fetchChildren();
    }
  }

  const planRequests = {};
  const fetchPlan = (childId) =>
    (planRequests[childId] ??= oneAtATime(() => requestPlan(childId)))();

  return {
    fetchChildren,
    fetchPlan,
    fetchPlans: () => Promise.all(knownChildren().map(({ id }) => fetchPlan(id))),

    async saveChild(child) {
      const byId = new Map(knownChildren().map((known) => [known.id, known]));
      await setChildren([...byId.set(child.id, stamped(child)).values()]);
      fetchPlan(child.id);
    },

    forgetChild: (childId) =>
      Promise.all([
        removePractice(childId),
        setChildren(knownChildren().filter(({ id }) => id !== childId)),
      ]),
  };
}
