import { withEntitlementsPlist } from 'expo/config-plugins.js';

const APP_ID = 'org.schoolbus.parent';
const FACE_ID_REASON = 'Face ID unlocks the app without a text message code.';

// expo-notifications asks for remote push, which local notifications do not need.
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default {
  name: 'School Bus',
  slug: 'schoolbus',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleLocalizations: ['en', 'es'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#f1be48' },
    blockedPermissions: [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  experiments: { reactCompiler: true },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    withoutPushEntitlement,
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON, configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
  ],
};
