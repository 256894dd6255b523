import { create } from 'zustand';

/** Whether the parent area is open. It is never stored, so every launch starts locked. */
export const useGateStore = create((set) => ({
  isOpen: false,
  open: () => set({ isOpen: true }),
  lock: () => set({ isOpen: false }),
}));
