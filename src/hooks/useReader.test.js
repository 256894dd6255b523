import { act, renderHook } from '@testing-library/react-native';
import { speak, stop } from 'expo-speech';
import { AppState } from 'react-native';
import { useReader } from './useReader';

it('reads on under a passing system sheet, and falls silent when the app is left', async () => {
  renderHook(() => useReader('3 + 4'));
  await act(async () => {});
  expect(speak.mock.lastCall[0]).toBe('three plus four');

  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState('inactive');
  expect(stop).not.toHaveBeenCalled();
  onAppState('background');
  expect(stop).toHaveBeenCalledTimes(1);
});
