import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const SyncContext = createContext(null);

export const useSync = () => use(SyncContext);

/** A part of the device's copy of the family, or all of it. */
export const useFamily = (selector) => useStore(useSync().store, selector);
