const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml
} = require('expo/config-plugins');

const source = name => readFileSync(require.resolve(`./voice/${name}`), 'utf8');
const SHORTCUTS = 'android.app.shortcuts';
const LABELS = { shortcut_start: 'Start workout', shortcut_log: 'Log set' };

function withAppActions(config) {
  config = withDangerousMod(config, [
    'android',
    mod => {
      const folder = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/res/xml'
      );
      mkdirSync(folder, { recursive: true });
      writeFileSync(
        join(folder, 'shortcuts.xml'),
        source('shortcuts.xml')
          .replaceAll('$SCHEME', mod.scheme)
          .replaceAll('$PACKAGE', mod.android.package)
      );
      return mod;
    }
  ]);
  config = withStringsXml(config, mod => {
    const items = Object.entries(LABELS).map(([name, text]) => ({
      $: { name },
      _: text
    }));
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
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
    contents: source('WorkoutIntents.swift'),
    overwrite: true
  });
