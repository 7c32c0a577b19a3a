module.exports = {
  name: 'Yanımda',
  slug: 'yanimda',
  scheme: 'yanimda',
  version: require('./package.json').version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.yanimda', supportsTablet: true },
  android: { package: 'app.yanimda', allowBackup: false, permissions: ['android.permission.SCHEDULE_EXACT_ALARM'] },
  web: { bundler: 'metro', output: 'single', lang: 'tr' },
  plugins: [
    ['expo-image-picker', { photosPermission: 'Profil fotoğrafınızı ve belgelerinizi seçebilmeniz için.' }],
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
  ],
};
