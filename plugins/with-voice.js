const { readFileSync } = require('node:fs');
const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest
} = require('expo/config-plugins');
const { withAndroidFile, withAndroidStrings } = require('./android-files');

const SHORTCUTS = 'android.app.shortcuts';
const LABELS = { shortcut_start: 'Start workout', shortcut_log: 'Log set' };

function withAppActions(config) {
  config = withAndroidFile(
    config,
    require.resolve('./voice/shortcuts.xml'),
    'res/xml/shortcuts.xml'
  );
  config = withAndroidStrings(config, LABELS);
  return withAndroidManifest(config, mod => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      mod.modResults
    );
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(
        ({ $ }) => $['android:name'] !== SHORTCUTS
      ),
      { $: { 'android:name': SHORTCUTS, 'android:resource': '@xml/shortcuts' } }
    ];
    return mod;
  });
}

// Xcode finds intents only in the app's own target, never in a pod.
module.exports = config =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(withAppActions(config), {
    filePath: 'WorkoutIntents.swift',
    contents: readFileSync(
      require.resolve('./voice/WorkoutIntents.swift'),
      'utf8'
    ),
    overwrite: true
  });
