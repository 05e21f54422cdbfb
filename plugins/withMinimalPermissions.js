const { withAndroidManifest } = require('expo/config-plugins');

const withSourceFile = require('./withSourceFile');

const STORAGE_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
// From API level 29, Downloads is written through MediaStore, which needs no permission.
const STORAGE_MAX_SDK_VERSION = '28';

// The CAMERA permission implies these features, which would hide the app from devices without them.
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

// Not in `blockedPermissions`, because a debug build needs INTERNET to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

module.exports = function withMinimalPermissions(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    for (const { $: attributes } of manifest['uses-permission']) {
      if (STORAGE_PERMISSIONS.includes(attributes['android:name'])) {
        attributes['android:maxSdkVersion'] = STORAGE_MAX_SDK_VERSION;
        attributes['tools:replace'] = 'android:maxSdkVersion';
      }
    }
    manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });
  return withSourceFile(configWithManifest, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
};
