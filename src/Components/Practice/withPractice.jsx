import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePractice } from '@/hooks/usePractice';

/** Hands a screen its child's practice, or closes it if another device has deleted that child. */
export function withPractice(ChildScreen) {
  return function WithPractice({ route: { params = {} }, navigation }) {
    const practice = usePractice(params);
    const isGone = !practice.child || Boolean(params.clientId && !practice.session);
    const isFocused = useIsFocused();

    useEffect(() => {
      if (isGone && isFocused) navigation.popTo('ProfilePicker');
    }, [isGone, isFocused, navigation]);

    return isGone ? null : <ChildScreen {...practice} navigation={navigation} />;
  };
}
