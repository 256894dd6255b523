import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { BehindGate } from '@/Components/Gate/BehindGate';
import { ServicesContext } from '@/hooks/useServices';
import { SyncContext } from '@/hooks/useSync';
import { ApiError } from '@/services/api/apiError';
import { createQueryClient } from '@/services/queryClient';
import { useAuthStore } from '@/stores/authStore';
import { SignIn } from './auth/SignIn';
import { SignUp } from './auth/SignUp';
import { Navigator } from './navigation/Navigator';
import { DeleteAccount } from './parent/DeleteAccount';
import { Settings } from './parent/Settings';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create() {}, write: mockWrite })),
}));

const SESSION = { token: 'token', parent: { id: 'ana', email: 'ana@example.com' } };

jest.useFakeTimers();
const auth = useAuthStore.getState;
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const enter = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

function show(component, { api, sync, Guard }) {
  render(
    <ServicesContext value={{ api }}>
      <SyncContext value={sync}>
        <QueryClientProvider client={createQueryClient()}>
          <Navigator screens={[{ name: 'Only', component, Guard }]} />
        </QueryClientProvider>
      </SyncContext>
    </ServicesContext>,
  );
}

describe('signed out', () => {
  beforeEach(() => auth().signOut());

  it('Sign in sends nothing until the form is right, then a tidied email', async () => {
    const api = { signIn: jest.fn().mockResolvedValue(SESSION) };
    show(SignIn, { api });
    await press('Sign in');
    expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();

    await enter('Email', ' Ana@Example.com ');
    await enter('Password', ' as typed ');
    await press('Sign in');
    expect(api.signIn.mock.calls).toEqual([[{ email: 'ana@example.com', password: ' as typed ' }]]);
    expect(auth()).toMatchObject(SESSION);
  });

  it('Sign up shows what the server says of the password', async () => {
    const refusal = new ApiError({ code: 'validation', fields: { password: 'Too common.' } });
    show(SignUp, { api: { signUp: () => Promise.reject(refusal) } });
    await enter('Email', 'ana@example.com');
    await enter('Password', 'password123');
    await press('Create account');
    expect(await screen.findByText('Too common.')).toBeOnTheScreen();
    expect(auth().token).toBeNull();
  });
});

describe('signed in', () => {
  beforeEach(() => auth().signIn(Promise.resolve(SESSION)));

  it('signing out asks first when sessions could not be sent, and works offline', async () => {
    const api = { signOut: () => Promise.reject(new ApiError({ code: 'offline' })) };
    show(Settings, { api, sync: { sendQueued: async () => 2 } });
    await press('Sign out');
    expect(await screen.findByText('2 sessions not sent yet')).toBeOnTheScreen();
    expect(auth().token).toBe('token');

    await press('Sign out');
    expect(auth().token).toBeNull();
  });

  it('the export goes to the share sheet as a file', async () => {
    show(Settings, { api: { exportFamily: async () => ({ children: [] }) } });
    await press(/^Export/);
    await screen.findByText(/^Exported as/);
    expect(JSON.parse(mockWrite.mock.lastCall[0])).toEqual({ children: [] });
    expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/tenleaf-family.json');
  });

  it('a deletion that needs a recent sign-in shows the gate, and erases nothing until it is done', async () => {
    const api = {
      signIn: async () => ({ ...SESSION, token: 'replaced' }),
      deleteAccount: jest
        .fn()
        .mockRejectedValueOnce(new ApiError({ code: 'recentSignInNeeded' }))
        .mockResolvedValue(),
    };
    const sync = { forgetFamily: jest.fn() };
    show(DeleteAccount, { api, sync, Guard: BehindGate });
    await enter('Type DELETE to confirm', 'DELETE');
    await press('Delete everything');

    const [first, second] = (await screen.findByText(/×/)).props.children.split('×');
    await enter('Answer', String(first * second));
    await press('Continue');
    await enter('Password', 'quiet mint leaf');
    await press('Unlock');
    expect(auth().token).toBe('replaced');
    expect(sync.forgetFamily).not.toHaveBeenCalled();

    await press('Delete everything');
    expect(sync.forgetFamily).toHaveBeenCalled();
    expect(auth()).toMatchObject({ token: null, signedOutBecause: 'deleted' });
  });
});
