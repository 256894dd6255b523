import { useState } from 'react';
import { LoadingState, Screen } from '@/Components/Common';
import { DeviceProvider } from '@/Components/Device/DeviceProvider';
import { BehindGate } from '@/Components/Gate/BehindGate';
import { useChildren } from '@/hooks/useChildren';
import { useGateLocks } from '@/hooks/useGateLocks';
import { useStoreReceipts } from '@/hooks/useStoreReceipts';
import { useGateStore } from '@/stores/gateStore';
import { ForgotPassword } from './auth/ForgotPassword';
import { childScreens } from './child/screens';
import { Navigator } from './navigation/Navigator';
import { dashboardScreens } from './parent/dashboard/screens';
import { parentScreens } from './parent/screens';

const parentArea = [
  ...[...parentScreens, ...dashboardScreens].map((screen) => ({ ...screen, Guard: BehindGate })),
  // The gate's other key: a code sent to the parent's own inbox.
  { name: 'ForgotPassword', component: ForgotPassword },
];
const PARENT_AREA_NAMES = parentArea.map(({ name }) => name);
const SCREENS = [...childScreens, ...parentArea];

function FamilyNavigator() {
  // Only a password that was just typed can have opened the gate this early.
  const [justSignedIn] = useState(() => useGateStore.getState().isOpen);
  const { children, error } = useChildren();
  const gateLocks = useGateLocks(PARENT_AREA_NAMES);
  useStoreReceipts();

  const [started, setStarted] = useState(!justSignedIn);
  if (!started && (children || error)) setStarted(true);
  if (!started) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  const isNewFamily = justSignedIn && children?.length === 0;
  return <Navigator screens={SCREENS} openOn={isNewFamily && 'AddChild'} {...gateLocks} />;
}

export default function FamilyApp({ parentId }) {
  return (
    <DeviceProvider parentId={parentId}>
      <FamilyNavigator />
    </DeviceProvider>
  );
}
