import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Suspense, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LoadingState, Screen } from '@/Components/Common';
import { ErrorBoundary } from '@/Components/Common/ErrorBoundary';
import { ServicesContext } from '@/hooks/useServices';
import { createQueryClient, followDevice } from '@/services/queryClient';
import { useAuthStore } from '@/stores/authStore';
import { colors } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';
import { authScreens } from './auth/screens';
import { FamilyApp } from './loadFamilyApp';
import { Navigator } from './navigation/Navigator';

preventAutoHideAsync();
setBackgroundColorAsync(colors.background);

const loading = (
  <Screen>
    <LoadingState />
  </Screen>
);

/** Keyed by the parent, so that nothing fetched for one family is ever shown to the next. */
function Visit({ parentId }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <Suspense fallback={loading}>
        {parentId ? <FamilyApp parentId={parentId} /> : <Navigator screens={authScreens} />}
      </Suspense>
    </QueryClientProvider>
  );
}

export function App({ services }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const restored = useAuthStore((auth) => auth.restored);
  const parentId = useAuthStore((auth) => auth.parent?.id);
  const ready = restored && (fontsLoaded || Boolean(fontError));

  useEffect(() => followDevice(), []);
  useEffect(() => {
    if (ready) hideAsync();
  }, [ready]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <ErrorBoundary>{ready && <Visit key={parentId} parentId={parentId} />}</ErrorBoundary>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
