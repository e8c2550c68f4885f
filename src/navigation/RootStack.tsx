import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CardEditorScreen } from '@/features/cards/screens/CardEditorScreen';
import { CollectionScreen } from '@/features/collection/screens/CollectionScreen';
import { DetailScreen } from '@/features/detail/screens/DetailScreen';
import { useLibraryAccess } from '@/features/indexing/api/indexing.queries';
import { DeniedScreen } from '@/features/onboarding/screens/DeniedScreen';
import { IndexingScreen } from '@/features/onboarding/screens/IndexingScreen';
import { WelcomeScreen } from '@/features/onboarding/screens/WelcomeScreen';
import { useSetting } from '@/features/preferences/api/settings.queries';
import { LegalScreen } from '@/features/pro/screens/LegalScreen';
import { PaywallScreen } from '@/features/pro/screens/PaywallScreen';
import { ExcludedAlbumsScreen } from '@/features/settings/screens/ExcludedAlbumsScreen';
import { HiddenPhotosScreen } from '@/features/settings/screens/HiddenPhotosScreen';
import { ViewerScreen } from '@/features/viewer/screens/ViewerScreen';
import { WidgetSetupScreen } from '@/features/widgets/screens/WidgetSetupScreen';
import type { StackRoutes } from '@/lib/routes';

import { ScreenOverlays } from './ScreenOverlays';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const APP_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} options={{ animation: 'fade' }} />
    <Stack.Screen name="Collection" component={CollectionScreen} />
    <Stack.Screen name="Detail" component={DetailScreen} />
    <Stack.Screen name="WidgetSetup" component={WidgetSetupScreen} />
    <Stack.Screen name="ExcludedAlbums" component={ExcludedAlbumsScreen} />
    <Stack.Screen name="HiddenPhotos" component={HiddenPhotosScreen} />
    <Stack.Screen
      name="Viewer"
      component={ViewerScreen}
      options={{ presentation: 'transparentModal', animation: 'fade' }}
    />
    <Stack.Group
      screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
    >
      <Stack.Screen name="CardEditor" component={CardEditorScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Group>
  </>
);

export function RootStack(): ReactNode {
  const { level } = useLibraryAccess();
  const placeNames = useSetting('placeNames');

  function screens(): ReactNode {
    if (level === 'unasked') return <Stack.Screen name="Welcome" component={WelcomeScreen} />;
    if (level === 'denied') return <Stack.Screen name="Denied" component={DeniedScreen} />;
    if (placeNames === 'unasked')
      return <Stack.Screen name="Indexing" component={IndexingScreen} />;
    return APP_SCREENS;
  }

  return (
    // The dark theme only keeps white from flashing between the splash and the first screen.
    <NavigationContainer theme={DarkTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenOverlays>{children}</ScreenOverlays>}
      >
        {screens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
