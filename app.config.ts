import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.tideline.photos';

// Expo reads this file without the app's bundler, so these repeat src/lib/tokens.ts.
const BLACK = '#000000';
const INK = '#111111';

const config: ExpoConfig = {
  name: 'Tideline',
  slug: 'tideline',
  version: '1.0.0',
  scheme: 'tideline',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: BLACK,
  primaryColor: INK,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // The index holds where each photo was taken, under ids that mean nothing on another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INK,
    },
    // scripts/phone/nativeProjects.ts lists the permissions that stay, each with its reason.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@bacons/apple-targets',
    'expo-background-task',
    // Android 11 is the first with a system trash.
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
    [
      'expo-location',
      {
        // Neither prompt is ever shown, but the App Store wants a text for each API that is linked.
        locationWhenInUsePermission:
          'Tideline names the places where your photos were taken. It never reads where you are.',
        motionUsagePermission: 'Tideline does not read your motion or fitness activity.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission:
          'Tideline reads your library on this device to bring back photos you have forgotten. Your photos are never uploaded.',
        savePhotosPermission: 'Tideline saves the memory cards that you make to your library.',
        granularPermissions: ['photo'],
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BLACK },
    ],
  ],
};

export default config;
