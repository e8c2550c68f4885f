import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { rescanInBackground } from '@/features/indexing/api/background.api';
import { scheduleBackgroundRescan } from '@/platform/backgroundTask';
import { PhoneRoot } from '@/platform/PhoneRoot';
import { createPhoneServices } from '@/platform/phoneServices';

const services = createPhoneServices({ databaseName: 'tideline.db' });

// App hides the splash screen once it has something to draw.
void SplashScreen.preventAutoHideAsync();
void scheduleBackgroundRescan(() => rescanInBackground(services));

registerRootComponent(() => createElement(PhoneRoot, { services }));
