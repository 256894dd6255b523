import { registerRootComponent } from 'expo';
import { createApi } from '@/services/api/createApi';
import { secureAddress } from '@/services/api/secureAddress';
import { openDatabase } from '@/services/device/openDatabase';
import { useAuthStore } from '@/stores/authStore';
import '@/theme/browser.css';
import { App } from './app/App';

// A web build that the server itself serves needs no setting.
const baseUrl = secureAddress(process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin);

const services = {
  api: createApi({ baseUrl, getAuth: useAuthStore.getState }),
  openDatabase,
  // No shop is connected: the operator grants slots.
  slotStore: null,
};

registerRootComponent(() => <App services={services} />);
