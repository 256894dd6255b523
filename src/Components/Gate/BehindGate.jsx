import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGateStore } from '@/stores/gateStore';
import { Gate } from './Gate';

/**
 * Every parent screen is wrapped in this, so however one is reached, the gate comes first.
 * A screen that was already open is only hidden when the gate locks: nothing typed is lost.
 */
export function BehindGate({ children }) {
  const isOpen = useGateStore((gate) => gate.isOpen);
  const isFocused = useIsFocused();
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen && !wasOpen) setWasOpen(true);

  return (
    <>
      {wasOpen && <View style={isOpen ? styles.shown : styles.hidden}>{children}</View>}
      {!isOpen && isFocused && <Gate isInterruption={wasOpen} />}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
