const { version } = require('./package.json');

const APP_ID = 'br.com.botija.app';
const BRAND_COLOR = '#F2571E';
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE);
if (isReleaseBuild && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL in a release build');
}

const PERMISSION_TEXTS = {
  'pt-BR': {
    camera:
      'O Botijá usa a câmera para a selfie e o documento do cadastro e para a foto da entrega.',
    photos: 'O Botijá abre suas fotos para você escolher a imagem do seu documento.',
    location:
      'O Botijá usa sua localização para encontrar seu endereço ou, se você é entregador, para mostrar você aos clientes próximos.',
    backgroundLocation:
      'Durante uma entrega, o Botijá mostra ao cliente onde você está, mesmo com outro app aberto.',
  },
  en: {
    camera:
      'Botijá uses the camera for your registration selfie and document, and for delivery photos.',
    photos: 'Botijá opens your photos so you can choose the picture of your document.',
    location:
      'Botijá uses your location to find your address or, if you are a driver, to show you to nearby customers.',
    backgroundLocation:
      'During a delivery, Botijá shows the customer where you are, even while another app is open.',
  },
};

function buildUsageDescriptions(locale) {
  const texts = PERMISSION_TEXTS[locale];
  return {
    NSCameraUsageDescription: texts.camera,
    NSPhotoLibraryUsageDescription: texts.photos,
    NSLocationWhenInUseUsageDescription: texts.location,
    NSLocationAlwaysAndWhenInUseUsageDescription: texts.backgroundLocation,
  };
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Botijá',
  slug: 'botija',
  scheme: 'botija',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  primaryColor: BRAND_COLOR,
  updates: { enabled: false },
  locales: {
    'pt-BR': { ios: buildUsageDescriptions('pt-BR') },
    en: { ios: buildUsageDescriptions('en') },
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...buildUsageDescriptions('pt-BR') },
  },
  android: {
    package: APP_ID,
    // A backup would copy the cached addresses and orders to the user's cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // The location task is a persisted job, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 120,
        backgroundColor: '#FAF7F0',
        dark: { backgroundColor: '#131110' },
      },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/icons/notification.png',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: BRAND_COLOR,
        sounds: ['./assets/sounds/offer.wav'],
      },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};
