import type { ExpoConfig } from 'expo/config';

const BRAND_BACKGROUND = '#0A0F1C';
const APPLICATION_ID = 'com.setfolk.app';
const CAMERA_PERMISSION = 'Setfolk uses the camera to take the photos and videos you choose to share.';
const MICROPHONE_PERMISSION = 'Setfolk records sound with your reels, stories and self-tapes.';
const PHOTOS_PERMISSION = 'Setfolk lets you choose photos and videos for your profile, posts and listings.';
const LOCATION_PERMISSION = 'Setfolk uses your location to show shooting locations and gear near you.';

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
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
        photosPermission: PHOTOS_PERMISSION,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    'expo-font',
    'expo-localization',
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

export default config;
