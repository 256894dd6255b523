// The app as `npm run dev` and the browser tests run it: over plain HTTP, with a local store.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { lazy } from 'react';
import { createApi } from '@/services/api/createApi';
import { openDatabase } from '@/services/device/openDatabase';
import { useAuthStore } from '@/stores/authStore';
import '@/theme/browser.css';
import { App } from '../../app/App';
import { createLocalSlotStore } from './localSlotStore';
import { StorePanel } from './StorePanel';

function apiAddress() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  // An exported build is served by the API's own server.
  if (process.env.NODE_ENV === 'production') return globalThis.location.origin;
  const metroHost = Constants.expoConfig.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}

const { slotStore, commands } = createLocalSlotStore(() => useAuthStore.getState().parent?.id);
globalThis.testStore = commands;

// /?no-store shows the app as it ships, with nothing to buy slots from.
const hasStore = globalThis.location?.search !== '?no-store';
const Controls = () => <StorePanel commands={commands} />;

const services = {
  api: createApi({ baseUrl: apiAddress(), getAuth: useAuthStore.getState }),
  openDatabase,
  slotStore: hasStore ? { ...slotStore, Controls } : null,
};

const Gallery = lazy(() => import('../gallery/Gallery'));
const opensGallery = globalThis.location?.pathname === '/gallery';

registerRootComponent(() =>
  opensGallery ? <Gallery apiUrl={apiAddress()} /> : <App services={services} />,
);
