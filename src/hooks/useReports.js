import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

export function useReport(childId, path, params) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['report', childId, path, params],
    queryFn: () => api.getReport(childId, path, params),
  });
}

/** A report that comes in pages. Its `data` is every item fetched so far. */
export function usePagedReport(childId, path, params) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['report', childId, path, params],
    queryFn: ({ pageParam }) => api.getReport(childId, path, { ...params, before: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** `open(screen, params)`, which hands the child on to the next screen. */
export function useOpenReport(child) {
  const navigation = useNavigation();
  return (screen, params) => navigation.navigate(screen, { child, ...params });
}
