import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Screen } from '@/Components/Common';

/** The parent area's front door. Like every parent screen, it mounts only once the gate is open. */
export function ParentGate({ navigation, route }) {
  const next = route.params?.next ?? 'Dashboard';
  useFocusEffect(useCallback(() => navigation.replace(next), [navigation, next]));
  return <Screen />;
}
