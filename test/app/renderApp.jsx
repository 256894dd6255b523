import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '@/hooks/useServices';
import { createApi } from '@/services/api/createApi';
import { prepareDatabase } from '@/services/device/prepareDatabase';
import { createQueryClient } from '@/services/queryClient';
import FamilyApp from '../../app/FamilyApp';
import { openMemoryConnection } from './memoryConnection.js';

/** Lets time pass on Jest's fake timers. */
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const button = (name) => screen.getByRole('button', { name });

export async function tap(name) {
  fireEvent.press(button(name));
  await pass(0);
}

/** The signed-in app on the Profile Picker, for a family of the fake API. */
export async function renderApp(fakeApi, family) {
  const database = await prepareDatabase(await openMemoryConnection());
  const api = createApi({
    baseUrl: 'https://example.com',
    adapter: fakeApi.adapter,
    getAuth: () => family,
  });
  render(
    <ServicesContext value={{ api, openDatabase: async () => database }}>
      <QueryClientProvider client={createQueryClient()}>
        <FamilyApp parentId={family.parent.id} />
      </QueryClientProvider>
    </ServicesContext>,
  );
  await pass(0);
  await pass(0);
}
