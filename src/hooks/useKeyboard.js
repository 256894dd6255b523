import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const PRESSING_KEYS = ['Enter', ' '];

const isButtonOnShow = (element) =>
  element.closest('button') && !element.closest('[aria-hidden="true"]');

/**
 * Runs what `actionFor(keyName)` gives, if it gives anything. Phones have no such key events: there
 * the system moves a hardware keyboard's focus over the same buttons.
 */
export function useKeyboard(actionFor) {
  const onKeyDown = useEffectEvent((event) => {
    const { key, target, repeat, ctrlKey, metaKey, altKey } = event;
    if (ctrlKey || metaKey || altKey || (repeat && key !== 'Backspace')) return;
    if (PRESSING_KEYS.includes(key) && isButtonOnShow(target)) return;
    const action = actionFor(key);
    if (!action) return;
    event.preventDefault();
    // Or the next Enter would press the key that was last clicked.
    target.blur();
    action();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const listener = (event) => onKeyDown(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
