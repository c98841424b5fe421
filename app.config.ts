import type { ExpoConfig } from 'expo/config';

// Each variant has its own identifier, so all three can be installed on one phone.
const VARIANTS: Record<string, { name: string; identifier: string }> = {
  development: { name: 'Waldtakt Dev', identifier: 'de.waldtakt.app.dev' },
  preview: { name: 'Waldtakt Preview', identifier: 'de.waldtakt.app.preview' },
  production: { name: 'Waldtakt', identifier: 'de.waldtakt.app' },
};

// Both stores refuse an upload whose build number is not higher than the previous one.
const BUILD_NUMBER = 1;

const BRAND_COLOR = '#1b5280';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Waldtakt uses the camera for photos of your work in progress entries and chats.',
    NSPhotoLibraryUsageDescription:
      'Waldtakt attaches the photos you choose to progress entries and chats.',
    NSLocationWhenInUseUsageDescription:
      'Waldtakt shows your position on the order map and can attach it to a progress entry.',
  },
  de: {
    NSCameraUsageDescription:
      'Waldtakt nutzt die Kamera für Fotos deiner Arbeit im Fortschritt und im Chat.',
    NSPhotoLibraryUsageDescription:
      'Waldtakt hängt die Fotos, die du auswählst, an Fortschritt und Chats an.',
    NSLocationWhenInUseUsageDescription:
      'Waldtakt zeigt deinen Standort auf der Auftragskarte und kann ihn an einen Fortschrittseintrag anhängen.',
  },
};

export default function createConfig(): ExpoConfig {
  const variantName = process.env.APP_VARIANT ?? 'development';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const variant = VARIANTS[variantName];
  if (!variant) {
    throw new Error(
      `APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}; got "${variantName}".`,
    );
  }

  // Expo sets NODE_ENV to production whenever it bundles for release, whatever the variant.
  const isRelease = variantName !== 'development' || process.env.NODE_ENV === 'production';
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build; got "${apiUrl}".`,
    );
  }

  return {
    name: variant.name,
    slug: 'waldtakt',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: BRAND_COLOR,
    locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
    extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
    ios: {
      bundleIdentifier: variant.identifier,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isRelease,
        },
      },
    },
    android: {
      package: variant.identifier,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Hours, chats and positions stay out of cloud backups.
      allowBackup: false,
      permissions: ['android.permission.CAMERA'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        // expo-secure-store merges these in through androidx.biometric.
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      'expo-background-task',
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      // The camera text also serves react-native-vision-camera, which has no config plugin.
      [
        'expo-image-picker',
        {
          cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
          photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
      ['./plugins/withAsyncStorageSize', { sizeMb: 200 }],
      './plugins/withBundledFiles',
    ],
  };
}
