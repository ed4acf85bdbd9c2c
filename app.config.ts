import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const BRAND_BACKGROUND = '#0A0F1C';
const APPLICATION_ID = 'com.setfolk.app';
const CAMERA_PERMISSION = 'Setfolk uses the camera to take the photos and videos you choose to share.';
const MICROPHONE_PERMISSION = 'Setfolk records sound with your reels, stories and self-tapes.';
const PHOTOS_PERMISSION = 'Setfolk lets you choose photos and videos for your profile, posts and listings.';
const LOCATION_PERMISSION = 'Setfolk uses your location to show shooting locations and gear near you.';

/** Declared by Expo's template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The app rounds a position to about a kilometre.
  'ACCESS_FINE_LOCATION',
  // NetInfo reads only the network's name and signal strength with it.
  'ACCESS_WIFI_STATE',
  // The system picker and the camera app need no permission of the calling app for these.
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  // From androidx.work, with which react-native-maps caches custom tiles.
  'FOREGROUND_SERVICE',
  'RECEIVE_BOOT_COMPLETED',
  // From androidx.biometric, which expo-secure-store uses only with requireAuthentication.
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'SYSTEM_ALERT_WINDOW',
];

/** expo-image-picker opens the camera only with WRITE_EXTERNAL_STORAGE up to API level 28, and without it later. */
const withLegacyStorageLimit: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    const permission = manifestConfig.modResults.manifest['uses-permission']?.find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    if (permission) Object.assign(permission.$, { 'android:maxSdkVersion': '28' });
    return manifestConfig;
  });

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const config: ExpoConfig = {
  name: 'Setfolk',
  slug: 'setfolk',
  scheme: 'setfolk',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BACKGROUND },
    // A restored backup would bring back an account's cache and drafts without its tokens.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
        // Never shown, but the App Store requires it of a binary that links the Photos framework.
        photosPermission: PHOTOS_PERMISSION,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        isIosReducedAccuracyByDefault: true,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    'expo-font',
    // The app is in English, and its sliders and swipes run from left to right.
    ['expo-localization', { supportsRTL: false }],
    'expo-video',
  ],
  extra: {
    apiUrl: process.env.API_URL,
    developmentServerPort: process.env.HTTP_PORT ?? '8080',
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

export default withLegacyStorageLimit(config);
