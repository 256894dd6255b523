import { render, screen } from '@testing-library/react-native';
import { hideAsync } from 'expo-splash-screen';
import { useAuthStore } from '@/stores/authStore';
import { App } from './App';

jest.mock('expo-splash-screen');
jest.useFakeTimers();

it('a signed-in phone is opening its database by the time that the splash goes', async () => {
  await useAuthStore.persist.rehydrate();
  useAuthStore.setState({ token: 'token', parent: { id: 'ana' } });
  const openDatabase = jest.fn(() => new Promise(() => {}));

  render(<App services={{ openDatabase }} />);
  await screen.findByLabelText('Loading');

  expect(openDatabase.mock.invocationCallOrder[0]).toBeLessThan(
    hideAsync.mock.invocationCallOrder[0],
  );
});
