import { isSlotLive, toDay } from '@tenleaf/rules';
import { Notice } from '@/Components/Common';
import { useSync } from '@/hooks/useSync';
import { useUnsentSessions } from '@/hooks/useUnsentSessions';
import { countOf } from '@/utils/plural';
import { countText, dateText } from './wording/figures';

/** Why the figures may be missing something: a paused slot, or sessions that have not arrived. */
export function SyncNotices({ child, open }) {
  const sync = useSync();
  const { waiting, refused } = useUnsentSessions(child.id);
  const now = new Date();
  return (
    <>
      {!isSlotLive(child.slot, now) && (
        <Notice
          tone="amber"
          message={`${child.nickname}’s slot has expired. Practice is paused, and every record is kept.`}
          action={{ title: 'Renew the slot', onPress: () => open('Subscription') }}
        />
      )}
      {waiting.length > 0 && (
        <Notice
          tone="sky"
          icon="cloud-upload-outline"
          title={`${countOf(waiting.length, 'session')} waiting to be sent`}
          message="The answers are safe on this device, and will count here once they arrive."
        />
      )}
      {refused.map((session) => (
        <Notice
          key={session.clientId}
          tone="amber"
          title="A session could not be saved"
          message={`Tenleaf refused “${session.title}” from ${dateText(toDay(new Date(session.endedAt)), toDay(now))} (${countText(session)}), so it is not counted here.`}
          action={{
            title: 'Remove it from this device',
            onPress: () => sync.dismissRefused(session.clientId),
          }}
        />
      ))}
    </>
  );
}
