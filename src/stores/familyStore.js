import { createStore } from 'zustand/vanilla';

/**
 * The device's copy of one family, which the screens read. Every change is written through to
 * `storage`. If a write fails the change still holds in memory, so it can be sent all the same.
 */
export function createFamilyStore(storage) {
  return createStore((set, get) => {
    function keep(change, write) {
      set(change);
      return write.then(
        () => get().cannotSave && set({ cannotSave: false }),
        () => set({ cannotSave: true }),
      );
    }

    const sessionsExcept = (field, id) => get().sessions.filter((session) => session[field] !== id);

    return {
      children: null,
      childrenError: null,
      plans: {},
      sessions: [],
      cannotSave: false,
      cannotSend: false,

      load: async () => set(await storage.load()),

      setChildren: (children) =>
        keep({ children, childrenError: null }, storage.saveChildren(children)),

      setPlan: (childId, plan) =>
        keep({ plans: { ...get().plans, [childId]: plan } }, storage.savePlan(childId, plan)),

      addSession: (session) =>
        keep({ sessions: [...get().sessions, session] }, storage.saveSession(session)),

      async changeSession(clientId, changes) {
        const before = get().sessions.find((session) => session.clientId === clientId);
        if (!before) return;
        const after = { ...before, ...changes };
        const sessions = get().sessions.map((session) => (session === before ? after : session));
        await keep({ sessions }, storage.saveSession(after));
      },

      removeSession: (clientId) =>
        keep({ sessions: sessionsExcept('clientId', clientId) }, storage.removeSession(clientId)),

      removePractice(childId) {
        const { [childId]: removed, ...plans } = get().plans;
        return keep(
          { plans, sessions: sessionsExcept('childId', childId) },
          storage.removeChild(childId),
        );
      },
    };
  });
}
