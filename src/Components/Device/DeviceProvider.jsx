import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { EmptyState, LoadingState, Screen } from '@/Components/Common';
import { useServices } from '@/hooks/useServices';
import { SyncContext } from '@/hooks/useSync';
import { keepSyncing, openFamily } from '@/services/device/openFamily';

// How a browser says that another tab holds the database file.
const FILE_IS_HELD = /NoModificationAllowed|InvalidState|Access ?Handle/i;

const OTHER_TAB = {
  icon: 'copy-outline',
  title: 'Tenleaf is open in another tab',
  message: 'Use that one, or close it and try again here.',
};

const NO_STORAGE = {
  icon: 'file-tray-outline',
  title: 'Tenleaf can’t open its saved work',
  message: 'Check that this device has free space and the newest Tenleaf, then try again.',
};

/** Opens this parent's copy on the device, and keeps it in step while they are signed in. */
export function DeviceProvider({ parentId, children }) {
  const services = useServices();
  const [{ sync, error }, setOpened] = useState({});

  useEffect(() => {
    openFamily(services, parentId).then(
      (opened) => setOpened({ sync: opened }),
      (failure) => setOpened({ error: failure }),
    );
  }, [services, parentId]);

  useEffect(() => sync && keepSyncing(sync), [sync]);

  if (sync) return <SyncContext value={sync}>{children}</SyncContext>;
  return (
    <Screen>
      {error ? (
        <EmptyState
          {...(FILE_IS_HELD.test(error.message) ? OTHER_TAB : NO_STORAGE)}
          tone="sky"
          action={{ title: 'Try again', icon: 'refresh', onPress: () => reloadAppAsync() }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
