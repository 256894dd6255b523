import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useGateStore } from './gateStore';

export const useAuthStore = create(
  persist(
    (set, get) => {
      function track(change) {
        set({ tokenChange: Promise.allSettled([change]) });
        return change;
      }

      return {
        token: null,
        parent: null,
        restored: false,
        /** Why the last parent is no longer signed in: 'refused', 'deleted', or null if by choice. */
        signedOutBecause: null,
        /** Settles once the latest call that replaces or ends the token has had its effect here. */
        tokenChange: null,

        /** `request` is a call under way that proves who the parent is, so it opens the gate too. */
        signIn: (request) =>
          track(
            request.then(({ token, parent }) => {
              set({ token, parent, signedOutBecause: null });
              useGateStore.getState().open();
            }),
          ),

        signOut(reason = null) {
          set({ token: null, parent: null, signedOutBecause: reason });
          useGateStore.getState().lock();
        },

        signOutAfter: (request, reason) => track(request.then(() => get().signOut(reason))),
      };
    },
    {
      name: 'tenleaf.auth',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ token, parent }) => ({ token, parent }),
      onRehydrateStorage: () => () => useAuthStore.setState({ restored: true }),
    },
  ),
);
