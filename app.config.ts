import type { ExpoConfig } from 'expo/config';

const BRAND_BACKGROUND = '#0A0F1C';
const APPLICATION_ID = 'com.setfolk.app';
const CAMERA_PERMISSION = 'Setfolk uses the camera to take the photos and videos you choose to share.';
const MICROPHONE_PERMISSION = 'Setfolk records sound with your reels, stories and self-tapes.';
const PHOTOS_PERMISSION = 'Setfolk lets you choose photos and videos for your profile, posts and listings.';
const LOCATION_PERMISSION = 'Setfolk uses your location to show shooting locations and gear near you.';

const { API_URL, HTTP_PORT, GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY } = process.env;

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
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY },
    ],
    'expo-font',
    'expo-localization',
    'expo-video',
  ],
  extra: {
    apiUrl: API_URL,
    developmentServerPort: HTTP_PORT ?? '8080',
    hasGoogleMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_API_KEY),
    },
  },
};

export default config;
