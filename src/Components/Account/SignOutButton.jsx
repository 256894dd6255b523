import { useMutation } from '@tanstack/react-query';
import { Button, Confirm } from '@/Components/Common';
import { useServices } from '@/hooks/useServices';
import { useSync } from '@/hooks/useSync';
import { useAuthStore } from '@/stores/authStore';
import { countOf } from '@/utils/plural';

/** Sends what is queued, then signs out. If some of it can't be sent, it asks first. */
export function SignOutButton() {
  const { api } = useServices();
  const sync = useSync();
  const signOutAfter = useAuthStore((auth) => auth.signOutAfter);

  // Offline, the device forgets the token all the same, and the server lets it expire.
  const leaving = useMutation({
    mutationFn: () => signOutAfter(Promise.allSettled([api.signOut()])),
  });
  const sending = useMutation({
    mutationFn: () => sync.sendQueued(),
    onSuccess: (stillWaiting) => stillWaiting === 0 && leaving.mutate(),
  });

  if (sending.data > 0) {
    return (
      <Confirm
        title={`${countOf(sending.data, 'session')} not sent yet`}
        message="We couldn’t reach Tenleaf. The answers stay on this device, and are sent the next time you sign in here."
        cancelTitle="Stay"
        confirmTitle="Sign out"
        confirmVariant="danger"
        busy={leaving.isPending}
        onCancel={sending.reset}
        onConfirm={() => leaving.mutate()}
      />
    );
  }
  return (
    <Button
      title="Sign out"
      icon="log-out-outline"
      variant="secondary"
      busy={sending.isPending || leaving.isPending}
      onPress={() => sending.mutate()}
    />
  );
}
