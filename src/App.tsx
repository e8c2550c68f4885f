import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { IndexerProvider } from './features/indexing/components/IndexerProvider';
import { MembershipProvider } from './features/pro/components/MembershipProvider';
import { WidgetKeeper } from './features/widgets/components/WidgetKeeper';
import { colors } from './lib/tokens';
import { CrashScreen } from './navigation/CrashScreen';
import { RootStack } from './navigation/RootStack';
import { RuntimeContext } from './services/context';
import type { Services } from './services/services';
import { startApp, type StartedApp } from './startApp';

/** The entry point hands in the services, and mounts the safe-area provider around this. */
export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <RunningApp services={services} />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

function RunningApp({ services }: { services: Services }): ReactNode {
  const [app, setApp] = useState<StartedApp | { error: unknown } | null>(null);
  useEffect(() => {
    if (!app) startApp(services).then(setApp, (error: unknown) => setApp({ error }));
  }, [app, services]);

  if (!app) return null;
  if ('error' in app)
    return <CrashScreen error={app.error} resetErrorBoundary={() => setApp(null)} />;
  return (
    <RuntimeContext value={app.runtime}>
      <QueryClientProvider client={app.client}>
        <IndexerProvider>
          <MembershipProvider>
            <RootStack />
            <WidgetKeeper />
          </MembershipProvider>
        </IndexerProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.black } });
