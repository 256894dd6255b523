import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { deviceTimeZone } from '@/utils/timeZone';
import { waitAtMost } from '@/utils/waitAtMost';
import { useServices } from './useServices';
import { useSync } from './useSync';
import { useUnsentSessions } from './useUnsentSessions';

const QUEUE_WAIT_MS = 2000;

/** A child's dashboard, read after what is queued has been sent, and again as late sessions arrive. */
export function useDashboard(childId) {
  const { api } = useServices();
  const sync = useSync();
  const query = useQuery({
    queryKey: ['dashboard', childId],
    enabled: Boolean(childId),
    async queryFn() {
      await waitAtMost(QUEUE_WAIT_MS, sync.sendQueued());
      return api.getDashboard(childId, deviceTimeZone());
    },
  });

  const { refetch } = query;
  const waiting = useUnsentSessions(childId).waiting.length;
  const waitingBefore = useRef(waiting);
  useEffect(() => {
    if (childId && waiting < waitingBefore.current) refetch();
    waitingBefore.current = waiting;
  }, [childId, waiting, refetch]);

  return query;
}
