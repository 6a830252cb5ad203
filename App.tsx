import {
  QueryClient,
  QueryClientProvider,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { provider } from './src/config/provider';
import { device } from './src/device';
import { useObserved } from './src/hooks/useObserved';
import { ServicesContext } from './src/hooks/useServices';
import { i18n } from './src/i18n';
import { TranslationProvider } from './src/i18n/useTranslation';
import { Navigation } from './src/navigation/Navigation';
import { StartFailedScreen } from './src/screens/home/StartFailedScreen';
import { createServices, type Services } from './src/services';
import { ThemeProvider } from './src/theme';

// The router answers without internet, so nothing waits for being online.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

void i18n.changeLanguage(device.system.languages()[0]);

export default function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <TranslationProvider>
          <QueryClientProvider client={queryClient}>
            <Start />
          </QueryClientProvider>
        </TranslationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Start() {
  const start = useQuery({
    queryKey: ['services'],
    queryFn: () => createServices(device, provider),
    staleTime: 'static',
  });
  if (start.data) {
    return <Running services={start.data} />;
  }
  return (
    start.isError && (
      <ThemeProvider choice="system">
        <StartFailedScreen onRetry={start.refetch} />
      </ThemeProvider>
    )
  );
}

function Running({ services }: { services: Services }) {
  useEffect(() => services.keepInSync(), [services]);
  return (
    <ServicesContext value={services}>
      <ThemeProvider choice={useObserved(services.theme)}>
        <Navigation />
      </ThemeProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
