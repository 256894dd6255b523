import { useFamily, useSync } from './useSync';

/** The device's copy, so it works offline. `children` is null until it has been fetched once. */
export function useChildren() {
  return {
    children: useFamily((family) => family.children),
    error: useFamily((family) => family.childrenError),
    refresh: useSync().refresh,
  };
}
