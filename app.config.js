const { withInfoPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.turkuaz.guide';
const BRAND_COLOR = '#00C7BE';
const permissionTexts = require('./src/locales/en/native.json').ios;

/** expo-task-manager declares background fetch, which the app does not use. */
function withoutBackgroundFetch(expoConfig) {
  return withInfoPlist(expoConfig, (config) => {
    config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes.filter(
      (mode) => mode !== 'fetch',
    );
    return config;
  });
}

module.exports = {
  name: 'Turkuaz',
  slug: 'turkuaz',
  scheme: 'turkuaz',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    tr: './src/locales/tr/native.json',
    ru: './src/locales/ru/native.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#FFFFFF' },
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { hasIosGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_IOS_KEY) },
  plugins: [
    withoutBackgroundFetch,
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: '#F5F8F8',
        dark: { backgroundColor: '#0C1514' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: permissionTexts.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'tr', 'ru'] }],
    ['expo-video', { supportsBackgroundPlayback: true }],
  ],
};
